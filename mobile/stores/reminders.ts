import { planReminders, type Reminder } from "@wagday/core";
import { create } from "zustand";
import { showNote } from "@/lib/notes";
import { reconcile, type ReminderPermission } from "@/lib/notifier";
import { now } from "@/lib/now";
import { services } from "@/lib/services";
import { createWorker } from "@/lib/sync/worker";
import { useRecords } from "./records";

interface RemindersState {
  permission: ReminderPermission;
  /** What the system holds, soonest first. These notification ids are this phone's alone. */
  scheduled: Reminder[];
  /** The records call for reminders that the system won't show. */
  isBlocked: boolean;
}

export const useReminders = create<RemindersState>(() => ({
  permission: "granted",
  scheduled: [],
  isBlocked: false,
}));

const reconciler = createWorker(async () => {
  const permission = await services.notifier.permission();
  const { account, files, user } = useRecords.getState();
  // After a revoked token the reminders stay: the dog's dates haven't changed.
  if (!account) return false;
  const plan = planReminders(files, user, now());
  const allowed = permission === "granted" ? plan : [];
  const scheduled = await reconcile(services.notifier, allowed);
  useReminders.setState({ permission, scheduled, isBlocked: allowed.length < plan.length });
  if (scheduled.length < allowed.length)
    throw new Error("A reminder was refused, and will be tried again.");
  return false;
});

export const refreshReminders = reconciler.run;

/** Call when the owner has switched a reminder on. The system asks only the first time. */
export async function askToRemind(): Promise<void> {
  if ((await services.notifier.requestPermission()) !== "granted") {
    showNote({
      title: "Saved, but reminders are off.",
      text: "You can allow them in Settings.",
      isTrouble: true,
    });
  }
  await refreshReminders();
}

/** Call once signed out. It waits for any pass under way, which could schedule more. */
export async function clearReminders(): Promise<void> {
  await refreshReminders();
  await services.notifier.cancelAll();
  useReminders.setState({ scheduled: [], isBlocked: false });
}
