import { composeResult, DAY_MS, LIMITS, SCAN_AREAS, UNREADABLE_PHOTO } from "@wagday/core";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import sharp from "sharp";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { sampleAnalyzer } from "../../dev/api/analyzers";
import { change, client, later, runningStack, signedIn } from "../../test/support/api";
import { photo } from "../../test/support/photos";
import { owners, scanReports, users } from "../db/schema";
import { Problem } from "../services/problem";

const stack = runningStack();
const result = composeResult("ears", { areaVisible: true, findings: ["pale_wax"] });
let owner, dogId, mediaUrl, look;

const analyze = (fields = {}, as = owner) =>
  as.call("POST", "/scans/analyze", { dogId, area: "ears", mediaUrl, ...fields });
const report = (fields = {}, as = owner) =>
  as.call("POST", "/scans/report", { dogId, area: "ears", result, reason: "It’s red.", ...fields });
const choose = (mode) => owner.call("POST", "/dev/analyzer", { dogId, mode });
const reports = () => stack.ports.db.select().from(scanReports).where(eq(scanReports.dogId, dogId));
const statuses = async (...replies) => (await Promise.all(replies)).map(({ status }) => status);
const times = (length, call) => statuses(...Array.from({ length }, () => call()));

/** Noise in every pixel, as a sensor or a close-up of fur gives. */
const grain = (mean, sigma) =>
  sharp({
    create: { width: 1280, height: 960, channels: 3, noise: { type: "gaussian", mean, sigma } },
  }).jpeg();

beforeEach(async () => {
  look = vi.fn(sampleAnalyzer.look);
  stack.ports.analyzer = { ...sampleAnalyzer, look };
  owner = await signedIn(stack);
  dogId = await owner.addDog();
  mediaUrl = await owner.uploadPhoto();
});

test("the samples say that they are samples, and show every urgency", async () => {
  expect((await analyze()).body).toEqual({ ...result, notice: expect.stringContaining("sample") });
  const replies = await Promise.all(SCAN_AREAS.map((area) => analyze({ area })));
  expect(new Set(replies.map(({ body }) => (body.emergency ? "emergency" : body.urgency)))).toEqual(
    new Set(["monitor", "consider_vet", "vet_soon", "emergency"]),
  );
});

test("a stand-in is chosen for one dog alone", async () => {
  const otherDog = await owner.addDog();
  await choose("no-dog");
  expect((await analyze()).body).toMatchObject({ areaVisible: false, urgency: null });
  await choose("malformed");
  const [ours, other] = await Promise.all([analyze(), analyze({ dogId: otherDog })]);
  expect(ours.body).toMatchObject({ status: 502, code: "unreadable", detail: UNREADABLE_PHOTO });
  expect(other.body.urgency).toBe("monitor");
});

test("a phone that hangs up stops the analyzer", async () => {
  await choose("delayed");
  const cancel = new AbortController();
  const waiting = fetch(`${stack.url}/scans/analyze`, {
    method: "POST",
    headers: { authorization: `Bearer ${owner.token}`, "content-type": "application/json" },
    body: JSON.stringify({ dogId, area: "ears", mediaUrl }),
    signal: cancel.signal,
  });
  await vi.waitFor(() => expect(look).toHaveBeenCalled(), 20_000);
  expect(look.mock.calls[0][2].aborted).toBe(false);
  cancel.abort();
  await expect(waiting).rejects.toThrow();
  await expect(look.mock.results[0].value).rejects.toThrow("aborted");
});

test("with no model, scans are unavailable", async () => {
  stack.ports.analyzer = undefined;
  expect((await analyze()).body).toMatchObject({ status: 503, code: "scans-unavailable" });
});

test("only an owner's own dog and photo are analysed", async () => {
  const stranger = await signedIn(stack);
  expect(
    await statuses(
      analyze({ dogId: await stranger.addDog() }),
      analyze({ mediaUrl: await stranger.uploadPhoto() }),
      analyze({ area: "tail" }),
      analyze({}, client(stack.url)),
    ),
  ).toEqual([404, 404, 400, 401]);
  expect(look).not.toHaveBeenCalled();
});

test("mediaUrl is never fetched", async () => {
  const paths = new Set();
  const note = ({ url }) => paths.add(url);
  stack.api.server.on("request", note);
  onTestFinished(() => void stack.api.server.off("request", note));
  const urls = [mediaUrl, `${stack.url}/health`, `${stack.url}/media/${randomUUID()}`];
  expect(await statuses(...urls.map((url) => analyze({ mediaUrl: url })))).toEqual([200, 404, 404]);
  expect([...paths]).toEqual(["/scans/analyze"]);
});

test.each([
  ["a covered lens", false, grain(8, 8)],
  ["an unlit room", false, photo({ mean: 6, sigma: 3 })],
  ["a blank wall", false, grain(180, 2)],
  ["a white-out", false, grain(255, 0)],
  ["a black dog in daylight", true, photo({ mean: 22, sigma: 14 })],
  ["a close-up of black fur", true, grain(25, 20)],
  ["a white dog", true, photo({ mean: 240, sigma: 6 })],
])("a photo like %s reaches the model: %s", async (_, reaches, image) => {
  const { url } = (await owner.upload(await image.toBuffer())).body;
  const { status, body } = await analyze({ mediaUrl: url });
  expect([status, body.areaVisible]).toEqual([200, reaches]);
  expect(look).toHaveBeenCalledTimes(Number(reaches));
});

test("an owner gets 50 scans a day, and the model's failures use none of them", async () => {
  for (const status of [502, 503, 504]) {
    look.mockRejectedValueOnce(new Problem(status, "No luck."));
    expect((await analyze()).status).toBe(status);
  }
  expect(await times(LIMITS.scansPerDay, analyze)).toEqual(Array(50).fill(200));
  const refusal = await analyze();
  expect([refusal.status, refusal.headers.has("retry-after")]).toEqual([429, true]);
  later(DAY_MS + 1000);
  expect((await analyze()).status).toBe(200);
});

test("a saved scan takes its day from createdAt", async () => {
  const createdAt = "2027-01-05T09:30:00.000Z";
  const fields = { area: "ears", photoUri: mediaUrl, status: "done", result, createdAt };
  expect(await owner.refusals(change("create", "scan", dogId, "one", fields))).toEqual([]);
  expect(await owner.records(dogId, "scan")).toEqual([
    { id: "one", ...fields, date: "2027-01-05" },
  ]);
});

test.each(["scan", "dog"])("deleting the %s removes a scan's file", async (kind) => {
  const isOnDisk = () => readdirSync(stack.mediaDir).includes(`${mediaUrl.split("/").at(-1)}.jpg`);
  const fields = { area: "ears", photoUri: mediaUrl, status: "done", result };
  await owner.sync([change("create", "scan", dogId, "one", fields)]);
  expect(isOnDisk()).toBe(true);
  await owner.sync([change("delete", kind, dogId, kind === "dog" ? dogId : "one")]);
  expect(isOnDisk()).toBe(false);
});

test("a report is kept for the operator until its dog goes", async () => {
  expect((await report()).status).toBe(204);
  expect(await reports()).toMatchObject([{ userId: owner.user.id, result, reason: "It’s red." }]);
  await owner.sync([change("delete", "dog", dogId, dogId)]);
  expect(await reports()).toEqual([]);
});

test("a report goes with its author, even if the dog stays", async () => {
  expect((await report()).status).toBe(204);
  await stack.ports.db.delete(owners).where(eq(owners.userId, owner.user.id));
  await stack.ports.db.delete(users).where(eq(users.id, owner.user.id));
  expect(await reports()).toEqual([]);
});

test("a report needs the owner's dog, a result, and a reason of up to 5,000 characters", async () => {
  expect(
    await statuses(
      ...["x", "犬".repeat(5000), " ", "x".repeat(5001)].map((reason) => report({ reason })),
      report({ result: {} }),
      report({}, await signedIn(stack)),
    ),
  ).toEqual([204, 204, 400, 400, 400, 404]);
});

test("an owner can send 50 reports a day", async () => {
  expect(await times(50, report)).toEqual(Array(50).fill(204));
  expect((await report()).status).toBe(429);
});
