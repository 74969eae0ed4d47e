import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { onTestFinished } from "vitest";

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "wagday-backup-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the real commands, and through them PostgreSQL's own tools. */
export function operatorOf(places) {
  function run(command, args, env) {
    const script = join(import.meta.dirname, `../../api/backup/${command}.ts`);
    return promisify(execFile)(process.execPath, ["--import", "tsx", script, ...args], {
      env: { ...process.env, DATABASE_URL: places.databaseUrl, MEDIA_DIR: places.mediaDir, ...env },
    });
  }
  return {
    run,
    restore: (...args) => run("restore", args),
    async backUp(folder = scratchFolder()) {
      await run("backup", [folder]);
      return folder;
    },
  };
}
