import { countOf } from "@wagday/core";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { runCommand, setting, typedPath } from "./command";
import { replaceDatabase, setNewEpoch } from "./database";
import { checkBackup } from "./manifest";
import { copyMissingPhotos, moveUnlistedPhotos, photosIn } from "./photos";

const WHAT_FOLLOWS = "Start the API, and phones will send back what it lacks.";

async function restore(backup: string): Promise<string> {
  const [databaseUrl, mediaDir] = [setting("DATABASE_URL"), setting("MEDIA_DIR")];
  const { startedAt } = await checkBackup(backup);
  // Until the database's one transaction commits, files are only added.
  await copyMissingPhotos(photosIn(backup), mediaDir);
  await replaceDatabase(databaseUrl, backup);

  const leftovers = join(mediaDir, "not-in-backup");
  const moved = await moveUnlistedPhotos(mediaDir, backup, leftovers);
  const aside = moved > 0 ? `\nMoved ${countOf(moved, "newer photo")} to ${leftovers}` : "";
  return `Restored the backup of ${startedAt}. ${WHAT_FOLLOWS}${aside}`;
}

await runCommand("restore", async () => {
  const options = { "epoch-only": { type: "boolean" } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (positionals.length !== (values["epoch-only"] ? 0 : 1)) {
    throw new Error("Use it as: npm run restore -- <folder>, or npm run restore -- --epoch-only");
  }
  if (!values["epoch-only"]) return restore(typedPath(positionals[0]!));
  await setNewEpoch(setting("DATABASE_URL"));
  return `Set a new epoch. ${WHAT_FOLLOWS}`;
});
