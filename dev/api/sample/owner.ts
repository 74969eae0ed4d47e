import { daysFrom, momentAt, plusDays } from "@wagday/core";
import { eq } from "drizzle-orm";
import { users } from "../../../api/db/schema";
import { saveSettings } from "../../../api/services/owners";
import type { Ports } from "../../../api/services/ports";
import { startSession } from "../../../api/services/sign-in";
import { careHistory } from "./care";
import { sampleDog } from "./dogs";
import { healthHistory } from "./health";
import { routineHistory } from "./history";
import { addPartner } from "./household";
import { scanHistory, storeScanPhotos } from "./scans";
import { storeDog } from "./store";

export const SAMPLE_EMAIL = "alex@example.com";

export interface SampleSize {
  dogs: number;
  days: number;
  /** For each dog. */
  scans?: number;
  isShared?: boolean;
}

export const USUAL_SAMPLE: SampleSize = { dogs: 2, days: 92, isShared: true };

/** Makes Alex, with dogs and their history, unless the address has an account already. */
export async function ensureSampleOwner(
  ports: Ports,
  email: string,
  size = USUAL_SAMPLE,
): Promise<void> {
  const { db } = ports;
  if (await db.$count(users, eq(users.email, email))) return;
  const { user } = await startSession(db, email);
  await saveSettings(db, user.id, { name: "Alex", tourSeen: true });

  const today = momentAt(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone).day;
  const addedOn = plusDays(today, -size.days);
  const days = daysFrom(addedOn, plusDays(today, -1));
  for (let index = 0; index < size.dogs; index += 1) {
    const dog = sampleDog(index, addedOn, today);
    const scans = scanHistory(ports, dog, days, size.scans ?? Math.ceil(size.days / 28));
    await storeDog(db, user.id, [
      ...routineHistory(dog, days, today),
      ...careHistory(dog, today),
      ...healthHistory(dog, days, today),
      ...scans,
    ]);
    await storeScanPhotos(ports, scans);
    if (size.isShared) await addPartner(db, user, dog.id);
  }
}
