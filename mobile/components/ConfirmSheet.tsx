import { useState, type ReactElement } from "react";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

interface Props extends Omit<SheetProps, "actions"> {
  confirmLabel: string;
  onConfirm: () => unknown;
}

/** The only place where red is used. */
export const ConfirmSheet = ({
  confirmLabel,
  onConfirm,
  closeLabel = "Keep it",
  ...sheet
}: Props): ReactElement => (
  <Sheet
    {...sheet}
    closeLabel={closeLabel}
    actions={<Button label={confirmLabel} variant="destructive" onPress={onConfirm} />}
  />
);

/** A quiet button that asks before it destroys something. */
export function RemoveButton({
  label,
  ...confirmation
}: Omit<Props, "onClose"> & { label: string }): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon="trash-can-outline"
        variant="quiet"
        onPress={() => setAsking(true)}
      />
      {isAsking && <ConfirmSheet {...confirmation} onClose={() => setAsking(false)} />}
    </>
  );
}
