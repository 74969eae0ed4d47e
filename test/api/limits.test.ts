// A photo's size, scans a day and links an hour are tested beside their routes.
import { DAY_MS } from "@wagday/core";
import { beforeEach, expect, test } from "vitest";
import { createDog, createTick, later, runningStack, signedIn } from "../support/api";
import { photo } from "../support/photos";
import { problem } from "../support/problems";
import { household } from "../support/route-cases";
import { createRecord, deleteOf, editOf } from "../support/valid-fields";

const stack = runningStack();
const times = (length, make) => Array.from({ length }, () => make());
const refusalWith = (words) => [expect.stringContaining(words)];
let owner, dogId;

const refusalsInRace = async (changes) =>
  (await Promise.all(changes.map((sent) => owner.refusals(sent)))).flat();

beforeEach(async () => {
  owner = await signedIn(stack);
  dogId = await owner.addDog();
});

test("an owner has up to 50 dogs, whether added at once or by invite", async () => {
  const dogs = times(48, createDog);
  expect(await owner.refusals(...dogs)).toEqual([]);
  expect(await refusalsInRace(times(2, createDog))).toEqual(refusalWith("50 dogs"));
  const { invite } = await household(stack);
  const accept = () => owner.call("POST", "/invites/accept", invite);
  expect(await accept()).toMatchObject(problem(409, "50 dogs"));
  expect((await owner.sync()).dogs).toHaveLength(50);
  await owner.sync([deleteOf(dogs[0])]);
  expect((await accept()).status).toBe(200);
});

test.each(["routineTask", "careItem"])("a dog has up to 200 of %s in use", async (kind) => {
  const another = () => createRecord(kind, dogId);
  const [first, ...others] = times(199, another);
  expect(await owner.refusals(first, ...others)).toEqual([]);
  expect(await refusalsInRace(times(2, another))).toEqual(refusalWith("up to 200"));
  expect(await owner.records(dogId, kind)).toHaveLength(200);
  expect(await owner.refusals(editOf(first, { endedOn: "2027-01-05" }), another())).toEqual([]);
  expect(await owner.refusals(editOf(first, { endedOn: null }))).toEqual(refusalWith("up to 200"));
});

async function expectEdge(kind, field, inside, outside, words) {
  const creation = createRecord(kind, dogId, { [field]: inside });
  expect(await owner.refusals(creation)).toEqual([]);
  const past = { [field]: outside };
  for (const sent of [createRecord(kind, dogId, past), editOf(creation, past)]) {
    expect(await owner.refusals(sent)).toEqual(refusalWith(words));
  }
  expect((await owner.records(dogId, kind)).at(-1)[field]).toBe(inside);
}

test.each([
  ["routineTask", "title", 80],
  ["careItem", "title", 80],
  ["medicine", "name", 80],
  ["vaccine", "name", 80],
  ["note", "text", 5000],
  ["routineTask", "reason", 5000],
  ["medicine", "instructions", 5000],
])("a %s's %s holds %d characters", (kind, field, most) =>
  expectEdge(kind, field, "犬".repeat(most), "x".repeat(most + 1), "characters or fewer"),
);

test.each([
  ["routineTask", "everyDays"],
  ["careItem", "intervalDays"],
  ["medicine", "everyDays"],
])("a %s repeats every 1 to 1,100 days", async (kind, field) => {
  await expectEdge(kind, field, 1, 0, "1 to 1,100");
  await expectEdge(kind, field, 1100, 1101, "1 to 1,100");
});

test("an owner uploads 200 photos a day", async () => {
  const jpeg = await photo({ width: 8, height: 8 }).toBuffer();
  for (let sent = 0; sent < 200; sent += 4) {
    const replies = await Promise.all(times(4, () => owner.upload(jpeg)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  }
  expect(await owner.upload(jpeg)).toMatchObject(problem(429, "200 photos a day"));
  later(DAY_MS + 1000);
  expect((await owner.upload(jpeg)).status).toBe(200);
});

test("a sync takes 500 changes", async () => {
  const changes = times(501, () => createTick(dogId));
  expect(await owner.call("POST", "/sync", { changes })).toMatchObject(problem(400, "500 changes"));
  expect(await owner.records(dogId, "completion")).toEqual([]);
  expect(await owner.refusals(...changes.slice(1))).toEqual([]);
  expect(await owner.records(dogId, "completion")).toHaveLength(500);
});

test.each([
  [1024 * 1024, 200, 1],
  [1024 * 1024 + 1, 413, 0],
])("a sync of %d bytes gives %d", async (bytes, status, stored) => {
  const { statusCode } = await stack.api.inject({
    method: "POST",
    url: "/sync",
    headers: { authorization: `Bearer ${owner.token}`, "content-type": "application/json" },
    payload: JSON.stringify({ changes: [createTick(dogId)] }).padEnd(bytes),
  });
  expect(statusCode).toBe(status);
  expect(await owner.records(dogId, "completion")).toHaveLength(stored);
});
