import { instantOf, type Moment } from "../clock";
import { plusDays } from "../days";
import { doseDayFrom, dosesOf, type PlannedDose } from "../health/doses";
import { LIMITS } from "../limits";
import { isShared } from "../owners";
import type { DogFile, Medicine } from "../records";
import { CHECK_FIRST, type Reminder } from "./reminder";

// Enough to overflow the plan even if today's have all passed, so that a long course is seen to.
const ENOUGH = LIMITS.reminders + LIMITS.dosesPerDay + 1;

function openDoses(file: DogFile, medicine: Medicine, { day: today }: Moment): PlannedDose[] {
  const { endsOn, everyDays } = medicine;
  const doses: PlannedDose[] = [];
  let day = doseDayFrom(medicine, today);
  for (; doses.length < ENOUGH && day <= (endsOn ?? day); day = plusDays(day, everyDays)) {
    doses.push(...dosesOf(file, medicine, day).filter(({ state }) => state === "open"));
  }
  return doses;
}

/** Doses keep their time, even in quiet hours. */
export const doseReminders = (file: DogFile, now: Moment): Reminder[] =>
  file.medicine.flatMap((medicine) =>
    openDoses(file, medicine, now).map(({ date, time }): Reminder => ({
      id: `dose/${medicine.dogId}/${medicine.id}/${date}/${time}`,
      at: instantOf(date, time, now.timeZone),
      title: `${medicine.name} for ${file.dog.name}`,
      body: `It’s time for this dose. ${isShared(file) ? CHECK_FIRST : "Give it as your vet asked."}`,
      target: { type: "dose", dogId: medicine.dogId, medicineId: medicine.id, date, time },
    })),
  );
