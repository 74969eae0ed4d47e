import { rename } from "node:fs/promises";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { createTick, editDog, newEmail } from "../support/api";
import { eventually, runningDeployment } from "../support/deployment";
import { startLoad } from "../support/load";
import { photo } from "../support/photos";
import { problem } from "../support/problems";

const site = runningDeployment();
let apis, clients, dogId, load;

beforeAll(async () => {
  apis = await Promise.all([site.startApi(), site.startApi()]);
});

beforeEach(async () => {
  Object.values(site.wires).forEach((wire) => wire.mend());
  clients = await site.ownerOn(...apis);
  dogId = await clients[0].addDog();
  load = await startLoad(site, apis);
});

async function expectOfBoth(request, expected) {
  expect(await Promise.all(clients.map(request))).toMatchObject([expected, expected]);
}

async function expectSyncUntouched() {
  await load.expectNothingLost();
  expect(load.failures).toEqual([]);
}

function expectLoadFailedWith(expected) {
  expect(load.failures).not.toEqual([]);
  for (const failure of load.failures) expect(failure).toMatchObject(expected);
}

test("the database ends its connections, mid-write and again and again", async () => {
  await site.holdingTicks(async () => {
    for (const api of apis) await site.untilMidWrite(api);
    for (const api of apis) await site.endConnectionsOf(api);
  });
  for (let round = 0; round < 5; round += 1) {
    await load.untilFlowing();
    for (const api of apis) await site.endConnectionsOf(api);
  }
  await load.expectNothingLost();
  expectLoadFailedWith(problem(503, "database"));
});

test("the database goes away and comes back", async () => {
  const requests = [
    [({ call }) => call("GET", "/health"), 200],
    [({ call }) => call("POST", "/auth/link", { email: newEmail() }), 202],
    [({ call }) => call("POST", "/sync", { changes: [createTick(dogId)] }), 200],
  ];
  site.wires.database.cut();
  for (const [request] of requests) await expectOfBoth(request, problem(503, "database"));
  await eventually(() => expect(load.failures.length).toBeGreaterThan(30));

  site.wires.database.mend();
  for (const [request, status] of requests) await expectOfBoth(request, { status });
  await load.expectNothingLost();
  expectLoadFailedWith(problem(503, "database"));
});

test("SMTP goes away, and an owner who keeps asking isn't locked out once it is back", async () => {
  const email = newEmail();
  const askForLink = ({ call }) => call("POST", "/auth/link", { email });
  site.wires.smtp.cut();
  await expectOfBoth(askForLink, problem(503, "couldn’t send the email"));
  await Promise.all(Array(12).fill(clients).flat().map(askForLink));
  await load.untilFlowing();

  site.wires.smtp.mend();
  await expectOfBoth(askForLink, { status: 202 });
  const { code } = site.inbox.mails.find(({ to }) => to === email);
  expect((await clients[0].call("POST", "/auth/verify", { email, code })).status).toBe(200);
  await expectSyncUntouched();
});

test("the model goes away and comes back", async () => {
  const mediaUrl = await clients[0].uploadPhoto();
  const scan = ({ call }) => call("POST", "/scans/analyze", { dogId, area: "ears", mediaUrl });
  await expectOfBoth(scan, { status: 200 });
  site.wires.model.cut();
  await expectOfBoth(scan, problem(503, "Scans aren’t answering"));
  await load.untilFlowing();

  site.wires.model.mend();
  await expectOfBoth(scan, { status: 200 });
  await expectSyncUntouched();
});

test("the media folder goes away and comes back", async () => {
  const [replaced, kept] = [await clients[0].uploadPhoto(), await clients[1].uploadPhoto()];
  const jpeg = await photo().toBuffer();
  const requests = [
    ({ upload }) => upload(jpeg),
    ({ call }) => call("GET", new URL(kept).pathname),
  ];
  await rename(site.mediaDir, `${site.mediaDir}-away`);
  for (const request of requests) await expectOfBoth(request, problem(503, "Photo storage"));
  const edits = [replaced, kept].map((photoUri) => editDog(dogId, { photoUri }));
  expect(await clients[0].refusals(...edits)).toEqual([]);
  await load.untilFlowing();

  await rename(`${site.mediaDir}-away`, site.mediaDir);
  for (const request of requests) await expectOfBoth(request, { status: 200 });
  await expectSyncUntouched();
});

// Last, since it leaves one process.
test("one process is killed mid-write, and the other takes over", async () => {
  const [victim, survivor] = apis;
  await site.holdingTicks(async () => {
    await site.untilMidWrite(victim);
    await victim.stop("SIGKILL");
  });
  await load.expectNothingLost(survivor);
  expectLoadFailedWith({ status: "no reply" });
});
