import type { ClockTime } from "../clock";
import { compareText, daysBetween, plusDays, type Day } from "../days";
import type { DogFile, Fields, Medicine, Stored } from "../records";
import { revisionOn } from "../revisions";

export interface PlannedDose {
  medicine: Medicine;
  date: Day;
  time: ClockTime;
  /** If records disagree, given wins. */
  state: "open" | "given" | "skipped";
  /** The records that say so. */
  records: Stored<"dose">[];
  /** It was given more than once, or the day had more doses than it should. */
  isDoubled: boolean;
}

type Schedule = Omit<Fields<"medicineRevision">, "medicineId" | "date">;

/** The first day with doses from `day` on, if the course were never to end. */
export function doseDayFrom({ startsOn, countsFrom, everyDays }: Schedule, day: Day): Day {
  const first = countsFrom ?? startsOn;
  return plusDays(first, Math.max(0, Math.ceil(daysBetween(first, day) / everyDays)) * everyDays);
}

const timesOn = (schedule: Schedule, day: Day): ClockTime[] =>
  doseDayFrom(schedule, day) === day && day <= (schedule.endsOn ?? day) ? schedule.times : [];

const minutesOf = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A dose given at 08:00 and then moved to 09:00 must not be asked for again that day. */
function stillAsked(times: ClockTime[], timesBefore: ClockTime[], given: ClockTime[]): ClockTime[] {
  const dropped = timesBefore.filter((time) => !times.includes(time));
  const added = times.filter((time) => !timesBefore.includes(time));
  const covered = new Set<ClockTime | undefined>();
  for (const time of new Set(given.filter((each) => !times.includes(each)))) {
    const distance = (other: ClockTime): number => Math.abs(minutesOf(other) - minutesOf(time));
    const [nearest] = added
      .filter((each) => !covered.has(each))
      .sort((a, b) => distance(a) - distance(b));
    covered.add((dropped.length === added.length && added[dropped.indexOf(time)]) || nearest);
  }
  return times.filter((time) => !covered.has(time));
}

/** Worked out from the course alone, so that ticking never moves the schedule. */
export function dosesOf(file: DogFile, medicine: Medicine, date: Day): PlannedDose[] {
  const revisions = file.medicineRevision.filter(({ medicineId }) => medicineId === medicine.id);
  const times = timesOn(revisionOn(revisions, date) ?? medicine, date);
  const timesBefore = revisions.find((revision) => revision.date === date)?.times ?? [];
  const recorded = file.dose.filter(
    (dose) => dose.medicineId === medicine.id && dose.date === date,
  );
  const given = recorded.filter(({ status }) => status === "given");
  const hadTooMany =
    given.length > Math.max(times.length, timesBefore.length, medicine.times.length);

  const asked = stillAsked(
    times,
    timesBefore,
    given.map(({ time }) => time),
  );
  return [...new Set([...recorded.map(({ time }) => time), ...asked])].sort().map((time) => {
    const givenThen = given.filter((dose) => dose.time === time);
    const records =
      givenThen.length > 0 ? givenThen : recorded.filter((dose) => dose.time === time);
    const isDoubled = givenThen.length > (hadTooMany ? 0 : 1);
    return { medicine, date, time, records, isDoubled, state: records[0]?.status ?? "open" };
  });
}

export const dosesOn = (file: DogFile, day: Day): PlannedDose[] =>
  file.medicine
    .flatMap((medicine) => dosesOf(file, medicine, day))
    .sort((a, b) => compareText(a.time, b.time));

export const findDose = (
  file: DogFile,
  { medicineId, date, time }: Pick<Fields<"dose">, "medicineId" | "date" | "time">,
): PlannedDose | undefined =>
  dosesOn(file, date).find((dose) => dose.medicine.id === medicineId && dose.time === time);
