import { DAY_MS } from "@wagday/core";
import { and, eq, isNull, lt, ne, or } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Queries } from "../db/connection";
import { photos } from "../db/schema";
import type { RecordKey } from "../db/write-records";
import { cleanPhoto, type CleanPhoto } from "./images";
import type { Ports } from "./ports";
import { Problem, unavailable } from "./problem";
import { spendOn } from "./rate-limits";
import { ownsDog, type Caller } from "./sessions";
import { instantNow } from "./time";

export const UNCLAIMED_DAYS = 2;

const noSuchPhoto = (): Problem => new Problem(404, "That photo is not in your account.");
const folderDown = unavailable("Photo storage is unavailable just now. Try again in a minute.");

/** An address is only ever read for its id. Nothing fetches it. */
export function photoIdIn(url: string): string {
  const id = /\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(url)?.[1];
  if (!id) throw noSuchPhoto();
  return id;
}

export async function storePhoto(ports: Ports, caller: Caller, upload: Buffer): Promise<string> {
  const id = randomUUID();
  await spendOn(ports.db, "uploads", caller.user.id, async () => {
    const { jpeg, isDarkOrBlank } = await cleanPhoto(upload);
    // The row comes first: a crash then leaves a row to sweep, never a file that nothing lists.
    await ports.db
      .insert(photos)
      .values({ id, isDarkOrBlank, uploaderId: caller.user.id, uploadedAt: instantNow() });
    await ports.photoFolder.write(id, jpeg).catch(folderDown);
  });
  return `${ports.publicUrl}/media/${id}`;
}

export async function readPhoto(ports: Ports, caller: Caller, id: string): Promise<CleanPhoto> {
  const [photo] = await ports.db.select().from(photos).where(eq(photos.id, id));
  if (!photo || !(photo.uploaderId === caller.user.id || ownsDog(caller, photo.dogId))) {
    throw noSuchPhoto();
  }
  return {
    isDarkOrBlank: photo.isDarkOrBlank,
    jpeg: await ports.photoFolder.read(id).catch(folderDown),
  };
}

/** Makes `url` the record's one photo, or leaves it with none, and lets go of any other. */
export async function tiePhoto(
  tx: Queries,
  userId: string,
  { kind, dogId, id: recordId }: RecordKey,
  url: string | null,
): Promise<void> {
  const record = `${kind}/${recordId}`;
  const id = url === null ? null : photoIdIn(url);
  const ofRecord = and(eq(photos.dogId, dogId), eq(photos.record, record));
  await tx
    .update(photos)
    .set({ dogId: null })
    .where(and(ofRecord, id ? ne(photos.id, id) : undefined));
  if (!id) return;
  const { rowCount } = await tx
    .update(photos)
    .set({ dogId, record, uploaderId: null })
    .where(and(eq(photos.id, id), or(eq(photos.uploaderId, userId), ofRecord)));
  if (rowCount === 0) throw noSuchPhoto();
}

/** A file that can't be removed now keeps its row, and the next sweep tries again. */
export async function removeReleasedPhotos({ db, photoFolder }: Ports): Promise<void> {
  const released = and(isNull(photos.uploaderId), isNull(photos.dogId));
  for (const { id } of await db.select({ id: photos.id }).from(photos).where(released)) {
    const [removal] = await Promise.allSettled([photoFolder.remove(id)]);
    if (removal.status === "fulfilled") await db.delete(photos).where(eq(photos.id, id));
  }
}

export async function releaseUnclaimedPhotos(db: Queries): Promise<void> {
  await db
    .update(photos)
    .set({ uploaderId: null })
    .where(and(isNull(photos.dogId), lt(photos.uploadedAt, instantNow(-UNCLAIMED_DAYS * DAY_MS))));
}
