import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeAll, expect, test } from "vitest";
import { client, createTick, newEmail } from "../support/api";
import { certificateChain, newKey } from "../support/certificates";
import { eventually, runningDeployment } from "../support/deployment";
import { problem } from "../support/problems";
import { send } from "../support/route-cases";

const site = runningDeployment();
const keyFile = () => join(site.folder, "apple.p8");
let api, owner;

beforeAll(async () => {
  // Apple's receipts are checked here before Apple is asked, and nothing is signed under this root.
  // Google is asked about every receipt, so it is left unset.
  const rootFile = join(site.folder, "root.cer");
  await writeFile(rootFile, certificateChain().root);
  await writeFile(keyFile(), newKey());
  api = await site.startApi({
    LOG_LEVEL: "debug",
    APPLE_APP_ID: "1",
    APPLE_ISSUER_ID: "issuer",
    APPLE_KEY_ID: "key",
    APPLE_KEY_FILE: keyFile(),
    APPLE_ROOT_CERT_FILES: rootFile,
  });
  [owner] = await site.ownerOn(api);
});

const REQUIRED = ["DATABASE_URL", "PUBLIC_URL", "SMTP_URL", "MAIL_FROM", "MEDIA_DIR", "PORT"];

test.concurrent.for([
  ["missing settings", () => Object.fromEntries(REQUIRED.map((name) => [name, ""]))],
  ["a proxy that is no address", () => ({ TRUSTED_PROXIES: "true" })],
  ["a folder that can't be made", () => ({ MEDIA_DIR: join(keyFile(), "media") })],
  ["a port that is taken", () => ({ PORT: new URL(api.url).port })],
])("it won't start with %s, and says so in one line", async ([, settings], { expect }) => {
  const { message } = await site.startApi(settings()).catch((error) => error);
  expect(message).toMatch(/^The API exited with 1: Wagday can't .*\n$/);
  for (const name of Object.keys(settings())) expect(message).toContain(name);
});

test.each([
  ["GET", "/dev/inbox"],
  ["GET", "/dev/inbox.json"],
  ["POST", "/dev/login"],
  ["POST", "/dev/sample-owner"],
  ["POST", "/dev/sample-partner"],
  ["POST", "/dev/entitlement"],
  ["POST", "/dev/analyzer"],
])("it has no %s %s", async (method, path) => {
  expect(await owner.call(method, path)).toMatchObject(problem(404));
});

test("it refuses a stand-in receipt", async () => {
  const receipt = `stand-in:annual:${owner.user.id}`;
  const verify = (store) => owner.call("POST", "/billing/verify", { store, receipt });
  expect(await verify("apple")).toMatchObject(problem(422, "doesn’t recognise"));
  expect(await verify("google")).toMatchObject(problem(503, "unavailable"));
  expect((await owner.call("GET", "/entitlement")).body.status).toBe("trial");
});

test("no token, code or address reaches its log, even from requests that fail", async () => {
  const email = newEmail();
  await owner.call("POST", "/auth/link", { email });
  await send(owner, "POST /delete-account", { form: { email } });
  const [{ code: deletionCode }, { link, code }] = site.inbox.mails;
  const token = new URL(link).searchParams.get("token");
  const { sessionToken } = (await owner.call("POST", "/auth/verify", { token })).body;
  const invite = (await owner.call("POST", "/invites", { dogIds: [await owner.addDog()] })).body;

  const guest = client(api.url, sessionToken);
  async function useEverySecret() {
    // Mail and chat apps mangle links in these ways.
    for (const mark of ["?", "/?", "%3F", "&", "%?"]) {
      for (const each of [link, invite.link]) await guest.call("GET", each.replace("?", mark));
    }
    for (const proof of [{ token }, { email, code }, `{"token":"${token}`]) {
      await guest.call("POST", "/auth/verify", proof);
    }
    await guest.call("POST", "/invites/accept", invite);
    await send(guest, "POST /delete-account/confirm", { form: { email, code: deletionCode } });
  }
  site.wires.database.cut();
  await useEverySecret();
  site.wires.database.mend();
  await useEverySecret();

  await guest.call("GET", "/terms");
  await eventually(() => expect(site.log).toContain("/terms"));
  expect(site.log).toContain("can’t reach its database");
  const secrets = [token, code, deletionCode, sessionToken, owner.token, invite.code, email];
  expect(secrets.filter((secret) => site.log.includes(secret))).toEqual([]);
});

// Last, since it ends the process.
test("on SIGTERM it takes no new request, finishes the one under way, and exits", async () => {
  const tick = createTick(await owner.addDog());
  let reply, exitCode;
  await site.holdingTicks(async () => {
    reply = owner.sync([tick]);
    await site.untilMidWrite(api);
    exitCode = api.stop("SIGTERM");
    await eventually(() => expect(owner.call("GET", "/health")).rejects.toThrow());
  });
  expect((await reply).dogs.at(-1).records.at(-1).id).toBe(tick.recordId);
  expect(await exitCode).toBe(0);
});
