import { getTableName, isTable } from "drizzle-orm";
import { readdirSync } from "node:fs";
import * as schema from "../../api/db/schema";

const EVERY_ROW = Object.values(schema)
  .filter(isTable)
  .map(getTableName)
  .map((name) => `select '${name} ' || t::text as line from "${name}" t`)
  .join(" union all ");

/** Every row of every table, and every file, that names any of `marks`. */
export async function storedAbout({ ports, mediaDir }, marks) {
  const { rows } = await ports.db.$client.query({
    name: "stored_about",
    text: `select line from (${EVERY_ROW}) lines where line like any($1) order by line`,
    values: [marks.map((mark) => `%${mark}%`)],
  });
  const files = readdirSync(mediaDir).filter((name) => marks.some((mark) => name.includes(mark)));
  return [...rows.map(({ line }) => line), ...files];
}
