import {
  firstDayOf,
  monthOf,
  shiftMonth,
  storeRecap,
  summariseMonth,
  type Day,
  type Kind,
  type Month,
  type Recap,
} from "@wagday/core";
import { readMonth } from "./db/dog-files";
import { readHistory } from "./db/history";
import type { LocalDb, Sql } from "./db/local-db";
import { recordChanges } from "./db/outbox";

const KINDS: Kind[] = ["completion", "skip", "measurement", "careLog", "scan", "recap"];

interface Circumstances {
  today: Day;
  isSynced: boolean;
  newId(): string;
}

/** Each whole dog's first day in doubt. Filled-in ticks can lie before the day it was added. */
const IN_DOUBT = `
  SELECT dog_id AS dogId, max(recaps_until, min(
    dog.fields ->> 'addedOn',
    coalesce((SELECT min(day) FROM records WHERE dog_id = dog.dog_id AND kind IN ('completion', 'recap')), ?1)
  )) AS day
  FROM cursors CROSS JOIN records AS dog USING (dog_id)
  WHERE dog.kind = 'dog' AND NOT more AND recaps_until < ?1`;

async function settleMonth(
  sql: Sql,
  dogId: string,
  month: Month,
  { today, isSynced, newId }: Circumstances,
): Promise<boolean> {
  const [doubt] = await sql.getAllAsync<{ day: Day }>(`${IN_DOUBT} AND dog_id = ?2`, [
    firstDayOf(monthOf(today)),
    dogId,
  ]);
  const [file] = await readMonth(sql, [dogId], month, KINDS);
  if (!doubt || !file) return false;
  const changes = storeRecap(file, month, today, isSynced);
  await recordChanges(
    sql,
    changes.map((change) => ({ ...change, id: newId() })),
  );
  // A sync in the meantime may have put an earlier month in doubt again.
  if (isSynced && monthOf(doubt.day) === month) {
    await sql.runAsync("UPDATE cursors SET recaps_until = ? WHERE dog_id = ?", [
      firstDayOf(shiftMonth(month, 1)),
      dogId,
    ]);
  }
  return changes.length > 0;
}

/** Makes the missing recaps and corrects those in doubt. Resolves to whether it wrote any. */
export async function updateRecaps(db: LocalDb, circumstances: Circumstances): Promise<boolean> {
  const thisMonth = monthOf(circumstances.today);
  const doubts = await db.read((sql) =>
    sql.getAllAsync<{ dogId: string; day: Day }>(IN_DOUBT, [firstDayOf(thisMonth)]),
  );
  let wrote = false;
  for (const { dogId, day } of doubts) {
    // A transaction for each month, so that a tick never waits behind years of them.
    for (let month = monthOf(day); month < thisMonth; month = shiftMonth(month, 1)) {
      if (await db.write((sql) => settleMonth(sql, dogId, month, circumstances))) wrote = true;
    }
  }
  return wrote;
}

export interface Recaps {
  dogId: string;
  running: Recap;
  past: Recap[];
}

export async function readRecaps(
  sql: Sql,
  dogId: string,
  today: Day,
  limit: number,
): Promise<Recaps | undefined> {
  const month = monthOf(today);
  const [file] = await readMonth(sql, [dogId], month, KINDS);
  const past = await readHistory(sql, dogId, "recap", { before: firstDayOf(month), limit });
  return file && { dogId, running: summariseMonth(file, month, today), past };
}
