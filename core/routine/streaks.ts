import { plusDays, type Day } from "../days";
import type { Fields } from "../records";

export const BADGE_NOTES: Record<number, string> = {
  3: "A gentle rhythm is taking shape.",
  7: "A whole week of small kindnesses.",
  30: "A month of showing up for each other.",
};

export interface Run {
  days: number;
  first: Day;
  last: Day;
}

/** The days in a row up to now. A today with no tick yet does not end the run. */
export function currentRun(doneDays: ReadonlySet<Day>, today: Day): Run {
  const last = doneDays.has(today) ? today : plusDays(today, -1);
  let days = 0;
  while (doneDays.has(plusDays(last, -days))) days += 1;
  return { days, first: plusDays(last, 1 - days), last };
}

/** The badge that this run has earned and not yet shown. Of two, only the larger. */
export function badgeToShow(run: Run, shown: Fields<"badge">[]): Fields<"badge"> | null {
  const days = Object.keys(BADGE_NOTES)
    .map(Number)
    .findLast((size) => size <= run.days);
  if (!days || shown.some((badge) => badge.days >= days && badge.date >= run.first)) return null;
  return { days, date: run.last };
}
