import { useState, type ReactElement, type ReactNode } from "react";
import { Button } from "@/components/Button";
import { Sheet, type SheetProps } from "@/components/Sheet";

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
  /** Takes the form's place until it is answered. */
  question?: SheetProps | false;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The frame of each form that adds to the journal, or corrects it. Its questions use the same
 * sheet, since iOS freezes when a modal and one inside it close together.
 */
export function EntrySheet({
  title,
  noun,
  isDirty,
  onSave,
  onDelete,
  deletes = "",
  question,
  onClose,
  onDeleted = onClose,
  children,
}: Props): ReactElement {
  const [isDeleting, setDeleting] = useState(false);
  if (question) return <Sheet guarded {...question} />;
  if (isDeleting && onDelete) {
    return (
      <Sheet
        guarded
        title={`Delete this ${noun}?`}
        text={`${deletes} This can’t be undone.`.trim()}
        actions={
          <Button
            label="Delete it"
            variant="destructive"
            onPress={async () => (await onDelete()) && onDeleted()}
          />
        }
        closeLabel="Keep it"
        onClose={() => setDeleting(false)}
      />
    );
  }
  const actions = (
    <>
      <Button label={`Save ${noun}`} onPress={onSave} />
      {onDelete && (
        <Button
          label={`Delete ${noun}`}
          icon="trash-can-outline"
          variant="quiet"
          onPress={() => setDeleting(true)}
        />
      )}
    </>
  );
  return (
    <Sheet title={title} guarded={isDirty} actions={actions} onClose={onClose}>
      {children}
    </Sheet>
  );
}
