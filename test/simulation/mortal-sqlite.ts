import { openSqlite } from "../support/sqlite";

export class Killed extends Error {}

/** One launch's connection to `database`. Once `statementsLeft` runs out, it runs nothing more. */
export function mortalSqlite(database, statementsLeft = Infinity) {
  // As SQLite does when it opens the file of a process that died.
  if (database.inTransaction) database.exec("ROLLBACK");
  const sql = openSqlite(database);
  const mortal = { statementsLeft };
  for (const method of ["execAsync", "runAsync", "getAllAsync"]) {
    mortal[method] = async (...args) => {
      if (mortal.statementsLeft-- <= 0) throw new Killed();
      return sql[method](...args);
    };
  }
  return mortal;
}
