import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "./ConfirmSheet";

export const BACK_AFTER_SAVING = { type: "GO_BACK", payload: { saved: true } };

/** While mounted, asks before the owner goes back. Moving on after a save is let through. */
export function LeaveGuard(): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data: { action } }) =>
    ["GO_BACK", "POP"].includes(action.type) && action.payload !== BACK_AFTER_SAVING.payload
      ? setLeaving(action)
      : navigation.dispatch(action),
  );
  return (
    leaving && (
      <ConfirmSheet
        title="Leave without saving?"
        text="What you entered here will be lost."
        confirmLabel="Discard changes"
        closeLabel="Keep editing"
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
