import cors from "@fastify/cors";
import serveFiles from "@fastify/static";
import { diskPhotoFolder } from "../../api/adapters/disk-photo-folder";
import { smtpMailer } from "../../api/adapters/smtp-mailer";
import { buildApp } from "../../api/app";
import { connect, migrateDatabase } from "../../api/db/connection";
import type { Api } from "../../api/routes/api";
import type { Analyzer, Ports } from "../../api/services/ports";
import { analyzerRoutes, sampleAnalyzer } from "./analyzers";
import { entitlementRoutes, standInStore } from "./billing";
import { openInbox, type Inbox, type ReceivedMail } from "./inbox";
import { devRoutes } from "./routes";

const THIS_COMPUTER = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface DevApiOptions {
  databaseUrl: string;
  mediaDir: string;
  /** Loopback, unless a phone is to reach it. */
  host?: string;
  /** Any free one, when left out. */
  port?: number;
  /** Where links open the app. By default, the web build that this server serves. */
  appUrl?: string;
  webBuild?: string;
  /** Scans give sample results, when left out. */
  analyzer?: Analyzer;
  onMail?: (mail: ReceivedMail) => void;
}

export interface DevApi {
  url: string;
  api: Api;
  ports: Ports;
  inbox: Inbox;
  close(): Promise<void>;
}

/** The real API, with stand-ins handed in and the dev routes beside its own. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const inbox = await openInbox(options.onMail);
  const ports: Ports = {
    db: connect(options.databaseUrl),
    mailer: smtpMailer(inbox.smtpUrl, "Wagday <hello@wagday.example>"),
    photoFolder: await diskPhotoFolder(options.mediaDir),
    analyzer: options.analyzer ?? sampleAnalyzer,
    stores: { apple: standInStore() },
    publicUrl: "",
    appLinks: { appUrl: options.appUrl ?? "/#/", androidCertFingerprints: [] },
  };
  await migrateDatabase(ports.db);

  const api = await buildApp(ports);
  await api.register(cors, { origin: THIS_COMPUTER, methods: ["GET", "POST", "DELETE"] });
  // A 401 or 410 is answered before the plugin's hook runs, and the app must be able to read it.
  api.addHook("onError", async ({ headers: { origin = "" } }, reply) => {
    if (THIS_COMPUTER.test(origin)) reply.header("access-control-allow-origin", origin);
  });
  devRoutes(api, ports, inbox);
  entitlementRoutes(api, ports);
  if (!options.analyzer) analyzerRoutes(api);
  if (options.webBuild) await api.register(serveFiles, { root: options.webBuild });
  ports.publicUrl = await api.listen({
    host: options.host ?? "127.0.0.1",
    port: options.port ?? 0,
  });

  async function close(): Promise<void> {
    api.server.closeAllConnections();
    await Promise.all([api.close(), inbox.close()]);
    await ports.db.$client.end();
  }
  return { url: ports.publicUrl, api, ports, inbox, close };
}
