import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, vi } from "vitest";
import { connect, transaction } from "../../api/db/connection";
import { startSession } from "../../api/services/sign-in";
import { openInbox } from "../../dev/api/inbox";
import { says, startModelServer } from "../../dev/api/model-server";
import { throwawayDatabase } from "../../dev/api/postgres";
import { startApiProcess } from "../../dev/tools/api-process";
import { client, newEmail } from "./api";
import { stayOnLoopback } from "./loopback";
import { relayTo } from "./relay";

/** Patient, since a busy machine must not fail a test. */
export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 20 });

/** Another test's server can take the free port while the process is loading. */
const startOnFreePort = (settings, options) =>
  startApiProcess(settings, options).catch((error) => {
    if (settings.PORT || !error.message.includes("EADDRINUSE")) throw error;
    return startApiProcess(settings, options);
  });

/** All that production processes need around them, for the tests of one file. */
export function runningDeployment() {
  const site = { log: "" };
  const started = [];
  let database, folder;
  stayOnLoopback();

  beforeAll(async () => {
    database = await throwawayDatabase();
    folder = await mkdtemp(join(tmpdir(), "wagday-"));
    const inbox = await openInbox();
    const model = await startModelServer(says({ areaVisible: true, findings: [] }));
    const wires = {
      database: await relayTo(database.url, 5432),
      smtp: await relayTo(inbox.smtpUrl),
      model: await relayTo(model.url),
    };
    const mediaDir = join(folder, "media");
    Object.assign(site, { db: connect(database.url), folder, mediaDir, inbox, model, wires });
  });

  afterAll(async () => {
    await Promise.allSettled(started.map(async (api) => (await api).stop("SIGKILL")));
    const services = [...Object.values(site.wires), site.inbox, site.model];
    await Promise.all([...services.map((service) => service.close()), site.db.$client.end()]);
    await Promise.all([database.drop(), rm(folder, { recursive: true })]);
  });

  const connectionsOf = ({ name }) =>
    `pg_stat_activity where datname = current_database() and application_name = '${name}'`;

  return Object.assign(site, {
    async startApi(settings) {
      const name = `api-${started.length}`;
      const starting = startOnFreePort(
        {
          DATABASE_URL: site.wires.database.url,
          PGAPPNAME: name,
          SMTP_URL: site.wires.smtp.url,
          MAIL_FROM: "Wagday <hello@wagday.example>",
          MEDIA_DIR: site.mediaDir,
          VISION_URL: site.wires.model.url,
          ...settings,
        },
        { onLog: (text) => (site.log += text) },
      );
      started.push(starting);
      return { ...(await starting), name };
    },

    /** One new owner, as a client of each of `apis`. */
    async ownerOn(...apis) {
      const { sessionToken: token, user } = await startSession(site.db, newEmail());
      return apis.map(({ url }) => ({ ...client(url, token), token, user }));
    },

    endConnectionsOf: (api) =>
      site.db.execute(`select pg_terminate_backend(pid) from ${connectionsOf(api)}`),

    /** Meanwhile a tick stops halfway: its change is marked and its dog held, but it has no row. */
    holdingTicks: (work) =>
      transaction(site.db, async (tx) => {
        await tx.execute("lock table completions in exclusive mode");
        await work();
      }),

    untilMidWrite: (api) =>
      eventually(async () => {
        const waiting = `select from ${connectionsOf(api)} and wait_event = 'relation'`;
        expect((await site.db.execute(waiting)).rowCount).toBeGreaterThan(0);
      }),
  });
}
