import { compareText, momentAt, nameOfDoer, type Day, type Household } from "@wagday/core";
import { formatClock } from "./format";

export interface Deed {
  id: string;
  dogId: string;
  by: string | null;
  date: Day;
  createdAt: string;
}

/** "Fed by Sam, 7:42 · and by you, 7:50". Every one is named, so a double dose is never hidden. */
export function describeDeeds(
  verb: string,
  deeds: Deed[],
  file: Household,
  userId: string,
  timeZone: string,
): string {
  const parts = [...deeds]
    .sort((a, b) => compareText(a.createdAt, b.createdAt))
    .map((deed) => {
      const recorded = momentAt(Date.parse(deed.createdAt), timeZone);
      // A day filled in later has no true time.
      const time = recorded.day === deed.date ? `, ${formatClock(recorded.time)}` : "";
      return `by ${nameOfDoer(file, userId, deed)}${time}`;
    });
  return parts.length > 0 ? `${verb} ${parts.join(" · and ")}` : "";
}
