import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";

export const DEV_FOLDER = join(import.meta.dirname, "..");
export const WEB_BUILD = join(DEV_FOLDER, "dist");

export const runExpo = (
  args: string[],
  cwd = DEV_FOLDER,
  stdio: StdioOptions = "inherit",
): ChildProcess =>
  spawn(process.execPath, [createRequire(import.meta.url).resolve("expo/bin/cli"), ...args], {
    cwd,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
    },
  });

/** Makes a production-mode bundle for browsers, in the project's `dist`. */
export async function buildForWeb(project = DEV_FOLDER): Promise<void> {
  const [code] = await once(
    runExpo(["export", "--platform", "web"], project, ["ignore", "ignore", "inherit"]),
    "exit",
  );
  if (code !== 0) throw new Error("The web build failed.");
}
