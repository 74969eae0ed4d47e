import sqlite from "node-sqlite3-wasm";

/** Real SQLite behind the part of expo-sqlite's interface that the app uses. */
export function openSqlite(database = new sqlite.Database()) {
  return {
    database,
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, params) => database.run(source, params),
    getAllAsync: async (source, params) => database.all(source, params),
    closeAsync: async () => database.close(),
  };
}
