import type { Reminder } from "@wagday/core";

export type ReminderPermission = "granted" | "denied" | "unasked";

export interface ReminderTap {
  target: Reminder["target"];
  /** The Done button, and not the reminder itself. */
  isDone: boolean;
}

/** The phone's own schedule of notifications. */
export interface Notifier {
  /** Resolves to the notification's id. */
  schedule(item: Reminder, date: Date): Promise<string>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  list(): Promise<Reminder[]>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Hears each tap once, the one that started the app included. Returns how to stop. */
  onTap(listener: (tap: ReminderTap) => void): () => void;
  /** Where the system can hold reminders back unless the owner allows exact alarms. */
  openAlarmSettings?(): void;
}

const contentOf = ({ id, at, title, body, target }: Reminder): string =>
  JSON.stringify([id, at, title, body, target]);

/**
 * Brings the schedule in line with the plan, and resolves to what is on it afterwards. It trusts
 * only what the system lists, so it also mends a schedule that the system has emptied.
 */
export async function reconcile(notifier: Notifier, plan: Reminder[]): Promise<Reminder[]> {
  const listed = await notifier.list();
  const present = new Set(listed.map(contentOf));
  const wanted = new Set(plan.map(contentOf));
  // Cancelling comes first, so that the count never passes what iOS keeps.
  for (const reminder of listed) {
    if (!wanted.has(contentOf(reminder))) await notifier.cancel(reminder.id);
  }
  const outcomes = await Promise.allSettled(
    plan.map(
      (reminder) =>
        present.has(contentOf(reminder)) || notifier.schedule(reminder, new Date(reminder.at)),
    ),
  );
  return plan.filter((_, index) => outcomes[index]?.status === "fulfilled");
}
