import { editSettings, type Change, type UserSettings } from "@wagday/core";
import { create } from "zustand";
import type { Sql } from "@/lib/db/local-db";
import { recordChanges } from "@/lib/db/outbox";
import { clearRefusals } from "@/lib/db/snapshot";
import { showNote } from "@/lib/notes";
import { newId } from "@/lib/now";
import { services } from "@/lib/services";
import { cancelPhoto, queuePhoto, type WaitingPhoto } from "@/lib/sync/photos";
import { currentAccount, reloadRecords, useRecords } from "./records";
import { syncNow } from "./sync";

/** What follows a change waits this long, so that the change is on the screen first. */
export const AFTER_PAINT_MS = 100;

export const NOT_SAVED = {
  title: "That wasn’t saved.",
  text: "Your phone’s storage may be full. Free some space and try again.",
};

/** A sheet covers the note about a failed save, so it watches this count and says so itself. */
export const useFailedSaves = create<number>(() => 0);

/** Resolves to whether the phone's storage took the write. If not, the owner has been told. */
export async function tryToStore(write: () => Promise<unknown>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch {
    showNote({ ...NOT_SAVED, isTrouble: true });
    useFailedSaves.setState((count) => count + 1);
    return false;
  }
}

/** Copies a picked photo to where it lasts, and gives its name there. */
export async function keepPhoto(pickedUri: string): Promise<string> {
  const file = `${currentAccount().ownerKey}/${newId()}.jpg`;
  await services.photoFiles.keep(pickedUri, file);
  return file;
}

/** The one way that records change: into SQLite, then onto the screen, then off to the server. */
export const save = (
  changes: Change[],
  alsoWrite?: (sql: Sql) => Promise<void>,
): Promise<boolean> =>
  tryToStore(async () => {
    const account = currentAccount();
    await account.db.write(async (sql) => {
      await recordChanges(
        sql,
        changes.map((change) => ({ ...change, id: newId() })),
      );
      await alsoWrite?.(sql);
    });
    const dogId = changes[0]?.dogId;
    await reloadRecords(
      account,
      changes.every((change) => change.dogId === dogId) ? dogId : undefined,
    );
    setTimeout(syncNow, AFTER_PAINT_MS);
  });

/** A picked photo's address, null to take the photo away, or undefined to leave it. */
export type PhotoChoice = string | null | undefined;

export function saveWithPhoto(
  changes: Change[],
  record: Pick<WaitingPhoto, "dogId" | "kind" | "recordId">,
  photo: PhotoChoice,
): Promise<boolean> {
  if (photo === undefined) return save(changes);
  if (photo === null) {
    const removal: Change = { ...record, op: "edit", fields: { photoUri: null } };
    return save([...changes, removal], (sql) => cancelPhoto(sql, record));
  }
  return save(changes, async (sql) =>
    queuePhoto(sql, { ...record, file: await keepPhoto(photo), url: null }),
  );
}

export const saveSettings = (settings: Partial<UserSettings>): Promise<boolean> =>
  save([editSettings(useRecords.getState().user.id, settings)]);

export const dismissRefusals = (): Promise<boolean> => save([], clearRefusals);
