import type { Change } from "@wagday/core";
import { transaction, type Database } from "../../../api/db/connection";
import { RECORD_TABLES } from "../../../api/db/record-tables";
import { dogs } from "../../../api/db/schema";
import { addOwner, ownersOf } from "../../../api/services/owners";

const ROWS_PER_INSERT = 1000;

/** Stores a new dog's creates in bulk. Through /sync, years of them would take minutes. */
export const storeDog = (db: Database, userId: string, creates: Change[]): Promise<void> =>
  transaction(db, async (tx) => {
    const dogId = creates[0]!.dogId!;
    await tx.insert(dogs).values({ id: dogId, counter: creates.length + 1 });
    await addOwner(tx, dogId, userId, 1);
    const by = (await ownersOf(tx, dogId))[0]!.id;
    for (const [kind, table] of Object.entries(RECORD_TABLES)) {
      const rows = creates.flatMap((change, index) =>
        change.kind === kind
          ? { ...change.fields, dogId, id: change.recordId, version: index + 2, by }
          : [],
      );
      while (rows.length > 0) await tx.insert(table).values(rows.splice(0, ROWS_PER_INSERT));
    }
  });
