import { lt } from "drizzle-orm";
import { emailProofs, invites, rateLimits } from "../db/schema";
import { releaseUnclaimedPhotos, removeReleasedPhotos } from "./photos";
import type { Ports } from "./ports";
import { instantNow } from "./time";

/** Clears what has run out. Any number of processes may do it at once. */
export async function sweep(ports: Ports): Promise<void> {
  const { db } = ports;
  await db.delete(emailProofs).where(lt(emailProofs.expiresAt, instantNow()));
  await db.delete(invites).where(lt(invites.expiresAt, instantNow()));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await releaseUnclaimedPhotos(db);
  await removeReleasedPhotos(ports);
}
