import { careOverdueOn } from "../care/status";
import { changedFields, create, edit, type Change } from "../changes";
import { daysFrom, firstDayOf, lastDayOf, monthOf, type Day, type Month } from "../days";
import type { DogFile, Fields } from "../records";
import { effortOver } from "./effort";
import { focusIdeas, freshStartIdeas } from "./focus";

export type Recap = Fields<"recap">;

export const isFreshStart = (recap: Pick<Recap, "bestStreak" | "careDone" | "scans">): boolean =>
  recap.bestStreak + recap.careDone + recap.scans === 0;

function longestRun(days: Day[], ticked: Set<Day>): number {
  let run = 0;
  return Math.max(0, ...days.map((day) => (run = ticked.has(day) ? run + 1 : 0)));
}

/** A past month, or the running one so far, from that month's records alone. */
export function summariseMonth(file: DogFile, month: Month, today: Day): Recap {
  const isRunning = month === monthOf(today);
  const days = daysFrom(firstDayOf(month), isRunning ? today : lastDayOf(month));
  const inMonth = ({ date }: { date: Day }): boolean => monthOf(date) === month;

  const overdue = careOverdueOn(file, days.at(-1)!, today);
  const figures = {
    month,
    bestStreak: longestRun(days, new Set(file.completion.map(({ date }) => date))),
    careDone: new Set(file.careLog.filter(inMonth).map(({ careItemId, date }) => careItemId + date))
      .size,
    careOverdue: overdue.length,
    scans: file.scan.filter(inMonth).length,
  };
  if (isFreshStart(figures))
    return { ...figures, completionRate: null, focus: freshStartIdeas(file.dog, overdue) };

  const efforts = effortOver(file, days, today);
  const expected = efforts.reduce((sum, effort) => sum + effort.expected, 0);
  const done = efforts.reduce((sum, effort) => sum + effort.done, 0);
  const completionRate = expected > 0 ? done / expected : null;
  return { ...figures, completionRate, focus: focusIdeas(file, days, efforts, overdue) };
}

/** Makes a past month's recap if it is missing. Only a fully synced phone may correct one. */
export function storeRecap(file: DogFile, month: Month, today: Day, isSynced: boolean): Change[] {
  const stored = file.recap.find((recap) => recap.month === month);
  if (stored && !isSynced) return [];
  const fresh = summariseMonth(file, month, today);
  if (!stored) return [create("recap", file.dog.id, month, fresh)];
  // New wording alone is no reason: two versions of the app would keep undoing each other.
  const isOutOfDate = Object.keys(changedFields<Recap>(stored, fresh)).some(
    (name) => name !== "focus",
  );
  return isOutOfDate ? edit("recap", stored, fresh) : [];
}

export function recapHeadline(recap: Recap, dogName: string): { title: string; text: string } {
  const rate = recap.completionRate;
  if (isFreshStart(recap))
    return { title: "A fresh start", text: `Any day is a good one to begin with ${dogName}.` };
  if (rate !== null && rate >= 0.75 && recap.bestStreak > 2)
    return { title: "A lovely rhythm", text: `${dogName} can count on you, day after day.` };
  if (rate !== null && rate >= 0.4 && recap.bestStreak > 1)
    return { title: "Steady and kind", text: `Plenty of good days for ${dogName}.` };
  return { title: "Every bit counted", text: `Each thing you did made ${dogName}’s day better.` };
}
