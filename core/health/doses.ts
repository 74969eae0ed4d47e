import type { ClockTime } from "../clock";
import { compareText, daysBetween, type Day } from "../days";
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
}

type Schedule = Pick<Fields<"medicine">, "times" | "everyDays" | "startsOn" | "endsOn">;

function timesOn({ times, everyDays, startsOn, endsOn }: Schedule, day: Day): ClockTime[] {
  const isDoseDay =
    day >= startsOn && day <= (endsOn ?? day) && daysBetween(startsOn, day) % everyDays === 0;
  return isDoseDay ? times : [];
}

/** Counted from the start of the course, so that ticking never moves the schedule. */
export function dosesOf(file: DogFile, medicine: Medicine, date: Day): PlannedDose[] {
  const revisions = file.medicineRevision.filter(({ medicineId }) => medicineId === medicine.id);
  const recorded = file.dose.filter(
    (dose) => dose.medicineId === medicine.id && dose.date === date,
  );
  const recordedTimes = new Set(recorded.map(({ time }) => time));
  const scheduled = timesOn(revisionOn(revisions, date) ?? medicine, date);

  // A dose given at 08:00 and then moved to 09:00 must not be asked for a second time that day.
  const moved = [...recordedTimes].filter((time) => !scheduled.includes(time)).length;
  const unchanged = revisions.find((revision) => revision.date === date)?.times ?? [];
  const covered = scheduled
    .filter((time) => !recordedTimes.has(time) && !unchanged.includes(time))
    .sort()
    .slice(0, moved);

  const times = new Set([...recordedTimes, ...scheduled.filter((time) => !covered.includes(time))]);
  return [...times].sort().map((time) => {
    const all = recorded.filter((dose) => dose.time === time);
    const given = all.filter(({ status }) => status === "given");
    const records = given.length > 0 ? given : all;
    return { medicine, date, time, records, state: records[0]?.status ?? "open" };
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
