import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { pipeline } from "node:stream/promises";
import { z } from "zod";

const manifest = z.object({ startedAt: z.string(), sha256: z.record(z.string(), z.string()) });
type Manifest = z.output<typeof manifest>;

const manifestIn = (backup: string): string => join(backup, "manifest.json");

async function checksumOf(path: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path), hash);
  return hash.digest("hex");
}

/** Call it last: a backup that has no manifest didn't finish. */
export async function writeManifest(backup: string, startedAt: string): Promise<void> {
  const sha256: Manifest["sha256"] = {};
  for (const entry of await readdir(backup, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) sha256[relative(backup, path)] = await checksumOf(path);
  }
  await writeFile(manifestIn(backup), JSON.stringify({ startedAt, sha256 }, null, 2));
}

/** Throws unless every file is as it was written. */
export async function checkBackup(backup: string): Promise<Manifest> {
  const found = await readFile(manifestIn(backup), "utf8")
    .then((text) => manifest.parse(JSON.parse(text)))
    .catch(() => null);
  if (!found) throw new Error(`${backup} is not a finished backup: its manifest can't be read.`);
  for (const [file, expected] of Object.entries(found.sha256)) {
    const actual = await checksumOf(join(backup, file)).catch(() => null);
    if (actual !== expected) throw new Error(`The backup's ${file} is missing or damaged.`);
  }
  return found;
}
