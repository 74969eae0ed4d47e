import {
  addCare,
  CARE_NAMES,
  logCare,
  plusDays,
  type CareItem,
  type CareType,
  type Change,
  type Day,
  type Dog,
} from "@wagday/core";
import { actOn } from "./history";

const PLANS: [type: CareType, intervalDays: number, dueInDays: number, time: string][] = [
  ["nail_trim", 21, -2, "18:00"],
  ["flea_tick", 30, 9, "08:00"],
  ["heartworm", 30, 4, "18:00"],
  ["bath", 42, 16, "10:00"],
  ["vet_visit", 182, 120, "11:30"],
];

/** Each item done on time since the dog was added, with a nail trim now due. */
export const careHistory = (dog: Dog, today: Day): Change[] =>
  PLANS.flatMap(([type, intervalDays, dueInDays, time]) => {
    const dates = [plusDays(today, dueInDays)];
    while (plusDays(dates[0]!, -intervalDays) >= dog.addedOn)
      dates.unshift(plusDays(dates[0]!, -intervalDays));
    const details = {
      type,
      title: CARE_NAMES[type],
      nextDue: dates[0]!,
      intervalDays,
      time,
      remind: true,
    };
    const added = addCare(dog.id, details, actOn(dog.addedOn));
    const item = { ...added.fields, id: added.recordId, dogId: dog.id } as CareItem;
    return [added, ...dates.slice(0, -1).flatMap((date) => logCare(item, date, actOn(date, time)))];
  });
