import { emptyFile } from "@wagday/core";
import { eq } from "drizzle-orm";
import { RECORD_TABLES } from "../../api/db/record-tables";
import { deletedRecords, owners, users } from "../../api/db/schema";

/** Records by dog, then by `kind/id`. A deleted one is null. */
function byDog(rows) {
  const dogs = {};
  for (const [dogId, kind, id, fields] of rows) (dogs[dogId] ??= {})[`${kind}/${id}`] = fields;
  return dogs;
}

/** From the tables themselves, so that a fault in /sync can't hide behind itself. */
export async function serverRecords({ ports: { db } }) {
  const markers = await db.select().from(deletedRecords);
  const rows = markers.map(({ dogId, kind, id }) => [dogId, kind, id, null]);
  for (const [kind, table] of Object.entries(RECORD_TABLES)) {
    for (const { dogId, id, version, ...fields } of await db.select().from(table))
      rows.push([dogId, kind, id, fields]);
  }
  return byDog(rows);
}

export const phoneRecords = (phone) =>
  byDog(
    phone
      .rows("SELECT * FROM records WHERE kind <> 'user'")
      .map(({ dog_id, kind, id, fields }) => [dog_id, kind, id, JSON.parse(fields)]),
  );

export const outboxOf = (phone) =>
  phone.rows("SELECT change FROM outbox ORDER BY seq").map(({ change }) => JSON.parse(change));

/** Emails by `owner` id. */
export async function readPlaces({ ports: { db } }) {
  const rows = await db.select().from(owners).innerJoin(users, eq(users.id, owners.userId));
  return Object.fromEntries(rows.map((row) => [row.owners.id, row.users.email]));
}

export function asFiles(dogs) {
  return Object.entries(dogs).map(([dogId, records]) => {
    const file = emptyFile({ ...records[`dog/${dogId}`], id: dogId, dogId });
    for (const [key, fields] of Object.entries(records)) {
      const [kind, id] = key.split("/");
      if (fields && kind !== "dog") file[kind].push({ ...fields, id, dogId });
    }
    return file;
  });
}

export const dogsOf = (dogs, userId) =>
  Object.fromEntries(
    Object.entries(dogs).filter(([, records]) =>
      Object.values(records).some((fields) => fields?.userId === userId),
    ),
  );
