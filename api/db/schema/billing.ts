import type { Plan, StoreName } from "@wagday/core";
import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";

/** What a store last said about a purchase. The key is what ties a purchase to one account. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    store: text().$type<StoreName>().notNull(),
    /** Apple's original transaction id, or Google's purchase token. Renewals keep it. */
    id: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    environment: text().$type<"production" | "sandbox">().notNull(),
    plan: text().$type<Plan>().notNull(),
    state: text().$type<"active" | "on-hold" | "expired" | "refunded" | "replaced">().notNull(),
    expiresAt: instant().notNull(),
    /** When to ask the store again, if ever. */
    checkAt: instant(),
    /** Set while a request is asking the store. It is a time so that a crash can't leave it on. */
    askingUntil: instant(),
  },
  (table) => [primaryKey({ columns: [table.store, table.id] }), index().on(table.userId)],
);

export type Subscription = typeof subscriptions.$inferSelect;
