import { sql } from "drizzle-orm";
import type { Ports } from "../services/ports";
import type { Api } from "./api";

export function statusRoutes(api: Api, { db }: Ports): void {
  api.get("/health", { schema: { summary: "200 while the database answers" } }, async () => {
    await db.execute(sql`select 1`);
    return { status: "ok" };
  });

  api.get("/openapi.json", { schema: { summary: "This document" } }, () => api.swagger());
}
