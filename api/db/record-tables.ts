import type { Fields, Kind } from "@wagday/core";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import * as schema from "./schema";

export type RecordTable = PgTable & Record<"dogId" | "id" | "version", PgColumn>;

/** The `satisfies` makes a field without a column a compile error. */
export const RECORD_TABLES: Record<Kind, RecordTable> = {
  dog: schema.dogProfiles,
  dogRevision: schema.dogRevisions,
  owner: schema.owners,
  routineTask: schema.routineTasks,
  taskRevision: schema.taskRevisions,
  completion: schema.completions,
  skip: schema.skips,
  badge: schema.badges,
  measurement: schema.measurements,
  careItem: schema.careItems,
  careRevision: schema.careRevisions,
  careLog: schema.careLogs,
  recap: schema.recaps,
  scan: schema.scans,
  medicine: schema.medicines,
  medicineRevision: schema.medicineRevisions,
  dose: schema.doses,
  vaccine: schema.vaccines,
  note: schema.notes,
} satisfies { [K in Kind]: Record<keyof Fields<K>, PgColumn> };
