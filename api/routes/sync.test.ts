import { beforeEach, expect, test } from "vitest";
import {
  change,
  createDog,
  createTick,
  editDog,
  runningStack,
  signedIn,
} from "../../test/support/api";

const stack = runningStack();
let owner, dogId;

beforeEach(async () => {
  owner = await signedIn(stack);
  dogId = await owner.addDog({ traits: ["floppy_ears"] });
});

test("a retry after a lost reply makes one record, and doesn't redo an edit", async () => {
  const sent = [createTick(dogId), editDog(dogId, { name: "First" })];
  await Promise.all([owner.sync(sent), owner.sync(sent)]);
  await owner.sync([editDog(dogId, { name: "Second" })]);
  expect(await owner.refusals(...sent)).toEqual([]);
  expect(await owner.records(dogId, "completion")).toHaveLength(1);
  expect(await owner.records(dogId, "dog")).toMatchObject([{ name: "Second" }]);
});

test("an edit changes only the fields that it carries", async () => {
  await owner.sync([editDog(dogId, { name: " Fig " }), editDog(dogId, { weightKg: 12.345678 })]);
  expect(await owner.records(dogId, "dog")).toMatchObject([
    { name: "Fig", weightKg: 12.345678, traits: ["floppy_ears"], birthDate: "2023-03-01" },
  ]);
});

test("a create for an id that exists changes nothing, so off stays off on a second phone", async () => {
  const generated = () =>
    change("create", "routineTask", dogId, "ear_check", {
      templateKey: "ear_check",
      slot: "midday",
      enabled: true,
      source: "breed",
    });
  const { dogs } = await owner.sync([
    generated(),
    change("edit", "routineTask", dogId, "ear_check", { enabled: false }),
  ]);
  const again = await owner.sync([generated()], { [dogId]: dogs[0].version });
  expect(again.dogs).toEqual([{ id: dogId, version: dogs[0].version, more: false, records: [] }]);
  expect(await owner.records(dogId, "routineTask")).toMatchObject([{ enabled: false }]);
});

test("a delete is final, and leaves a marker without the content", async () => {
  const { recordId, fields } = createTick(dogId);
  const ops = ["create", "delete", "create", "edit"].map((op) =>
    change(op, "completion", dogId, recordId, fields),
  );
  const reply = await owner.sync(ops);
  expect(reply.refused.map(({ id }) => id)).toEqual([ops[3].id]);
  expect(reply.dogs[0].records.filter(({ id }) => id === recordId)).toEqual([
    { kind: "completion", id: recordId, deleted: true, fields: {} },
  ]);
});

test("a deleted dog stays gone when an offline phone edits it, and that phone's other changes arrive", async () => {
  const otherDog = await owner.addDog();
  await owner.sync([change("delete", "dog", dogId, dogId)]);
  const reply = await owner.sync([
    editDog(dogId, { name: "Ghost" }),
    createDog({}, dogId),
    createTick(otherDog),
  ]);
  expect(reply.refused).toHaveLength(2);
  expect(reply.dogs.map(({ id }) => id)).toEqual([otherDog]);
  expect(await owner.records(otherDog, "completion")).toHaveLength(1);
});

test("arrival order decides, not a clock that is a year ahead", async () => {
  const tick = createTick(dogId, { value: 1, createdAt: "2099-01-01T00:00:00+02:00" });
  await owner.sync([tick]);
  await owner.sync([change("edit", "completion", dogId, tick.recordId, { value: 2 })]);
  expect(await owner.records(dogId, "completion")).toMatchObject([
    { value: 2, createdAt: "2098-12-31T22:00:00.000Z" },
  ]);
});

test("each bad change is refused alone, with its reason", async () => {
  const reasons = await owner.refusals(
    editDog(dogId, { name: "" }),
    editDog(dogId, { birthDate: "2150-01-01" }),
    createTick(dogId, { date: "2027-02-30" }),
    change("create", "constructor", dogId, "x"),
    createTick("not-a-uuid"),
    createTick(dogId),
  );
  expect(reasons).toEqual(
    ["name", "future", "date", "kind", "dogId"].map((cause) => expect.stringContaining(cause)),
  );
  expect(await owner.records(dogId, "completion")).toHaveLength(1);
});

test("another owner can neither read nor change the dog", async () => {
  const stranger = await signedIn(stack);
  const before = await owner.sync();
  const reply = await stranger.sync(
    [createDog({}, dogId), createTick(dogId), change("delete", "dog", dogId, dogId)],
    { [dogId]: 0 },
  );
  expect([reply.refused.length, reply.dogs]).toEqual([3, []]);
  expect(await owner.sync()).toEqual(before);
});

test("records come in pages, each once, when written from several phones at a time", async () => {
  await Promise.all(
    [1, 2, 3].map(() => owner.sync(Array.from({ length: 400 }, () => createTick(dogId)))),
  );
  const [first] = (await owner.sync()).dogs;
  const [second] = (await owner.sync([], { [dogId]: first.version })).dogs;
  expect([first.more, second.more]).toEqual([true, false]);
  const ticks = [...first.records, ...second.records].filter(({ kind }) => kind === "completion");
  expect([ticks.length, new Set(ticks.map(({ id }) => id)).size]).toEqual([1200, 1200]);
});

test("settings travel as edits of the user, and reach nothing else of the account", async () => {
  const before = await owner.sync();
  const fields = {
    units: "lb",
    name: "Alex",
    email: "other@example.com",
    trialEndsAt: "2099-01-01T00:00:00Z",
  };
  const reply = await owner.sync([change("edit", "user", undefined, owner.user.id, fields)]);
  expect(reply.user).toEqual({ ...before.user, units: "lb", name: "Alex" });
  expect(reply.entitlement).toEqual(before.entitlement);
});
