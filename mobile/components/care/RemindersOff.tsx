import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { services } from "@/lib/services";
import { askToRemind, useReminders } from "@/stores/reminders";

/** Says so when reminders are switched on in Wagday but the phone won't show them. */
export function RemindersOff({ onlyIfUnasked }: { onlyIfUnasked?: boolean }): ReactElement | null {
  const obstacle = useReminders(({ isBlocked, permission }) => isBlocked && permission);
  if (!obstacle || (onlyIfUnasked && obstacle !== "unasked")) return null;
  const action =
    obstacle === "unasked"
      ? { label: "Allow reminders", onPress: askToRemind }
      : { label: "Open Settings", onPress: services.openSettings };
  return (
    <Notice tone="warm" icon="bell-off-outline" title="Reminders are off" action={action}>
      This phone isn’t letting Wagday send notifications. Your dates are all saved.
    </Notice>
  );
}
