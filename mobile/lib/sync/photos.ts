import type { Kind } from "@wagday/core";
import { messageOf, statusOf } from "../api/http";
import type { LocalDb, Sql } from "../db/local-db";
import { recordChanges } from "../db/outbox";
import { noteRefusal } from "../db/snapshot";
import { forgetOldSpares, turnIntoSpares } from "./spare-photos";

/** A kept file that is to become a record's photo. */
export interface WaitingPhoto {
  file: string;
  dogId: string;
  kind: Kind;
  recordId: string;
  /** Set when it has been uploaded already, as a scan's photo has. */
  url: string | null;
}

export interface PhotoContext {
  db: LocalDb;
  upload(file: string): Promise<string>;
  removeFile(file: string): Promise<void>;
  newId(): string;
}

const NEVER_ACCEPTED = [413, 415, 422];

/** Stops waiting for the record's photo, if one was on its way. */
export async function cancelPhoto(
  sql: Sql,
  { dogId, kind, recordId }: Pick<WaitingPhoto, "dogId" | "kind" | "recordId">,
): Promise<void> {
  await sql.runAsync("DELETE FROM photos WHERE dog_id = ? AND kind = ? AND record_id = ?", [
    dogId,
    kind,
    recordId,
  ]);
}

export async function queuePhoto(sql: Sql, photo: WaitingPhoto): Promise<void> {
  const { file, dogId, kind, recordId, url } = photo;
  await cancelPhoto(sql, photo);
  await sql.runAsync("INSERT INTO photos VALUES (?, ?, ?, ?, ?, NULL)", [
    file,
    dogId,
    kind,
    recordId,
    url,
  ]);
}

/** True when the refused change was a photo's reference, which is then sent again from its file. */
export async function uploadAgain(sql: Sql, changeId: string): Promise<boolean> {
  const reset = "UPDATE photos SET url = NULL, change_id = NULL WHERE change_id = ?";
  return (await sql.runAsync(reset, [changeId])).changes > 0;
}

/** Call it before dropping a dog that is gone. A queued reference gets a refusal of its own. */
export async function reportUnsentPhotos(sql: Sql, dogId: string): Promise<void> {
  const unsent = "SELECT file FROM photos WHERE dog_id = ? AND change_id IS NULL";
  for (const { file } of await sql.getAllAsync<{ file: string }>(unsent, [dogId])) {
    await noteRefusal(sql, file, "A photo’s dog is no longer in your account.");
  }
}

/** A photo is settled once its reference has left the outbox, or its record is gone. */
export async function forgetSettledPhotos(sql: Sql): Promise<void> {
  await turnIntoSpares(sql, "change_id IS NOT NULL AND change_id NOT IN (SELECT id FROM outbox)");
  // A dog's own record may be on a page that is still to come. Its photo goes when the dog does.
  await sql.execAsync(`
    DELETE FROM photos WHERE kind <> 'dog' AND NOT EXISTS (
      SELECT 1 FROM records
      WHERE (dog_id, kind, id) = (photos.dog_id, photos.kind, photos.record_id) AND fields IS NOT NULL
    )`);
  await forgetOldSpares(sql);
}

async function sendPhoto({ db, upload, newId }: PhotoContext, photo: WaitingPhoto): Promise<void> {
  const { file, url, ...record } = photo;
  try {
    const fields = { photoUri: url ?? (await upload(file)) };
    await db.write(async (sql) => {
      const id = newId();
      const refer = "UPDATE photos SET url = ?, change_id = ? WHERE file = ?";
      const waiting = await sql.runAsync(refer, [fields.photoUri, id, file]);
      // It may have been replaced while it was on its way.
      if (waiting.changes > 0) await recordChanges(sql, [{ id, op: "edit", ...record, fields }]);
    });
  } catch (error) {
    if (!NEVER_ACCEPTED.includes(statusOf(error) ?? 0)) throw error;
    await db.write(async (sql) => {
      await sql.runAsync("DELETE FROM photos WHERE file = ?", [file]);
      await noteRefusal(sql, file, messageOf(error));
    });
  }
}

/** Uploads one waiting photo and queues its reference. False when none was waiting. */
export async function sendNextPhoto(context: PhotoContext): Promise<boolean> {
  // At random, so that one photo that keeps failing can't hold up the others.
  const next = `SELECT file, dog_id AS dogId, kind, record_id AS recordId, url
    FROM photos WHERE change_id IS NULL ORDER BY random() LIMIT 1`;
  const [photo] = await context.db.read((sql) => sql.getAllAsync<WaitingPhoto>(next, []));
  if (photo) await sendPhoto(context, photo);
  return !!photo;
}

export async function removeSpentFiles({ db, removeFile }: PhotoContext): Promise<void> {
  const unneeded = `SELECT file FROM spent_files
    EXCEPT SELECT file FROM spare_photos EXCEPT SELECT file FROM photos`;
  const spent = await db.read((sql) => sql.getAllAsync<{ file: string }>(unneeded, []));
  for (const { file } of spent) {
    await removeFile(file);
    await db.write((sql) => sql.runAsync("DELETE FROM spent_files WHERE file = ?", [file]));
  }
}
