import { RECORD_SCHEMAS } from "@wagday/core/schemas";
import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { change, client, runningStack, signedIn } from "../support/api";
import { problem } from "../support/problems";
import { household, requestFor, ROUTE_CASES, send } from "../support/route-cases";
import { shippedRoutes } from "../support/shipped-routes";
import { storedAbout } from "../support/stored";
import { createRecord, deleteOf, editOf, WRITABLE_KINDS } from "../support/valid-fields";

const SUCCESS = expect.toBeOneOf([200, 202, 204]);
const { registered, documented } = await shippedRoutes();
const routes = Object.keys(documented).sort();
const stack = runningStack();
let owner, stranger, signedOut;

async function meetEveryone() {
  [owner, stranger] = await Promise.all([household(stack, "Clementine"), household(stack)]);
  const revoked = await signedIn(stack, owner.email);
  await revoked.call("DELETE", "/auth/session");
  signedOut = [client(stack.url), revoked];
}

const marks = () => [owner.user.id, owner.dogId, owner.dogName, owner.photoId, owner.invite.id];
const ownersData = () => storedAbout(stack, marks());

/** Sends a request that must tell nothing new of the owner's, and change nothing of theirs. */
async function intrude(caller, route, request) {
  const before = await ownersData();
  const reply = await send(caller, route, request);
  // A web form shows the address that was typed into it.
  const secrets = request.form ? marks() : [...marks(), owner.email];
  expect(secrets.filter((secret) => reply.bytes.includes(secret))).toEqual([]);
  expect(await ownersData()).toEqual(before);
  return reply;
}

const intrudeBySync = (caller, json) => intrude(caller, "POST /sync", { json });

test("every registered route is in the document, and has a case here", () => {
  expect(registered.sort()).toEqual(routes);
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routes);
});

test.each(routes)("%s gives an owner's data to that owner alone", async (route) => {
  const { open, refusal = SUCCESS, forGuest } = ROUTE_CASES[route];
  expect(documented[route].security).toEqual(open ? undefined : [{ session: [] }]);
  await meetEveryone();
  const rightful = await requestFor(route, owner);
  const borrowed = await requestFor(route, owner, stranger);

  for (const caller of signedOut) {
    expect(await intrude(caller, route, open ? borrowed : rightful)).toMatchObject(
      open ? { status: refusal } : problem(401),
    );
  }
  expect((await intrude(stranger, route, borrowed)).status).toEqual(refusal);
  const meantFor = forGuest ? await signedIn(stack) : owner;
  expect((await send(meantFor, route, rightful)).status).toEqual(SUCCESS);
});

describe("inside a sync", () => {
  let removed;

  beforeAll(async () => {
    await meetEveryone();
    removed = await signedIn(stack);
    await removed.call("POST", "/invites/accept", owner.invite);
    const { id } = (await removed.records(owner.dogId, "owner")).at(-1);
    await owner.call("DELETE", `/dogs/${owner.dogId}/owners/${id}`);
  });

  async function expectRefusedToOthers(sent) {
    for (const caller of signedOut) {
      expect(await intrudeBySync(caller, { changes: [sent] })).toMatchObject(problem(401));
    }
    for (const caller of [stranger, removed]) {
      const { body } = await intrudeBySync(caller, { changes: [sent] });
      expect(body.refused).toMatchObject([{ id: sent.id }]);
    }
  }

  test.each(WRITABLE_KINDS)("only its dog's owner creates, edits or deletes a %s", async (kind) => {
    const dogId = kind === "dog" ? await owner.addDog({ name: owner.dogName }) : owner.dogId;
    const creation = createRecord(kind, dogId);
    for (const sent of [creation, editOf(creation, creation.fields), deleteOf(creation)]) {
      await expectRefusedToOthers(sent);
      // The very same change, so nobody has used up its id either.
      const before = await owner.sync();
      const after = await owner.sync([sent]);
      expect(after.refused).toEqual([]);
      if (kind !== "dog" || sent !== creation) expect(after.dogs).not.toEqual(before.dogs);
    }
  });

  test.each(WRITABLE_KINDS)("a %s's id reaches nothing under another dog", async (kind) => {
    const creation = createRecord(kind, owner.dogId);
    expect(await owner.refusals(creation)).toEqual([]);
    const moved = { ...creation, dogId: stranger.dogId };
    const edit = () => editOf(moved, moved.fields);
    const reply = await intrudeBySync(stranger, {
      changes: [edit(), moved, edit(), deleteOf(moved)],
    });
    expect(reply.status).toBe(200);
  });

  test.each(["create", "edit", "delete"])("nobody can %s a dog's owner record", async (op) => {
    const fields = { userId: stranger.user.id, joinedAt: "2020-01-01T00:00:00Z" };
    const id = op === "create" ? randomUUID() : owner.partnerPlace;
    const sent = change(op, "owner", owner.dogId, id, fields);
    await expectRefusedToOthers(sent);
    expect(await owner.refusals(sent)).toHaveLength(1);
  });

  test.each(WRITABLE_KINDS)(
    "keys among a %s's fields don't move it to another dog",
    async (kind) => {
      const keys = { dogId: owner.dogId, id: owner.dogId, userId: owner.user.id, version: 1 };
      const creation = createRecord(kind, stranger.dogId, keys);
      const { body } = await intrudeBySync(stranger, {
        changes: [creation, editOf(creation, keys)],
      });
      expect(body.refused).toEqual([]);
    },
  );

  test.each(["create", "edit", "delete"])("nobody can %s another's settings", async (op) => {
    const { id, email } = owner.user;
    const sent = change(op, "user", owner.dogId, id, { id, email, name: op });
    for (const caller of [...signedOut, stranger]) await intrudeBySync(caller, { changes: [sent] });
    expect((await owner.sync([sent])).user.name === op).toBe(op === "edit");
  });

  test.each([0, 1, 2 ** 31 - 1])("a cursor of %d opens only one's own dog", async (cursor) => {
    const cursors = { [owner.dogId]: cursor };
    for (const caller of [stranger, removed]) {
      expect((await intrudeBySync(caller, { cursors })).status).toBe(200);
    }
    expect((await owner.sync([], cursors)).dogs).toMatchObject([{ id: owner.dogId }]);
  });

  test.each(WRITABLE_KINDS.filter((kind) => "photoUri" in RECORD_SCHEMAS[kind].shape))(
    "a %s can't take another's photo, whether or not it is in use",
    async (kind) => {
      const unused = await owner.uploadPhoto();
      const recordOf = ({ dogId }, fields) =>
        createRecord(kind, kind === "dog" ? randomUUID() : dogId, fields);
      for (const photoUri of [owner.photoUri, unused]) {
        const bare = recordOf(stranger);
        const changes = [bare, editOf(bare, { photoUri }), recordOf(stranger, { photoUri })];
        const { body } = await intrudeBySync(stranger, { changes });
        expect(body.refused).toMatchObject(changes.slice(1).map(({ id }) => ({ id })));
      }
      expect(await owner.refusals(recordOf(owner, { photoUri: unused }))).toEqual([]);
    },
  );

  test("a photo's address lets nobody else see it or scan it", async () => {
    for (const mediaUrl of [owner.photoUri, await owner.uploadPhoto()]) {
      const statusesFor = async ({ call, addDog }) => {
        const scan = { dogId: await addDog(), area: "ears", mediaUrl };
        const replies = [await call("GET", mediaUrl), await call("POST", "/scans/analyze", scan)];
        return replies.map(({ status }) => status);
      };
      for (const caller of [stranger, removed])
        expect(await statusesFor(caller)).toEqual([404, 404]);
      expect(await statusesFor(owner)).toEqual([200, 200]);
    }
  });
});
