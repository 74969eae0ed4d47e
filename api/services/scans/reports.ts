import type { ScanArea, ScanResult } from "@wagday/core";
import type { Database } from "../../db/connection";
import { scanReports } from "../../db/schema";
import { noSuchDog } from "../problem";
import { spend } from "../rate-limits";
import { ownsDog, type Caller } from "../sessions";
import { instantNow } from "../time";

export interface ScanReport {
  dogId: string;
  area: ScanArea;
  result: ScanResult;
  reason: string;
}

export async function storeReport(db: Database, caller: Caller, report: ScanReport): Promise<void> {
  if (!ownsDog(caller, report.dogId)) throw noSuchDog();
  const userId = caller.user.id;
  await spend(db, "scanReports", userId);
  await db.insert(scanReports).values({ ...report, userId, createdAt: instantNow() });
}
