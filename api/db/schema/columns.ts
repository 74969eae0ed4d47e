import { customType } from "drizzle-orm/pg-core";

/** A `timestamptz` that reads and writes ISO 8601 in UTC, as instants are everywhere else. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamptz",
  fromDriver: (value) => new Date(value).toISOString(),
});
