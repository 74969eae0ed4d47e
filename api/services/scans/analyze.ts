import { composeResult, isLocked, TOO_UNCLEAR, type ScanArea, type ScanResult } from "@wagday/core";
import type { CleanPhoto } from "../images";
import { photoIdIn, readPhoto } from "../photos";
import type { Analyzer, Ports } from "../ports";
import { noSuchDog, Problem } from "../problem";
import { spendOn } from "../rate-limits";
import { ownsDog, type Caller } from "../sessions";
import { checkSighting } from "./sighting";

export interface ScanRequest {
  dogId: string;
  area: ScanArea;
  mediaUrl: string;
}

/** From a clean JPEG to what the owner reads. */
export async function examinePhoto(
  analyzer: Analyzer,
  area: ScanArea,
  { jpeg, isDarkOrBlank }: CleanPhoto,
  cancelled?: AbortSignal,
): Promise<ScanResult> {
  const sighting = isDarkOrBlank
    ? { areaVisible: true, findings: [TOO_UNCLEAR.key] }
    : checkSighting(area, await analyzer.look(area, jpeg, cancelled));
  return { ...composeResult(area, sighting), notice: analyzer.notice ?? null };
}

export async function analyzeScan(
  ports: Ports,
  caller: Caller,
  { dogId, area, mediaUrl }: ScanRequest,
  cancelled: AbortSignal,
): Promise<ScanResult> {
  if (isLocked(caller.entitlement, Date.now())) {
    throw new Problem(402, "Scans need a Wagday plan. If you’re worried, phone your vet.", {
      code: "locked",
    });
  }
  if (!ownsDog(caller, dogId)) throw noSuchDog();
  const photo = await readPhoto(ports, caller, photoIdIn(mediaUrl));
  const { analyzer } = ports;
  if (!analyzer) {
    throw new Problem(
      503,
      "Scans are unavailable at the moment. If you’re worried, phone your vet.",
      {
        code: "scans-unavailable",
      },
    );
  }
  return spendOn(ports.db, "scans", caller.user.id, () =>
    examinePhoto(analyzer, area, photo, cancelled).catch((error: unknown) => {
      // Hanging up is no outage: it is neither logged as one nor refunded.
      throw cancelled.aborted ? new Problem(408, "The scan was cancelled.") : error;
    }),
  );
}
