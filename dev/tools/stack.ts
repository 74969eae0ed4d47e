import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { throwawayDatabase } from "../api/postgres";
import { startDevApi, type DevApi } from "../api/server";

export interface Stack extends DevApi {
  databaseUrl: string;
  mediaDir: string;
}

/** The dev API on a database and photo folder of its own, which go when it closes. */
export async function startStack(webBuild?: string): Promise<Stack> {
  const database = await throwawayDatabase();
  const places = { databaseUrl: database.url, mediaDir: await mkdtemp(join(tmpdir(), "wagday-")) };
  const dev = await startDevApi({ ...places, webBuild });
  async function close(): Promise<void> {
    await dev.close();
    await Promise.all([database.drop(), rm(places.mediaDir, { recursive: true, force: true })]);
  }
  return { ...dev, ...places, close };
}
