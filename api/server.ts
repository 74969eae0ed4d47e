import { APP_SCHEME } from "@wagday/core";
import type { FastifyRequest } from "fastify";
import { configuredAppStore } from "./adapters/app-store";
import { diskPhotoFolder } from "./adapters/disk-photo-folder";
import { configuredGooglePlay } from "./adapters/google-play";
import { smtpMailer } from "./adapters/smtp-mailer";
import { configuredAnalyzer } from "./adapters/vision-analyzer";
import { buildApp } from "./app";
import { connect, migrateDatabase } from "./db/connection";
import { rootCause } from "./routes/problems";
import { sweep } from "./services/housekeeping";
import type { Ports } from "./services/ports";
import { MINUTE_MS } from "./services/time";
import { readSettings } from "./settings";

// Longer than a scan can take.
const LONGEST_STOP_MS = 30_000;

const settings = readSettings(process.env);

const giveUp =
  (task: string) =>
  (error: Error): never => {
    const { message, code } = rootCause(error);
    console.error(`Wagday can't ${task}: ${message || code}`);
    process.exit(1);
  };

const ports: Ports = {
  db: connect(settings.DATABASE_URL),
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  photoFolder: await diskPhotoFolder(settings.MEDIA_DIR).catch(giveUp("use MEDIA_DIR")),
  analyzer: configuredAnalyzer(settings),
  stores: {
    apple: settings.apple && configuredAppStore(settings.apple),
    google: settings.GOOGLE_KEY_FILE && configuredGooglePlay(settings.GOOGLE_KEY_FILE),
  },
  publicUrl: settings.PUBLIC_URL,
  appLinks: {
    appUrl: `${APP_SCHEME}://`,
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertFingerprints: settings.ANDROID_CERT_SHA256,
  },
};

await migrateDatabase(ports.db).catch(giveUp("prepare the database at DATABASE_URL"));

const api = await buildApp(ports, {
  trustProxy: settings.TRUSTED_PROXIES,
  logger: {
    level: settings.LOG_LEVEL,
    // A link's token can end up anywhere in a mangled address, so only the route is logged.
    serializers: {
      req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
    },
  },
});

const tidyUp = (): Promise<void> =>
  sweep(ports).catch(() => api.log.error("Housekeeping failed, and will run again in an hour."));
const housekeeping = setInterval(tidyUp, 60 * MINUTE_MS);

async function stop(): Promise<void> {
  clearInterval(housekeeping);
  // Closing ends only the connections that are idle now. A proxy would keep the others open.
  setInterval(() => api.server.closeIdleConnections(), 100).unref();
  setTimeout(() => api.server.closeAllConnections(), LONGEST_STOP_MS).unref();
  await api.close();
  await ports.db.$client.end();
}
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, stop);

await api
  .listen({ port: settings.PORT, host: settings.HOST })
  .catch(giveUp("listen on HOST and PORT"));
await tidyUp();
