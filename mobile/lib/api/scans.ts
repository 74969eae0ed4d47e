import { UNREADABLE_PHOTO, type Scan, type ScanResult } from "@wagday/core";
import { scanResult } from "@wagday/core/schemas";
import { send, ServerError, type Connection } from "./http";

export type ScanSubject = Pick<Scan, "dogId" | "area">;

export async function analyzeScan(
  to: Connection,
  data: ScanSubject & { mediaUrl: string },
  signal: AbortSignal,
): Promise<ScanResult> {
  const answer = scanResult.safeParse(
    await send(to, { method: "POST", url: "/scans/analyze", data, signal, timeout: 0 }),
  );
  if (!answer.success) throw new ServerError(502, UNREADABLE_PHOTO, "unreadable");
  return answer.data;
}

export const reportScan = (
  to: Connection,
  data: ScanSubject & { result: ScanResult; reason: string },
): Promise<void> => send(to, { method: "POST", url: "/scans/report", data });
