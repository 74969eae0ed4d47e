import { composeResult } from "@wagday/core";
import { RECORD_SCHEMAS } from "@wagday/core/schemas";
import { randomUUID } from "node:crypto";
import { change } from "./api";
import { TRIM } from "./care";
import { DOG_DETAILS } from "./dogs";

const date = "2027-01-05";
const schedule = { times: ["08:00"], everyDays: 1, startsOn: date, endsOn: "2027-01-20" };

/** From the schemas, so that a new kind fails its tests until it has fields below. */
export const WRITABLE_KINDS = Object.keys(RECORD_SCHEMAS).filter((kind) => kind !== "owner");

export const VALID_FIELDS = {
  dog: { ...DOG_DETAILS, breedIds: ["beagle"], dailyFood: { amount: 200, unit: "g", date } },
  dogRevision: { ...DOG_DETAILS, traits: ["floppy_ears"], date },
  routineTask: { slot: "midday", source: "user", title: "Brush", everyDays: 2 },
  taskRevision: { taskId: "brush", date },
  completion: { taskId: "brush", date },
  skip: { taskId: "brush", date },
  badge: { days: 7, date },
  measurement: { type: "weight", value: 10.5, date },
  careItem: TRIM,
  careRevision: { careItemId: "trim", nextDue: date, date },
  careLog: { careItemId: "trim", doneAt: `${date}T09:00:00.000Z` },
  recap: {
    month: "2027-01",
    bestStreak: 3,
    careDone: 1,
    careOverdue: 0,
    scans: 0,
    focus: ["Ears"],
  },
  scan: {
    area: "ears",
    status: "done",
    result: composeResult("ears", { areaVisible: true, findings: ["pale_wax"] }),
  },
  medicine: { name: "Tablet", ...schedule },
  medicineRevision: { medicineId: "tablet", date, ...schedule },
  dose: { medicineId: "tablet", time: "08:00", status: "given", date },
  vaccine: { name: "Rabies", date },
  note: { type: "general", text: "Limping", date },
};

export const createRecord = (kind, dogId, fields = {}) =>
  change("create", kind, dogId, kind === "dog" ? dogId : randomUUID(), {
    ...VALID_FIELDS[kind],
    ...fields,
  });

export const editOf = ({ kind, dogId, recordId }, fields) =>
  change("edit", kind, dogId, recordId, fields);

export const deleteOf = ({ kind, dogId, recordId }) => change("delete", kind, dogId, recordId);
