import { addCare, editCare, endCare } from "../care/changes";
import { currentCare, type CareStatus } from "../care/status";
import { DEFAULT_CARE_TIME } from "../care/types";
import { create, edit, remove, type Act, type Change } from "../changes";
import { plusDays, type Day } from "../days";
import { ageInWeeks } from "../dog/age";
import { type Dog, type DogFile, type Fields, type Medicine, type Vaccine } from "../records";
import { revise } from "../revisions";
import { doseDayFrom, type PlannedDose } from "./doses";

export type MedicineDetails = Omit<Fields<"medicine">, "createdAt" | "countsFrom">;

export const ENDS_BEFORE_START = "The end can’t be before the start.";
export const endsInOrder = ({ startsOn, endsOn }: Partial<MedicineDetails>): boolean =>
  !startsOn || !endsOn || startsOn <= endsOn;

export const addMedicine = (dogId: string, details: MedicineDetails, act: Act): Change =>
  create("medicine", dogId, act.newId(), { ...details, countsFrom: null, createdAt: act.instant });

/** A new repeat counts from the latest dose day, or a longer one could bring the next dose closer. */
function countsFromAfter(medicine: Medicine, wanted: Medicine, today: Day): Day | null {
  if (wanted.startsOn !== medicine.startsOn) return null;
  if (wanted.everyDays === medicine.everyDays) return medicine.countsFrom;
  return doseDayFrom(medicine, plusDays(today, 1 - medicine.everyDays));
}

export function editMedicine(
  medicine: Medicine,
  details: Partial<MedicineDetails>,
  today: Day,
): Change[] {
  const { id: medicineId, times, everyDays, startsOn, countsFrom, endsOn } = medicine;
  const before = { medicineId, times, everyDays, startsOn, countsFrom, endsOn, date: today };
  const wanted = {
    ...details,
    countsFrom: countsFromAfter(medicine, { ...medicine, ...details }, today),
  };
  return [
    ...revise("medicineRevision", medicine, wanted, before),
    ...edit("medicine", medicine, wanted),
  ];
}

export const logDose = (
  { medicine, date, time }: PlannedDose,
  status: Fields<"dose">["status"],
  act: Act,
): Change =>
  create("dose", medicine.dogId, act.newId(), {
    medicineId: medicine.id,
    date,
    time,
    status,
    createdAt: act.instant,
    by: null,
  });

/** The calendar item for the next one, while it is still to be done. */
export const nextVaccine = (file: DogFile, vaccine: Vaccine | undefined): CareStatus | undefined =>
  currentCare(file).find(
    ({ item, nextDue }) => item.id === vaccine?.nextItemId && nextDue !== null,
  );

/** Where the next date starts, in days: puppies have a course until at least 16 weeks. */
export const usualVaccineGap = (dog: Dog, givenOn: Day): number =>
  ageInWeeks(dog, givenOn) < 16 ? 21 : 365;

export interface VaccineDetails {
  name: string;
  date: Day;
  nextDue: Day | null;
}

/** Adds a vaccine, or corrects `existing`, and keeps its next date in the calendar. */
export function saveVaccine(
  file: DogFile,
  { name, date, nextDue }: VaccineDetails,
  act: Act,
  existing?: Vaccine,
): Change[] {
  const dogId = file.dog.id;
  const planned = nextVaccine(file, existing);
  const next = nextDue && { title: name, vaccineName: name, nextDue };
  const added =
    next &&
    !planned &&
    addCare(
      dogId,
      { ...next, type: "vet_visit", intervalDays: null, time: DEFAULT_CARE_TIME, remind: true },
      act,
    );

  const fields = {
    name,
    date,
    nextItemId: added ? added.recordId : (existing?.nextItemId ?? null),
  };
  const changes = existing
    ? edit("vaccine", existing, fields)
    : [create("vaccine", dogId, act.newId(), { ...fields, createdAt: act.instant })];
  if (added) return [...changes, added];
  if (!planned) return changes;
  const { type, intervalDays, time, remind } = planned.item;
  return [
    ...changes,
    ...(next
      ? editCare(planned, { ...next, type, intervalDays, time, remind }, act.day)
      : endCare(planned.item, act.day)),
  ];
}

export function removeVaccine(file: DogFile, vaccine: Vaccine, today: Day): Change[] {
  const planned = nextVaccine(file, vaccine);
  return [remove("vaccine", vaccine), ...(planned ? endCare(planned.item, today) : [])];
}
