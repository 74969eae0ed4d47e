import { UNKNOWN_OWNER } from "@wagday/core";
import { transaction, type Database, type Queries } from "../../db/connection";
import { RECORD_TABLES } from "../../db/record-tables";
import {
  deleteRecord,
  insertRecord,
  markApplied,
  returnTurn,
  takeTurn,
  updateRecord,
  wasDeleted,
  type Turn,
} from "../../db/write-records";
import { eraseDog, openDog, ownersOf, saveSettings } from "../owners";
import { tiePhoto } from "../photos";
import { noSuchDog, Problem } from "../problem";
import { checkChange, checkSettings, type Envelope, type RecordChange } from "./check-change";
import { checkQuota } from "./quotas";

/** False when there was nothing to do: a create for an id that is taken, or a second delete. */
async function write(tx: Queries, { op, key, fields }: RecordChange, turn: Turn): Promise<boolean> {
  if (op === "delete") return deleteRecord(tx, key, turn.version);
  if (op === "create") {
    // A phone may say that it doesn't know who did something, but never that someone else did.
    const by = fields.by === UNKNOWN_OWNER ? UNKNOWN_OWNER : turn.ownerId;
    return !(await wasDeleted(tx, key)) && insertRecord(tx, key, turn.version, { ...fields, by });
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

async function applyToRecord(tx: Queries, userId: string, change: RecordChange): Promise<void> {
  const { op, key } = change;
  if (key.kind === "dog" && op === "create") await openDog(tx, key.dogId, userId);
  const turn = await takeTurn(tx, key.dogId, userId);
  if (!turn) throw noSuchDog();
  if (key.kind === "dog" && op === "delete") return deleteDog(tx, key.dogId, turn);

  if (!(await write(tx, change, turn))) return returnTurn(tx, key.dogId, turn);
  await checkQuota(tx, change);
  const photoUri = op === "delete" ? null : (change.fields.photoUri as string | null | undefined);
  if ("photoUri" in RECORD_TABLES[key.kind] && photoUri !== undefined) {
    await tiePhoto(tx, userId, key, photoUri);
  }
}

/** Applies one change once, or throws the `Problem` that refuses it and leaves no trace. */
export const applyChange = (db: Database, userId: string, change: Envelope): Promise<void> =>
  transaction(db, async (tx) => {
    if (!(await markApplied(tx, userId, change.id))) return;
    if (change.kind === "user") await saveSettings(tx, userId, checkSettings(change));
    else await applyToRecord(tx, userId, checkChange(change));
  });
