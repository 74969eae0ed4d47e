import { composeResult } from "@wagday/core";
import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import {
  change,
  client,
  createTick,
  later,
  newEmail,
  runningStack,
  signedIn,
} from "../../test/support/api";
import { transaction } from "../db/connection";
import { takeTurn } from "../db/write-records";
import { addOwner } from "../services/owners";
import { fingerprint } from "../services/secrets";
import { MINUTE_MS } from "../services/time";

const stack = runningStack();
const call = (...request) => client(stack.url).call(...request);
const submit = (path, fields) =>
  call("POST", path, String(new URLSearchParams(fields)), {
    "content-type": "application/x-www-form-urlencoded",
  });
const confirm = (email, code) => submit("/delete-account/confirm", { email, code });

async function mailedCode(email) {
  expect((await submit("/delete-account", { email })).status).toBe(200);
  return stack.inbox.mails[0].code;
}

/** Every row of every table and every file, but for the counts by network, which are nobody's. */
async function everything() {
  const query = async (text) => (await stack.ports.db.execute(text)).rows;
  const tables = await query(
    "select table_name from information_schema.tables where table_schema = 'public'",
  );
  const rows = await query(
    tables
      .map(({ table_name: name }) => `select '${name} ' || t::text as line from "${name}" t`)
      .join(" union all "),
  );
  const lines = rows.map(({ line }) => line).filter((line) => !line.includes("FromNetwork:"));
  return [...lines, ...readdirSync(stack.mediaDir)].sort();
}

async function busyOwner() {
  const owner = await signedIn(stack);
  const { id, email } = owner.user;
  const dogId = await owner.addDog({ photoUri: await owner.uploadPhoto() });
  const [area, mediaUrl] = ["ears", await owner.uploadPhoto()];
  const result = composeResult(area, { areaVisible: true, findings: [] });
  const undone = createTick(dogId);
  const refusals = await owner.refusals(
    change("edit", "user", undefined, id, { name: "Alex" }),
    change("create", "scan", dogId, "one", { area, photoUri: mediaUrl, status: "done", result }),
    change("create", "note", dogId, "one", {
      type: "general",
      date: "2027-01-05",
      text: "Limping",
      photoUri: await owner.uploadPhoto(),
    }),
    change("create", "medicine", dogId, "one", {
      name: "Tablet",
      times: ["08:00"],
      everyDays: 1,
      startsOn: "2027-01-05",
    }),
    createTick(dogId),
    undone,
    change("delete", "completion", dogId, undone.recordId),
  );
  await owner.uploadPhoto();
  const replies = [
    await owner.call("POST", "/scans/analyze", { dogId, area, mediaUrl }),
    await owner.call("POST", "/scans/report", { dogId, area, result, reason: "It’s red." }),
    await owner.call("POST", "/billing/verify", {
      store: "apple",
      receipt: `stand-in:annual:${id}`,
    }),
    await call("POST", "/auth/link", { email }),
    await owner.call("POST", "/invites", { dogIds: [dogId] }),
    await owner.call("POST", "/invites/preview", { code: "wrong" }),
  ];
  expect([refusals, replies.map(({ status }) => status)]).toEqual([
    [],
    [200, 204, 200, 202, 200, 404],
  ]);
  return owner;
}

const share = (dogId, keeper, other) =>
  transaction(stack.ports.db, async (tx) => {
    const { version } = await takeTurn(tx, dogId, keeper.user.id);
    await addOwner(tx, dogId, other.user.id, version);
  });

test.each([
  ["in the app", (owner) => owner.call("DELETE", "/account"), 204],
  ["on the web", async ({ user }) => confirm(user.email, await mailedCode(user.email)), 200],
])(
  "an account deleted %s leaves only its sessions' hashes, and harms no other",
  async (_, remove, status) => {
    await busyOwner();
    const before = await everything();
    const owner = await busyOwner();
    const phones = [owner, await signedIn(stack, owner.user.email)];
    expect((await everything()).length).toBeGreaterThan(before.length + 20);

    expect((await remove(owner)).status).toBe(status);
    const hashes = phones.map(({ token }) => `sessions (${fingerprint(token)},)`);
    expect(await everything()).toEqual([...before, ...hashes].sort());

    expect((await (await signedIn(stack, owner.user.email)).sync()).dogs).toEqual([]);
    for (const phone of phones) {
      expect(await phone.sync()).toMatchObject({ status: 410, code: "account-deleted" });
      expect((await phone.call("DELETE", "/account")).status).toBe(410);
    }
  },
);

test("a shared dog passes to its longest-standing other owner, and nothing names the leaver", async () => {
  const [leaver, second, third] = [await busyOwner(), await signedIn(stack), await signedIn(stack)];
  const [{ id: dogId }] = (await leaver.sync()).dogs;
  const [place] = await leaver.records(dogId, "owner");
  for (const other of [second, third]) {
    later(MINUTE_MS);
    await share(dogId, leaver, other);
  }
  const [{ version }] = (await second.sync()).dogs;
  await leaver.call("DELETE", "/account");

  expect((await second.sync([], { [dogId]: version })).dogs).toMatchObject([
    { more: false, records: [{ kind: "owner", id: place.id, deleted: true }] },
  ]);
  const left = (await everything()).join("\n");
  for (const trace of [leaver.user.id, leaver.user.email]) expect(left).not.toContain(trace);
  const [{ photoUri }] = await second.records(dogId, "scan");
  expect((await second.call("GET", photoUri)).status).toBe(200);
  expect(await third.refusals(change("delete", "dog", dogId, dogId))).toHaveLength(1);
  expect(await second.refusals(change("delete", "dog", dogId, dogId))).toEqual([]);
});

test("a dog goes when both its owners delete their accounts at once, in the middle of syncs", async () => {
  const pair = [await signedIn(stack), await signedIn(stack)];
  const dogId = await pair[0].addDog();
  await share(dogId, ...pair);
  const syncs = pair.map((owner) =>
    owner.call("POST", "/sync", { changes: Array.from({ length: 200 }, () => createTick(dogId)) }),
  );
  await expect
    .poll(() => pair[0].records(dogId, "completion"), { timeout: 20_000 })
    .not.toEqual([]);
  const deletions = await Promise.all(pair.map((owner) => owner.call("DELETE", "/account")));
  expect(deletions.map(({ status }) => status)).toEqual([204, 204]);
  for (const { status } of await Promise.all(syncs)) expect([200, 410]).toContain(status);
  expect((await everything()).join("\n")).not.toContain(dogId);
});

test("the web pages answer alike for an address without an account", async () => {
  async function pagesFor(email) {
    const asked = await submit("/delete-account", { email });
    const replies = [
      asked,
      await confirm(email, "000000"),
      await confirm(email, stack.inbox.mails[0].code),
    ];
    return replies.map(({ status, body }) => [status, body.replaceAll(email, "")]);
  }
  const known = await pagesFor((await signedIn(stack)).user.email);
  expect(await pagesFor(newEmail())).toEqual(known);
  for (const [, body] of known) expect(body).toContain("doesn’t cancel a subscription");
});

test("a wrong, sign-in or expired code deletes nothing, and a deletion code signs nobody in", async () => {
  const owner = await signedIn(stack);
  const { email } = owner.user;
  const code = await mailedCode(email);
  await call("POST", "/auth/link", { email });
  for (const wrong of ["000000", stack.inbox.mails[0].code]) {
    expect(await confirm(email, wrong)).toMatchObject({
      status: 410,
      body: expect.stringContaining("doesn’t match"),
    });
  }
  expect((await call("POST", "/auth/verify", { email, code })).status).toBe(410);
  later(16 * MINUTE_MS);
  expect((await confirm(email, code)).body).toContain("has expired");
  expect((await owner.sync()).dogs).toEqual([]);
});

test.each([
  ["/delete-account", {}],
  ["/delete-account", { email: '"><script>' }],
  ["/delete-account", "email=a@example.com&email=b@example.com"],
  ["/delete-account/confirm", { email: "a@example.com" }],
  ["/delete-account/confirm", { email: "<script>\0", code: "ABC234" }],
])("%s answers %j with a page that says what is wrong", async (path, fields) => {
  const { status, type, body } = await submit(path, fields);
  expect([status, type]).toEqual([400, "text/html; charset=utf-8"]);
  expect(body).toMatch(/role="alert">Enter /);
  expect(body).not.toContain("<script>");
});

test.each(["/terms", "/privacy", "/delete-account"])("%s is open to anyone", async (path) => {
  expect(await call("GET", path)).toMatchObject({ status: 200, type: "text/html; charset=utf-8" });
});
