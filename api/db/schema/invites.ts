import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { instant } from "./columns";

export const invites = pgTable(
  "invites",
  {
    id: uuid().primaryKey().defaultRandom(),
    codeHash: text().notNull().unique(),
    inviterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** It opens only those of these that the inviter still has when it is used. */
    dogIds: uuid().array().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.inviterId)],
);
