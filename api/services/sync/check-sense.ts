import {
  birthDateProblem,
  DAY_MS,
  ENDS_BEFORE_START,
  endsInOrder,
  isPossible,
  type Fields,
  type Kind,
} from "@wagday/core";
import type { Queries } from "../../db/connection";
import { heldRecord } from "../../db/write-records";
import { Problem } from "../problem";
import { instantNow } from "../time";
import type { RecordChange } from "./check-change";

const JUDGED_TOGETHER: { [K in Kind]?: (keyof Fields<K>)[] } = {
  medicine: ["startsOn", "endsOn"],
  measurement: ["type", "value"],
};

/** The rules that need today's date, or two fields together. */
export function checkSense(kind: Kind, fields: RecordChange["fields"]): void {
  if (kind === "dog" && typeof fields.birthDate === "string") {
    const { birthDate } = fields;
    // The owner's today is within a day of the server's.
    const problems = [-DAY_MS, DAY_MS].map((offset) =>
      birthDateProblem(birthDate, instantNow(offset).slice(0, 10)),
    );
    if (problems[0] && problems[1]) throw new Problem(422, problems[0]);
  }
  if (kind === "medicine" && !endsInOrder(fields)) throw new Problem(422, ENDS_BEFORE_START);
  if (kind === "measurement") {
    const { type, value } = fields as Partial<Fields<"measurement">>;
    if (type && value !== undefined && !isPossible(type, value)) {
      throw new Problem(422, `${value} is not a possible value for ${type}.`);
    }
  }
}

/** Run after a write. An edit may carry one of two fields, which is judged with the stored other. */
export async function checkEditedRecord(
  tx: Queries,
  { op, key, fields }: RecordChange,
): Promise<void> {
  if (op === "edit" && JUDGED_TOGETHER[key.kind]?.some((name) => name in fields)) {
    checkSense(key.kind, await heldRecord(tx, key));
  }
}
