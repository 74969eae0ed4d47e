import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/Button";
import { RemoveButton } from "@/components/ConfirmSheet";
import { Sheet } from "@/components/Sheet";

interface Props {
  title: string;
  noun: string;
  isDirty: boolean;
  onSave: () => unknown;
  /** Given for an entry that exists. */
  onDelete?: () => Promise<boolean>;
  onDeleted?: () => void;
  /** What goes with it. */
  deletes?: string;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of each form that adds to the journal, or corrects it. */
export const EntrySheet = ({
  title,
  noun,
  isDirty,
  onSave,
  onDelete,
  deletes = "",
  onClose,
  onDeleted = onClose,
  children,
}: Props): ReactElement => (
  <Sheet
    title={title}
    guarded={isDirty}
    onClose={onClose}
    actions={
      <>
        <Button label={`Save ${noun}`} onPress={onSave} />{" "}
        {onDelete && (
          <RemoveButton
            label={`Delete ${noun}`}
            title={`Delete this ${noun}?`}
            text={`${deletes} This can’t be undone.`.trim()}
            confirmLabel="Delete it"
            onConfirm={async () => (await onDelete()) && onDeleted()}
          />
        )}
      </>
    }
  >
    {children}
  </Sheet>
);
