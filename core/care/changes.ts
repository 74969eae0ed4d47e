import { create, edit, type Act, type Change } from "../changes";
import { instantOf } from "../clock";
import { plusDays, type Day } from "../days";
import { ageInWeeks } from "../dog/age";
import { type CareItem, type DogFile, type Kind } from "../records";
import { revise } from "../revisions";
import type { CareType } from "../vocabulary";
import { careStatus, type CareStatus } from "./status";
import { CARE_NAMES, DEFAULT_CARE_TIME, intervalAdvice } from "./types";

export type CareDetails = Pick<
  CareItem,
  "type" | "title" | "nextDue" | "intervalDays" | "time" | "remind"
>;

export const addCare = (
  dogId: string,
  details: CareDetails & Partial<CareItem>,
  act: Act,
): Change =>
  create("careItem", dogId, act.newId(), {
    dueSetAfter: null,
    addedOn: act.day,
    endedOn: null,
    vaccineName: null,
    ...details,
  });

function scheduleAfterEdit(
  { item, lastLogs, nextDue }: CareStatus,
  details: CareDetails,
): Pick<CareItem, "nextDue" | "dueSetAfter"> {
  const isUntouched =
    details.nextDue === (nextDue ?? item.nextDue) && details.intervalDays === item.intervalDays;
  if (isUntouched) return { nextDue: item.nextDue, dueSetAfter: item.dueSetAfter };
  // A date that the last log gives anyway isn't pinned, so that undoing the log still moves it back.
  const fromLogs = careStatus({ ...item, ...details, dueSetAfter: null }, lastLogs).nextDue;
  return lastLogs[0] && fromLogs === details.nextDue
    ? { nextDue: item.nextDue, dueSetAfter: null }
    : { nextDue: details.nextDue, dueSetAfter: lastLogs[0]?.id ?? null };
}

export function editCare(status: CareStatus, details: CareDetails, today: Day): Change[] {
  const { item } = status;
  const wanted = { ...details, ...scheduleAfterEdit(status, details) };
  const { nextDue, dueSetAfter, intervalDays } = item;
  const before = { careItemId: item.id, nextDue, dueSetAfter, intervalDays, date: today };
  return [...revise("careRevision", item, wanted, before), ...edit("careItem", item, wanted)];
}

/** Ends it from today. Its logs stay. */
export const endCare = (item: CareItem, today: Day): Change[] =>
  edit("careItem", item, { endedOn: today });

/** An item for a vaccine also adds that vaccine to the record, under the log's id. */
export function logCare(item: CareItem, date: Day, act: Act): Change[] {
  const doneAt =
    date === act.day
      ? act.instant
      : new Date(instantOf(date, item.time, act.timeZone)).toISOString();
  const log = { careItemId: item.id, date, doneAt, createdAt: act.instant, by: null };
  const id = act.newId();
  const vaccine = item.vaccineName && {
    name: item.vaccineName,
    date,
    nextItemId: null,
    createdAt: act.instant,
  };
  return [
    create("careLog", item.dogId, id, log),
    ...(vaccine ? [create("vaccine", item.dogId, id, vaccine)] : []),
  ];
}

/** The kinds of record that `logCare` makes for this item, and so that an undo removes. */
export const loggedKinds = (item: CareItem): Kind[] =>
  item.vaccineName ? ["careLog", "vaccine"] : ["careLog"];

export interface CareSuggestion {
  details: CareDetails;
  why: string;
}

/** The nail trim, and grooming for coats that need it, unless the calendar has them already. */
export function suggestedCare({ dog, careItem }: DogFile, today: Day): CareSuggestion[] {
  const needsGroomer = ["long", "curly", "wire"].includes(dog.coat) && ageInWeeks(dog, today) >= 8;
  const types: CareType[] = needsGroomer ? ["nail_trim", "grooming"] : ["nail_trim"];
  return types
    .filter((type) => !careItem.some((item) => item.type === type && item.endedOn === null))
    .map((type) => {
      const { preset, why } = intervalAdvice(type, dog, today);
      const schedule = {
        intervalDays: preset!,
        nextDue: plusDays(today, preset!),
        time: DEFAULT_CARE_TIME,
      };
      return { why, details: { ...schedule, type, title: CARE_NAMES[type], remind: true } };
    });
}
