import { capitalise, logDose, type Household, type PlannedDose } from "@wagday/core";
import { formatClock } from "@/lib/format";
import { actNow } from "@/lib/now";
import { creditLine, saveDeed } from "./deeds";

export const markDose = (dose: PlannedDose, status: "given" | "skipped"): Promise<boolean> =>
  saveDeed([logDose(dose, status, actNow())], {
    title: `${dose.medicine.name}: ${status}.`,
    text: `The ${formatClock(dose.time)} dose is on record.`,
  });

export const doseCredit = (file: Household, { state, records }: PlannedDose): string =>
  creditLine(capitalise(state), records, file);
