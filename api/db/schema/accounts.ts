import type { WeightUnit } from "@wagday/core";
import { bigint, boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
  trialEndsAt: instant().notNull(),
  name: text(),
  tourSeen: boolean().notNull().default(false),
  units: text().$type<WeightUnit>().notNull().default("kg"),
  quietHoursStart: text().notNull().default("22:00"),
  quietHoursEnd: text().notNull().default("07:00"),
  morningNudge: text(),
  middayNudge: text(),
  eveningNudge: text(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    // The bare hash outlives a deleted account, so that its phones can be told to clear themselves.
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
  },
  (table) => [index().on(table.userId)],
);

/** A mailed link and its code. */
export const emailProofs = pgTable(
  "email_proofs",
  {
    tokenHash: text().primaryKey(),
    codeHash: text().notNull(),
    email: text().notNull(),
    purpose: text().$type<"sign-in" | "delete-account">().notNull(),
    codeTries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
