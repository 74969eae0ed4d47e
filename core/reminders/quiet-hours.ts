import type { ClockTime } from "../clock";
import type { UserSettings } from "../records";

export type QuietHours = Pick<UserSettings, "quietHoursStart" | "quietHoursEnd">;

/** When a reminder set for `time` really comes. Quiet hours only ever move it later, to their end. */
export function afterQuietHours(
  time: ClockTime,
  { quietHoursStart: start, quietHoursEnd: end }: QuietHours,
): { time: ClockTime; daysLater: 0 | 1 } {
  const isQuiet = start <= end ? time >= start && time < end : time >= start || time < end;
  return isQuiet ? { time: end, daysLater: time < end ? 0 : 1 } : { time, daysLater: 0 };
}
