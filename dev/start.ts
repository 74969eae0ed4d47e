import { APP_SCHEME } from "@wagday/core";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { configuredAnalyzer } from "../api/adapters/vision-analyzer";
import { readVisionSettings } from "../api/settings";
import { ensureDatabase, requirePostgres } from "./api/postgres";
import { startDevApi } from "./api/server";
import { API_PORT, APP_PORT } from "./ports";
import { DEV_FOLDER, runExpo } from "./tools/expo";

// `--phone 192.168.1.20` serves on that address of this computer, and not on loopback.
const { phone } = parseArgs({ options: { phone: { type: "string" } } }).values;
const browserUrl = `http://localhost:${APP_PORT}`;
const vision = readVisionSettings(process.env);

await requirePostgres();
const dev = await startDevApi({
  databaseUrl: await ensureDatabase("wagday_dev"),
  mediaDir: join(DEV_FOLDER, ".data", "media"),
  host: phone,
  port: API_PORT,
  appUrl: phone ? `${APP_SCHEME}://` : `${browserUrl}/#/`,
  analyzer: configuredAnalyzer(vision),
  onMail: ({ to, link = "", code }) => console.log(`Mail to ${to}: code ${code} ${link}`),
});

console.log(`
  Wagday   ${phone ? `open the development build, on ${phone}:${APP_PORT}` : browserUrl}
  Inbox    ${dev.url}/dev/inbox
  Scans    ${vision.VISION_URL ? vision.VISION_MODEL : "sample results, until VISION_URL is set"}

  Sign in with any address, or press "Sample owner".
`);

const expo = runExpo([
  "start",
  "--port",
  String(APP_PORT),
  ...(phone ? ["--dev-client"] : ["--localhost"]),
]);
for (const signal of ["SIGINT", "SIGTERM"] as const) process.once(signal, () => expo.kill(signal));
expo.once("exit", (code) => void dev.close().then(() => process.exit(code ?? 0)));
