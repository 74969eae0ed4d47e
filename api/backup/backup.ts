import { countOf } from "@wagday/core";
import { chmod, mkdir, readdir } from "node:fs/promises";
import { parseArgs } from "node:util";
import { instantNow } from "../services/time";
import { runCommand, setting, typedPath } from "./command";
import { dumpDatabase } from "./database";
import { writeManifest } from "./manifest";
import { copyMissingPhotos, listPhotos, photosIn } from "./photos";

async function backUp(backup: string): Promise<string> {
  const [databaseUrl, mediaDir] = [setting("DATABASE_URL"), setting("MEDIA_DIR")];
  await mkdir(backup, { recursive: true });
  if ((await readdir(backup)).length > 0) throw new Error(`${backup} is not empty.`);
  await chmod(backup, 0o700);

  // The API may be running. One pass keeps photos deleted during the dump, the other adds new ones.
  await copyMissingPhotos(mediaDir, photosIn(backup));
  const startedAt = instantNow();
  await dumpDatabase(databaseUrl, backup);
  await copyMissingPhotos(mediaDir, photosIn(backup));

  await writeManifest(backup, startedAt);
  const { length } = await listPhotos(photosIn(backup));
  return `Backed up the database and ${countOf(length, "photo")} to ${backup}`;
}

await runCommand("backup", async () => {
  const [folder, ...extra] = parseArgs({ allowPositionals: true }).positionals;
  if (!folder || extra.length > 0) throw new Error("Use it as: npm run backup -- <folder>");
  return backUp(typedPath(folder));
});
