import { LIMITS, TASK_TEMPLATES, type Kind } from "@wagday/core";
import { and, eq, isNull } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Queries } from "../../db/connection";
import type { RecordTable } from "../../db/record-tables";
import { careItems, routineTasks } from "../../db/schema";
import { Problem } from "../problem";
import type { RecordChange } from "./check-change";

interface Quota {
  table: RecordTable & { endedOn: PgColumn };
  most: number;
  noun: string;
}

const QUOTAS: Partial<Record<Kind, Quota>> = {
  routineTask: { table: routineTasks, most: LIMITS.tasksPerDog, noun: "tasks" },
  careItem: { table: careItems, most: LIMITS.careItemsPerDog, noun: "care items" },
};

/** Run after a write. Ended records don't count, and the routine's own tasks always get in. */
export async function checkQuota(tx: Queries, change: RecordChange): Promise<void> {
  const { key, fields } = change;
  const quota = QUOTAS[key.kind];
  if (!quota || fields.endedOn !== null) return;
  if (key.kind === "routineTask" && TASK_TEMPLATES.some((each) => each.key === key.id)) return;
  const { table, most, noun } = quota;
  if ((await tx.$count(table, and(eq(table.dogId, key.dogId), isNull(table.endedOn)))) > most) {
    throw new Problem(409, `A dog can have up to ${most} ${noun}.`);
  }
}
