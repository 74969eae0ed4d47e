import { selectJson, type Sql } from "../db/local-db";
import { dropDog, recordChanges, type QueuedChange } from "../db/outbox";
import { noteRefusal } from "../db/snapshot";
import { takeOutSpares, turnIntoSpares } from "./spare-photos";

const NAME_IF_MISSING = `
  SELECT coalesce((SELECT fields -> 'name' FROM records WHERE dog_id = ?1 AND kind = 'dog'), '"a dog"')
  FROM cursors WHERE dog_id = ?1 AND is_missing`;

/**
 * For a dog that a restore took from this owner, and that this phone can't put back. It leaves the
 * screen, but what was queued for it waits for a new invite. False when the dog isn't missing.
 */
export async function setAsideIfMissing(sql: Sql, dogId: string): Promise<boolean> {
  const name = await selectJson<string | null>(sql, NAME_IF_MISSING, [dogId]);
  if (!name) return false;
  const queued = "FROM outbox WHERE change ->> 'dogId' = ?1";
  await sql.runAsync(
    `INSERT INTO set_aside (dog_id, change) SELECT ?1, change ${queued} ORDER BY seq`,
    [dogId],
  );
  await sql.runAsync(`DELETE ${queued}`, [dogId]);
  await turnIntoSpares(sql, "dog_id = ?", [dogId]);
  await dropDog(sql, dogId);
  await noteRefusal(
    sql,
    dogId,
    `Wagday was restored from a backup, so you need a new invite to ${name}. This phone keeps your records until then, as long as you don’t sign out.`,
  );
  return true;
}

/** Queues what was set aside for any dog that is back. */
export async function sendSetAside(sql: Sql): Promise<void> {
  const dogIds = await selectJson<string[]>(
    sql,
    `SELECT json_group_array(dog_id) FROM cursors
     WHERE EXISTS (SELECT 1 FROM set_aside WHERE dog_id = cursors.dog_id)`,
  );
  for (const dogId of dogIds) {
    const waiting = "FROM set_aside WHERE dog_id = ?";
    const inOrder = `SELECT json_group_array(json(change) ORDER BY seq) ${waiting}`;
    await recordChanges(sql, await selectJson<QueuedChange[]>(sql, inOrder, [dogId]));
    await sql.runAsync(`DELETE ${waiting}`, [dogId]);
    await takeOutSpares(sql, dogId);
  }
}
