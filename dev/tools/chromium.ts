import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Playwright's launch options for the Chromium at CHROMIUM_PATH, or else on the PATH. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium isn't on the PATH. Install it, or set CHROMIUM_PATH.");
  return {
    executablePath,
    args: ["--use-fake-device-for-media-stream", "--deny-permission-prompts", "--disable-quic"],
  };
}

export const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-GB", timezoneId: "UTC" };
