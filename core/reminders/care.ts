import { currentCare, dueAdvice, type CareStatus } from "../care/status";
import { isTreatment } from "../care/types";
import type { Moment } from "../clock";
import { daysBetween, plusDays, type Day } from "../days";
import { isShared } from "../owners";
import type { DogFile } from "../records";
import { afterQuietHours, type QuietHours } from "./quiet-hours";
import { CHECK_FIRST, gentleInstant, type Reminder } from "./reminder";

// They are scheduled ahead, since the app may not be opened while the item waits.
const LATER_FOLLOW_UPS = 3;

/** Days after the due date: on it, after 2, after 7, then once each interval and weekly at most. */
function remindAfter(intervalDays: number | null, daysLate: number): number[] {
  if (intervalDays === null) return [0, 2, 7];
  const step = Math.max(intervalDays, 7);
  // From yesterday, whose reminder quiet hours may have moved to this morning.
  const first = Math.ceil(Math.max(14, daysLate - 1) / step);
  return [
    0,
    2,
    7,
    ...Array.from({ length: LATER_FOLLOW_UPS }, (_, index) => (first + index) * step),
  ];
}

function bodyOn(day: Day, status: CareStatus, file: DogFile): string {
  const lead = day === status.nextDue ? "It’s due today." : "It’s still on the list.";
  const caution = isShared(file) && isTreatment(status.item.type) ? [CHECK_FIRST] : [];
  return [lead, ...caution, dueAdvice(status, day)].join(" ");
}

export function careReminders(file: DogFile, quiet: QuietHours, now: Moment): Reminder[] {
  return currentCare(file).flatMap((status) => {
    const { item, nextDue: due } = status;
    if (!item.remind || due === null) return [];
    return remindAfter(item.intervalDays, daysBetween(due, now.day)).map((days): Reminder => {
      const day = plusDays(due, days);
      return {
        id: `care/${item.dogId}/${item.id}/${day}`,
        at: gentleInstant(day, item.time, quiet, now),
        title: `${item.title} for ${file.dog.name}`,
        body: bodyOn(plusDays(day, afterQuietHours(item.time, quiet).daysLater), status, file),
        target: { type: "care", dogId: item.dogId, careItemId: item.id, due },
      };
    });
  });
}
