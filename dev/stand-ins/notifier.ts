import type { Reminder } from "@wagday/core";
import type { Notifier, ReminderPermission, ReminderTap } from "@/lib/notifier";

export interface MemoryNotifier extends Notifier {
  setPermission(permission: ReminderPermission): void;
  /** As if the owner had tapped a reminder, or its Done button. */
  tap(tap: ReminderTap): void;
}

/** Keeps the schedule in memory and shows nothing. A reload empties it, as a system can. */
export function memoryNotifier(): MemoryNotifier {
  const scheduled = new Map<string, Reminder>();
  const listeners = new Set<(tap: ReminderTap) => void>();
  let permission: ReminderPermission = "granted";
  return {
    async schedule(reminder, date) {
      scheduled.set(reminder.id, { ...reminder, at: date.getTime() });
      return reminder.id;
    },
    cancel: async (id) => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    list: async () => [...scheduled.values()],
    permission: async () => permission,
    requestPermission: async () => permission,
    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setPermission: (next) => void (permission = next),
    tap: (tap) => listeners.forEach((listener) => listener(tap)),
  };
}

export const devNotifier = memoryNotifier();
