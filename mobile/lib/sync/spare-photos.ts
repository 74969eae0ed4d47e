import { selectJson, type Sql, type SqlValue } from "../db/local-db";
import type { QueuedChange } from "../db/outbox";

export const MOST_SPARES = 100;

const NOT_OVERTAKEN = `FROM spare_photos
  WHERE (dog_id, kind, record_id) NOT IN (SELECT dog_id, kind, record_id FROM photos)`;

/** The photos that meet `condition` stop waiting to be sent, and their files stay. */
export async function turnIntoSpares(
  sql: Sql,
  condition: string,
  params: SqlValue[] = [],
): Promise<void> {
  const chosen = `FROM photos WHERE ${condition}`;
  await sql.runAsync(`INSERT INTO spare_photos SELECT * ${chosen}`, params);
  await sql.runAsync(`DELETE ${chosen}`, params);
}

/** Lets go of the oldest, and of any that its record no longer shows. A set-aside dog keeps all. */
export const forgetOldSpares = (sql: Sql): Promise<void> =>
  sql.execAsync(`
    DELETE FROM spare_photos WHERE dog_id NOT IN (SELECT dog_id FROM set_aside) AND file NOT IN (
      SELECT file FROM spare_photos AS spare CROSS JOIN records USING (dog_id, kind)
      WHERE id = record_id AND fields ->> 'photoUri' = url
      ORDER BY spare.rowid DESC LIMIT ${MOST_SPARES}
    )`);

/** The dog's spares are waiting photos again, except where a newer one waits already. */
export async function takeOutSpares(sql: Sql, dogId: string): Promise<void> {
  await sql.runAsync(`INSERT INTO photos SELECT * ${NOT_OVERTAKEN} AND dog_id = ?`, [dogId]);
  await sql.runAsync("DELETE FROM spare_photos WHERE dog_id = ?", [dogId]);
}

/** Each has the id that it first had, so one that a backup holds can't cover a later photo. */
export async function referencesToSpares(sql: Sql): Promise<QueuedChange[]> {
  await forgetOldSpares(sql);
  return selectJson(
    sql,
    `SELECT json_group_array(json_object(
       'id', change_id, 'op', 'edit', 'kind', kind, 'dogId', dog_id, 'recordId', record_id,
       'fields', json_object('photoUri', url)
     )) ${NOT_OVERTAKEN} AND dog_id IN (SELECT dog_id FROM cursors)`,
  );
}
