import type { Moment } from "../clock";
import { compareText, DAY_MS, daysFrom, plusDays } from "../days";
import { LIMITS } from "../limits";
import type { DogFile, UserSettings } from "../records";
import { planDay } from "../routine/day-plan";
import { SLOTS } from "../vocabulary";
import { capitalise, listOf } from "../words";
import { careReminders } from "./care";
import { doseReminders } from "./doses";
import { gentleInstant, type Reminder } from "./reminder";

const NUDGE_DAYS = 3;
export const OPEN_THE_APP = "Open Wagday to keep your reminders coming.";

/** One for each slot that the owner asked for, on days when a dog still has something in it. */
function nudges(files: DogFile[], settings: UserSettings, now: Moment): Reminder[] {
  return daysFrom(now.day, plusDays(now.day, NUDGE_DAYS)).flatMap((day) =>
    SLOTS.flatMap((slot) => {
      const time = settings[`${slot}Nudge`];
      if (!time) return [];
      const at = gentleInstant(day, time, settings, now);
      const names = files
        .filter((file) =>
          planDay(file, day).some(({ state, record }) => state === "open" && record.slot === slot),
        )
        .map(({ dog }) => dog.name);
      if (names.length === 0 || at > Date.parse(now.instant) + NUDGE_DAYS * DAY_MS) return [];
      const title = `${capitalise(slot)} with ${listOf(names)}`;
      return {
        id: `nudge/${slot}/${day}`,
        at,
        title,
        body: "A few small things, when you’re ready.",
        target: null,
      };
    }),
  );
}

/** Every reminder that should be on the phone now. */
export function planReminders(files: DogFile[], settings: UserSettings, now: Moment): Reminder[] {
  const nowMs = Date.parse(now.instant);
  const soonestFirst = (reminders: Reminder[]): Reminder[] =>
    reminders.filter(({ at }) => at > nowMs).sort((a, b) => a.at - b.at || compareText(a.id, b.id));

  const needed = soonestFirst(
    files.flatMap((file) => [...doseReminders(file, now), ...careReminders(file, settings, now)]),
  );
  // Nudges take only the room that is left.
  const wanted = [...needed, ...soonestFirst(nudges(files, settings, now))];
  const plan = soonestFirst(wanted.slice(0, LIMITS.reminders));
  if (wanted.length === plan.length) return plan;
  const last = plan.pop()!;
  return [...plan, { ...last, body: `${last.body} ${OPEN_THE_APP}` }];
}
