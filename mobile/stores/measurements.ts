import { edit, remove, type Change, type Measurement } from "@wagday/core";
import { hasRecord } from "@/lib/db/journal";
import { currentAccount } from "./records";
import { save } from "./saving";

/** Corrects a measurement, or with null deletes it. The tick that logged it follows suit. */
export async function correctMeasurement(
  entry: Measurement,
  fields: Pick<Measurement, "date" | "value"> | null,
): Promise<boolean> {
  const changes = fields ? edit("measurement", entry, fields) : [remove("measurement", entry)];
  const tick: Change = {
    op: "edit",
    kind: "completion",
    dogId: entry.dogId,
    recordId: entry.id,
    fields: { value: fields?.value ?? null },
  };
  const wasTicked = await currentAccount().db.read((sql) => hasRecord(sql, "completion", entry));
  return save(wasTicked ? [...changes, tick] : changes);
}
