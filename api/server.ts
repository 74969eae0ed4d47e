import { APP_SCHEME } from "@wagday/core";
import type { FastifyRequest } from "fastify";
import { configuredAppStore } from "./adapters/app-store";
import { diskPhotoFolder } from "./adapters/disk-photo-folder";
import { configuredGooglePlay } from "./adapters/google-play";
import { smtpMailer } from "./adapters/smtp-mailer";
import { configuredAnalyzer } from "./adapters/vision-analyzer";
import { buildApp } from "./app";
import { connect, migrateDatabase } from "./db/connection";
import { sweep } from "./services/housekeeping";
import type { Ports } from "./services/ports";
import { MINUTE_MS } from "./services/time";
import { readSettings } from "./settings";

const settings = readSettings(process.env);

const ports: Ports = {
  db: connect(settings.DATABASE_URL),
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  photoFolder: await diskPhotoFolder(settings.MEDIA_DIR),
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

await migrateDatabase(ports.db).catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Wagday can't prepare the database at DATABASE_URL: ${error.message || error.code}`,
  );
  process.exit(1);
});

const api = await buildApp(ports, {
  trustProxy: settings.TRUSTED_PROXIES,
  logger: {
    level: settings.LOG_LEVEL,
    // Links carry their token in the query, so only the path is logged.
    serializers: { req: ({ method, url }: FastifyRequest) => ({ method, url: url.split("?")[0] }) },
  },
});

const tidyUp = (): Promise<void> =>
  sweep(ports).catch(() => api.log.error("Housekeeping failed, and will run again in an hour."));
const housekeeping = setInterval(tidyUp, 60 * MINUTE_MS);

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, async () => {
    clearInterval(housekeeping);
    await api.close();
    await ports.db.$client.end();
  });
}

await api.listen({ port: settings.PORT, host: settings.HOST });
await tidyUp();
