import { create } from "zustand";
import { statusOf } from "@/lib/api/http";
import { postSync, uploadPhoto } from "@/lib/api/records";
import { newId } from "@/lib/now";
import { services } from "@/lib/services";
import { exchange } from "@/lib/sync/exchange";
import { removeSpentFiles, sendNextPhoto, type PhotoContext } from "@/lib/sync/photos";
import { createWorker, type Worker } from "@/lib/sync/worker";
import { useClock } from "./clock";
import { expectEntitlement } from "./entitlement";
import { usePreferences } from "./preferences";
import { isCurrent, reloadRecords, useRecords, type Account } from "./records";

interface SyncState {
  hasTried: boolean;
  /** The last try didn't get through. */
  isOffline: boolean;
}

/** Set each time that a sync ends, well or not. */
export const useSync = create<SyncState>(() => ({ hasTried: false, isOffline: false }));

function noteSynced(): void {
  const lastSyncedAt = useClock.getState().instant;
  if (usePreferences.getState().lastSyncedAt !== lastSyncedAt)
    usePreferences.setState({ lastSyncedAt });
  useSync.setState({ hasTried: true, isOffline: false });
}

let workers: { records: Worker; photos: Worker } | null = null;

/** `onRejected` hears a 401 for a token that no longer works, or a 410 for a deleted account. */
export function startSyncing(account: Account, onRejected: (status: 401 | 410) => void): void {
  const { db, connection } = account;
  const photoContext: PhotoContext = {
    db,
    newId,
    upload: async (file) => uploadPhoto(connection, await services.photoFiles.asFormPart(file)),
    removeFile: (file) => services.photoFiles.remove(file),
  };

  const records = createWorker(
    async () => {
      const hearEntitlement = expectEntitlement();
      const { reply, changed, again } = await exchange({
        db,
        newId,
        post: (request) => postSync(connection, request),
      });
      if (!isCurrent(account)) return false;
      hearEntitlement(reply.entitlement);
      // Years of a dog come in many pages, and the screen needs only the last of them.
      const arriving = reply.dogs.filter(({ more }) => more).length;
      const isMidway =
        arriving > 0 &&
        arriving === useRecords.getState().arrivingDogIds.length &&
        reply.refused.length === 0;
      if (changed && !isMidway) {
        await reloadRecords(account);
        await removeSpentFiles(photoContext);
        // A photo whose reference was refused is uploaded again.
        if (reply.refused.length > 0) void workers?.photos.run();
      }
      if (!again) noteSynced();
      return again;
    },
    (error) => {
      const status = statusOf(error);
      if (status === 401 || status === 410) onRejected(status);
      else useSync.setState({ hasTried: true, isOffline: true });
    },
  );

  // Photos have a worker of their own, so that a slow upload never holds up a tick.
  const photos = createWorker(async () => {
    const sent = await sendNextPhoto(photoContext);
    if (sent) await Promise.all([reloadRecords(account), records.run()]);
    return sent;
  });
  workers = { records, photos };
}

export function stopSyncing(): void {
  workers?.records.stop();
  workers?.photos.stop();
  workers = null;
  useSync.setState(useSync.getInitialState());
}

/** Resolves to whether the phone's records and the server's now agree. It never rejects. */
export async function syncNow(): Promise<boolean> {
  void workers?.photos.run();
  return workers?.records.run() ?? false;
}

/** As `syncNow`, but waits for photos too. */
export async function sendEverything(): Promise<void> {
  await Promise.all([workers?.photos.run(), workers?.records.run()]);
}
