import {
  emptyFile,
  firstDayOf,
  lastDayOf,
  type Dog,
  type DogFile,
  type Kind,
  type Month,
} from "@wagday/core";
import { selectJson, type Sql } from "./local-db";

export type RecordRow = [dogId: string, kind: Kind, id: string, fields: object];

export const AS_ROWS = "json_group_array(json_array(dog_id, kind, id, json(fields)))";

/** Kinds that bear on every day before their own: an ended task, or a revision. */
const LASTING =
  "'routineTask', 'dogRevision', 'taskRevision', 'careItem', 'careRevision', 'medicine', 'medicineRevision'";

/** For each task and care item in `chosen`, and each dog's weight, the last entry before the day `?1`. */
const LAST_BEFORE = `
  SELECT log.* FROM (
    SELECT dog_id, 'completion' AS kind, id AS subject FROM chosen WHERE kind = 'routineTask'
    UNION ALL SELECT dog_id, 'careLog', id FROM chosen WHERE kind = 'careItem'
    UNION ALL SELECT dog_id, 'measurement', 'weight' FROM chosen WHERE kind = 'dog'
  ) AS wanted CROSS JOIN records AS log USING (dog_id, kind, subject)
  WHERE log.day = (
    SELECT max(day) FROM records
    WHERE (dog_id, kind, subject) = (wanted.dog_id, wanted.kind, wanted.subject) AND day < ?1
  )`;

const STANDING =
  "SELECT * FROM records INDEXED BY records_by_day WHERE fields IS NOT NULL AND day IS NULL";

const rowsOf = (chosen: string): string =>
  `WITH chosen AS (${chosen}) SELECT ${AS_ROWS} FROM (SELECT * FROM chosen UNION ALL ${LAST_BEFORE})`;

/** What the days from `?1` on depend on, for the dog `?2` or all. Its cost doesn't grow with the years. */
export const ROWS_SINCE = rowsOf(`
  ${STANDING} AND dog_id = coalesce(?2, dog_id)
  UNION ALL SELECT * FROM records INDEXED BY records_by_day
  WHERE fields IS NOT NULL AND day >= ?1 AND dog_id = coalesce(?2, dog_id) AND kind <> 'scan'`);

export function toDogFiles(rows: RecordRow[]): DogFile[] {
  const files = new Map<string, DogFile>();
  for (const [dogId, kind, id, fields] of rows) {
    if (kind === "dog") files.set(dogId, emptyFile({ ...fields, id, dogId } as Dog));
  }
  for (const [dogId, kind, id, fields] of rows) {
    if (kind !== "dog") (files.get(dogId)?.[kind] as object[])?.push({ ...fields, id, dogId });
  }
  return [...files.values()];
}

/** The dogs' standing records, with those of `kinds` that bear on the days of `month`. */
export async function readMonth(
  sql: Sql,
  dogIds: string[],
  month: Month,
  kinds: Kind[],
): Promise<DogFile[]> {
  const ofDogs = "dog_id IN (SELECT value FROM json_each(?3))";
  const ofKinds = `SELECT * FROM records INDEXED BY records_by_kind WHERE ${ofDogs} AND kind IN`;
  const query = rowsOf(`
    ${STANDING} AND ${ofDogs}
    UNION ALL ${ofKinds} (${LASTING}) AND day >= ?1
    UNION ALL ${ofKinds} (SELECT value FROM json_each(?4)) AND day BETWEEN ?1 AND ?2`);
  const params = [
    firstDayOf(month),
    lastDayOf(month),
    JSON.stringify(dogIds),
    JSON.stringify(kinds),
  ];
  return toDogFiles(await selectJson(sql, query, params));
}

export async function readEverything(sql: Sql): Promise<DogFile[]> {
  return toDogFiles(
    await selectJson(sql, `SELECT ${AS_ROWS} FROM records WHERE fields IS NOT NULL`),
  );
}
