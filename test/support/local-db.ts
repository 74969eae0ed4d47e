import { addDog } from "@wagday/core";
import { randomUUID } from "node:crypto";
import { openLocalDb } from "@/lib/db/local-db";
import { recordChanges } from "@/lib/db/outbox";
import { readSnapshot } from "@/lib/db/snapshot";
import { actOn } from "./dogs";
import { openSqlite } from "./sqlite";

/** The app's own database code, on real SQLite, holding one dog. */
export async function phoneWith(dog) {
  const db = await openLocalDb(openSqlite());
  const save = (...changes) =>
    db.write((sql) =>
      recordChanges(
        sql,
        changes.flat().map((change) => ({ ...change, id: randomUUID() })),
      ),
    );
  await save(addDog(dog, actOn(dog.addedOn)));
  return {
    db,
    save,
    fileOn: async (today) => (await db.read((sql) => readSnapshot(sql, today))).files[0],
  };
}
