import { UNKNOWN_OWNER } from "@wagday/core";
import { transaction, type Database, type Queries } from "../../db/connection";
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

/** False when there was nothing to do: a create for an id that is taken, or a second delete. */
async function write(tx: Queries, { op, key, fields }: RecordChange, turn: Turn): Promise<boolean> {
  if (op === "delete") return deleteRecord(tx, key, turn.version);
  if (op === "create") {
    // A phone may say that it doesn't know who did something, but never that someone else did.
    const by = fields.by === UNKNOWN_OWNER ? UNKNOWN_OWNER : turn.ownerId;
    return insertRecord(tx, key, turn.version, { ...fields, by });
  }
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
): Promise<void> {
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
}

/** Applies one change once, or throws the `Problem` that refuses it and leaves no trace. */
export async function applyChange(db: Database, userId: string, envelope: Envelope): Promise<void> {
  const change = envelope.kind === "user" ? null : checkChange(envelope);
  await transaction(db, async (tx) => {
    const begun = await beginChange(tx, userId, envelope.id, change?.key.dogId ?? null);
    if (!begun) return;
    if (change) await applyToRecord(tx, userId, change, begun.turn ?? undefined);
    else await saveSettings(tx, userId, checkSettings(envelope));
  });
}
