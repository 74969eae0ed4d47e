import {
  composeResult,
  create,
  plusDays,
  type Change,
  type Day,
  type Dog,
  type ScanArea,
} from "@wagday/core";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { photos } from "../../../api/db/schema";
import type { Ports } from "../../../api/services/ports";
import { actOn } from "./history";

const MOST_PHOTOS = 40;
const AREAS: ScanArea[] = ["paws", "ears", "ears", "teeth"];

export const scanHistory = (ports: Ports, dog: Dog, days: Day[], count: number): Change[] =>
  Array.from({ length: count }, (_, index) => {
    const [id, area] = [randomUUID(), AREAS[index % AREAS.length]!];
    const date = plusDays(days.at(-1) ?? dog.addedOn, -Math.floor((index * days.length) / count));
    const result = {
      ...composeResult(area, { areaVisible: true, findings: [] }),
      notice: "This is a sample result.",
    };
    const photoUri = index < MOST_PHOTOS ? `${ports.publicUrl}/media/${id}` : null;
    return create("scan", dog.id, id, {
      area,
      date,
      result,
      photoUri,
      status: "done",
      createdAt: actOn(date).instant,
    });
  });

/** Gives each stored scan the one sample picture. A scan and its photo share an id. */
export async function storeScanPhotos({ db, photoFolder }: Ports, scans: Change[]): Promise<void> {
  const picture = await readFile(join(import.meta.dirname, "picture.jpg"));
  for (const { recordId: id, dogId } of scans.slice(0, MOST_PHOTOS)) {
    await photoFolder.write(id, picture);
    await db
      .insert(photos)
      .values({ id, dogId, record: `scan/${id}`, uploadedAt: new Date().toISOString() });
  }
}
