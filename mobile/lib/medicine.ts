import { describeRepeat, listOf, type Day, type Medicine } from "@wagday/core";
import { formatClock, formatDate } from "./format";

/** "8:00 and 20:00, every day, 9 Jan to 18 Jan". */
export function describeCourse(
  { times, everyDays, startsOn, endsOn }: Medicine,
  today: Day,
): string {
  const start = formatDate(startsOn, today);
  const span = endsOn ? `${start} to ${formatDate(endsOn, today)}` : `from ${start}`;
  return `${listOf(times.map(formatClock))}, ${describeRepeat(everyDays)}, ${span}`;
}
