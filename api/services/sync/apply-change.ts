import { UNKNOWN_OWNER } from "@wagday/core";
import { transaction, type Database, type Queries } from "../../db/connection";
import { type VersionedRecord } from "../../db/read-records";
import { RECORD_TABLES } from "../../db/record-tables";
import {
  beginChange,
  deleteRecord,
  insertRecord,
  returnTurn,
  takeTurn,
  updateRecord,
  type Turn,
} from "../../db/write-records";
import { eraseDog, openDog, ownersOf, saveSettings } from "../owners";
import { tiePhoto } from "../photos";
import { noSuchDog, Problem } from "../problem";
import { checkChange, checkSettings, type Envelope, type RecordChange } from "./check-change";
import { checkEditedRecord } from "./check-sense";
import { checkQuota } from "./quotas";

/** A phone may say that it doesn't know who did something, but never that someone else did. */
const credited = (fields: RecordChange["fields"], turn: Turn): RecordChange["fields"] =>
  "by" in fields && fields.by !== UNKNOWN_OWNER ? { ...fields, by: turn.ownerId } : fields;

/** False when there was nothing to do: a create for an id that is taken, or a second delete. */
async function write(tx: Queries, { op, key, fields }: RecordChange, turn: Turn): Promise<boolean> {
  if (op === "delete") return deleteRecord(tx, key, turn.version);
  if (op === "create") return insertRecord(tx, key, turn.version, credited(fields, turn));
  if (await updateRecord(tx, key, turn.version, { ...fields, by: undefined })) return true;
  throw new Problem(404, "It had already been deleted.");
}

async function deleteDog(tx: Queries, dogId: string, turn: Turn): Promise<void> {
  const [keeper] = await ownersOf(tx, dogId);
  if (keeper?.id !== turn.ownerId) {
    throw new Problem(403, "Only the person who added this dog can delete it.");
  }
  await eraseDog(tx, dogId);
}

async function applyToRecord(
  tx: Queries,
  userId: string,
  change: RecordChange,
  turn?: Turn,
): Promise<VersionedRecord | void> {
  const { op, key } = change;
  if (!turn && key.kind === "dog" && op === "create") {
    await openDog(tx, key.dogId, userId);
    turn = await takeTurn(tx, key.dogId, userId);
  }
  if (!turn) throw noSuchDog();
  if (key.kind === "dog" && op === "delete") return deleteDog(tx, key.dogId, turn);

  if (!(await write(tx, change, turn))) return returnTurn(tx, key.dogId, turn);
  await checkEditedRecord(tx, change);
  await checkQuota(tx, change);
  const photoUri = op === "delete" ? null : (change.fields.photoUri as string | null | undefined);
  if ("photoUri" in RECORD_TABLES[key.kind] && photoUri !== undefined) {
    await tiePhoto(tx, userId, key, photoUri);
  }
  if (op !== "create") return;
  const fields = credited(change.fields, turn);
  return { kind: key.kind, id: key.id, version: turn.version, deleted: false, fields };
}

/** Applies one change once and gives any record that it created, or throws the `Problem` that refuses it. */
export async function applyChange(
  db: Database,
  userId: string,
  envelope: Envelope,
): Promise<VersionedRecord | void> {
  const change = envelope.kind === "user" ? null : checkChange(envelope);
  return transaction(db, async (tx) => {
    const begun = await beginChange(tx, userId, envelope.id, change?.key.dogId ?? null);
    if (!begun) return;
    if (change) return applyToRecord(tx, userId, change, begun.turn ?? undefined);
    await saveSettings(tx, userId, checkSettings(envelope));
  });
}
