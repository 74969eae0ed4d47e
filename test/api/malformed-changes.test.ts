import { ENDS_BEFORE_START } from "@wagday/core";
import { RECORD_SCHEMAS, userSettings } from "@wagday/core/schemas";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { change, createTick, runningStack, signedIn } from "../support/api";
import { anyJson, ODD_JSON, ODD_TEXTS, pathsIn, withOdd } from "../support/odd-values";
import {
  createRecord,
  deleteOf,
  editOf,
  VALID_FIELDS,
  WRITABLE_KINDS,
} from "../support/valid-fields";

const ODD = [...ODD_JSON, ...fc.sample(anyJson, 5)];
const stack = runningStack();
let owner, dogId, cursors;

beforeEach(async () => {
  owner = await signedIn(stack);
  dogId = await owner.addDog();
  cursors = {};
});

/** Sends changes, given as JSON text, ahead of a good one that must arrive. Gives the refusals. */
async function sendAheadOfTick(changes, label) {
  const tick = createTick(dogId);
  const request = withOdd({ cursors }, ["changes"], `[${[...changes, JSON.stringify(tick)]}]`);
  const { status, body } = await owner.call("POST", "/sync", request);
  expect(status, `${label}: ${body.detail}`).toBe(200);
  const page = body.dogs.find(({ id }) => id === dogId);
  expect(page.records.at(-1).id, label).toBe(tick.recordId);
  expect({}.polluted).toBeUndefined();
  cursors[dogId] = page.version;
  return body.refused;
}

/** The fields as a whole, each one, and each value inside one. */
const fieldPaths = (schema, fields) => [
  [],
  ...Object.keys(schema.shape).flatMap((name) => pathsIn({ [name]: fields[name] })),
];

test.each(WRITABLE_KINDS)("no value in any field of a %s blocks the next change", async (kind) => {
  const existing = createRecord(kind, dogId);
  expect(await owner.refusals(existing)).toEqual([]);
  for (const [turn, path] of fieldPaths(RECORD_SCHEMAS[kind], VALID_FIELDS[kind]).entries()) {
    const [name] = path;
    // Creates and edits share each field's check, so they take the values in turns.
    const valid = ODD.map((_, index) =>
      (index + turn) % 2
        ? createRecord(kind, kind === "dog" ? randomUUID() : dogId)
        : editOf(existing, { [name]: existing.fields[name] }),
    );
    const changes = valid.map((each, index) => withOdd(each, ["fields", ...path], ODD[index]));
    const refused = (await sendAheadOfTick(changes, path.join("."))).map(({ id }) => id);
    expect(refused).not.toEqual([]);
    // Otherwise the limit on dogs would refuse the next ones, before they reached their table.
    const newDogs = valid.filter((each) => each.dogId !== dogId && !refused.includes(each.id));
    if (newDogs.length > 0) await owner.sync(newDogs.map(deleteOf), cursors);
  }
});

test("no value in any setting blocks the next change", async () => {
  for (const path of fieldPaths(userSettings, {})) {
    const edit = () => change("edit", "user", undefined, owner.user.id);
    const changes = ODD.map((odd) => withOdd(edit(), ["fields", ...path], odd));
    expect(await sendAheadOfTick(changes, path.join("."))).not.toEqual([]);
  }
});

test.each(["kind", "dogId", "recordId"])(
  "no text as its %s blocks the next change",
  async (key) => {
    const changes = ["create", "edit", "delete"].flatMap((op) =>
      ODD_TEXTS.map((odd) => JSON.stringify({ ...createTick(dogId), op, [key]: odd })),
    );
    expect(await sendAheadOfTick(changes, key)).not.toEqual([]);
  },
);

test.each([
  ["dog", ["traits"]],
  ["medicine", ["times"]],
  ["scan", ["result", "causes"]],
])("a %s with half a million %s is refused alone", async (kind, path) => {
  const huge = withOdd(
    createRecord(kind, dogId),
    ["fields", ...path],
    `[${"0,".repeat(500_000)}0]`,
  );
  expect(await sendAheadOfTick([huge], kind)).toHaveLength(1);
});

test.each([
  ["measurement", { value: 121 }, { value: 120 }, "not a possible value"],
  ["measurement", { type: "shape" }, { type: "shape", value: 5 }, "not a possible value"],
  ["medicine", { endsOn: "2027-01-04" }, { endsOn: "2027-01-05" }, ENDS_BEFORE_START],
  ["medicine", { startsOn: "2027-01-21" }, { startsOn: "2027-01-20" }, ENDS_BEFORE_START],
])("an edit of a %s to %o is judged with its stored fields", async (kind, wrong, right, reason) => {
  const creation = createRecord(kind, dogId);
  const before = await owner.sync([creation]);
  expect(await owner.refusals(editOf(creation, wrong))).toEqual([expect.stringContaining(reason)]);
  expect(await owner.sync()).toEqual(before);
  expect(await owner.refusals(editOf(creation, right))).toEqual([]);
  expect(await owner.records(dogId, kind)).toMatchObject([right]);
});
