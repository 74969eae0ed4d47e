import {
  addMedicine,
  create,
  emptyFile,
  lifeStage,
  plusDays,
  saveVaccine,
  type Change,
  type Day,
  type Dog,
  type NoteType,
} from "@wagday/core";
import { randomUUID } from "node:crypto";
import { actOn } from "./history";

const NOTES: [NoteType, string][] = [
  ["general", "Found a new favourite stick by the river"],
  ["illness", "Coughed twice after the stairs"],
  ["vet_visit", "Check-up: teeth and weight are fine"],
];

function heartTablets(dog: Dog, days: Day[]): Change[] {
  const times = ["08:00", "20:00"];
  const details = {
    name: "Heart tablet",
    purpose: "His heart",
    instructions: "One, an hour before food",
    times,
    everyDays: 1,
    startsOn: dog.addedOn,
    endsOn: null,
  };
  const medicine = addMedicine(dog.id, details, actOn(dog.addedOn));
  const given = (date: Day, time: string): Change =>
    create("dose", dog.id, randomUUID(), {
      medicineId: medicine.recordId,
      date,
      time,
      status: "given",
      createdAt: actOn(date, time).instant,
      by: null,
    });
  return [medicine, ...days.flatMap((date) => times.map((time) => given(date, time)))];
}

/** A vaccine, a note every few weeks, and a twice-daily tablet for a senior. */
export function healthHistory(dog: Dog, days: Day[], today: Day): Change[] {
  const vaccinatedOn = days.at(-20) ?? today;
  const vaccine = {
    name: "Leptospirosis vaccine",
    date: vaccinatedOn,
    nextDue: plusDays(vaccinatedOn, 365),
  };
  const notes = days
    .filter((_, index) => index % 25 === 10)
    .map((date, index) => {
      const [type, text] = NOTES[index % NOTES.length]!;
      return create("note", dog.id, randomUUID(), {
        type,
        text,
        date,
        ongoing: false,
        photoUri: null,
        createdAt: actOn(date).instant,
        by: null,
      });
    });
  return [
    ...saveVaccine(emptyFile(dog), vaccine, actOn(vaccinatedOn)),
    ...notes,
    ...(lifeStage(dog, today) === "senior" ? heartTablets(dog, days) : []),
  ];
}
