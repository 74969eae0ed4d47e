import { emptyFile, type Day, type Dog, type DogFile, type Kind } from "@wagday/core";
import { selectJson, type Sql } from "./local-db";

export type RecordRow = [dogId: string, kind: Kind, id: string, fields: object];

const AS_ROWS = "json_group_array(json_array(dog_id, kind, id, json(fields)))";

/** Kinds that bear on every day before their own: an ended task, or a revision. */
const LASTING = "'routineTask', 'dogRevision', 'taskRevision'";
const DAILY = "'completion', 'skip', 'measurement'";

/** For each task in `chosen`, and each dog's weight, the last entry before the day `?1`. */
const LAST_BEFORE = `
  SELECT log.* FROM (
    SELECT dog_id, 'completion' AS kind, id AS subject FROM chosen WHERE kind = 'routineTask'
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

/** What every dog's days from `?1` on depend on. Its cost doesn't grow with the years. */
export const ROWS_SINCE = rowsOf(
  `${STANDING} UNION ALL SELECT * FROM records INDEXED BY records_by_day WHERE fields IS NOT NULL AND day >= ?1`,
);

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

/** What one dog's days from `first` to `last` depend on. */
export async function readDogFile(
  sql: Sql,
  dogId: string,
  first: Day,
  last: Day,
): Promise<DogFile | undefined> {
  const ofDog = "SELECT * FROM records INDEXED BY records_by_kind WHERE dog_id = ?3";
  const query = rowsOf(`
    ${STANDING} AND dog_id = ?3
    UNION ALL ${ofDog} AND kind IN (${LASTING}) AND day >= ?1
    UNION ALL ${ofDog} AND kind IN (${DAILY}) AND day BETWEEN ?1 AND ?2`);
  return toDogFiles(await selectJson(sql, query, [first, last, dogId]))[0];
}
