import type { Day, ListedKind, Stored } from "@wagday/core";
import { selectJson, type Sql } from "./local-db";

interface Filter {
  /** A task, care item or medicine id, a scan area or a kind of measurement. */
  subject?: string;
  before?: Day;
  limit?: number;
}

/** Dated records of one kind, newest first. */
export const readHistory = <K extends ListedKind>(
  sql: Sql,
  dogId: string,
  kind: K,
  { subject, before = "9999", limit = -1 }: Filter = {},
): Promise<Stored<K>[]> =>
  selectJson(
    sql,
    `SELECT json_group_array(json_set(fields, '$.id', id, '$.dogId', dog_id)) FROM (
       SELECT * FROM records
       WHERE dog_id = ? AND kind = ? ${subject ? "AND subject = ?" : ""} AND day < ?
       ORDER BY day DESC, fields ->> 'createdAt' DESC LIMIT ?)`,
    [dogId, kind, ...(subject ? [subject] : []), before, limit],
  );

/** The days with a tick, back from `today` to the first gap. It reads one index entry a day. */
export async function readRecentDoneDays(sql: Sql, dogId: string, today: Day): Promise<Set<Day>> {
  const ticked = (day: string): string =>
    `EXISTS (SELECT 1 FROM records WHERE dog_id = ?1 AND kind = 'completion' AND day = ${day})`;
  const query = `
    WITH RECURSIVE run(date) AS (
      SELECT ?2 UNION ALL
      SELECT date(date, '-1 day') FROM run WHERE ${ticked("date(run.date, '-1 day')")}
    ) SELECT json_group_array(date) FROM run WHERE date < ?2 OR ${ticked("?2")}`;
  return new Set(await selectJson<Day[]>(sql, query, [dogId, today]));
}
