import { beforeEach, expect, test } from "vitest";
import { change, createTick, later, runningStack, signedIn } from "../../test/support/api";

const stack = runningStack();
let alex, sam, dogId;

const invite = async (by = alex) => (await by.call("POST", "/invites", { dogIds: [dogId] })).body;
const accept = (who, { code }) => who.call("POST", "/invites/accept", { code });
const dogIdsOf = async (who) => (await who.sync()).dogs.map(({ id }) => id);
const placeOf = async (who) =>
  (await who.records(dogId, "owner")).find(({ userId }) => userId === who.user.id).id;
const removal = async (by, who) =>
  (await by.call("DELETE", `/dogs/${dogId}/owners/${await placeOf(who)}`)).status;

beforeEach(async () => {
  [alex, sam] = [await signedIn(stack), await signedIn(stack)];
  await alex.sync([change("edit", "user", undefined, alex.user.id, { name: "Alex" })]);
  dogId = await alex.addDog({ photoUri: await alex.uploadPhoto() });
});

test("an invite shows who and what, and opens only the chosen dog", async () => {
  const [kept, sams] = [await alex.addDog(), await sam.addDog()];
  const { code, link } = await invite();
  expect((await sam.call("GET", link)).body).toContain(code);
  const preview = await sam.call("POST", "/invites/preview", {
    code: ` ${code.toLowerCase().replace(/.{4}/, "$&-")}`,
  });
  expect(preview.body).toEqual({ inviterName: "Alex", dogs: [{ id: dogId, name: "Maple" }] });
  await accept(sam, { code });
  expect([await dogIdsOf(alex), await dogIdsOf(sam)]).toEqual([
    [dogId, kept],
    [sams, dogId],
  ]);
  expect(JSON.stringify(await sam.sync())).not.toContain(alex.user.email);
});

test("a wrong, used, withdrawn or expired code gets the same message", async () => {
  const [used, withdrawn, old] = [await invite(), await invite(), await invite()];
  const raced = await Promise.all([sam, await signedIn(stack)].map((who) => accept(who, used)));
  expect(raced.map(({ status }) => status).sort()).toEqual([200, 404]);
  await alex.call("DELETE", `/invites/${withdrawn.id}`);
  later(6.99 * 86_400_000);
  expect((await alex.call("GET", "/invites")).body).toMatchObject([{ id: old.id }]);
  later(0.02 * 86_400_000);

  const jo = await signedIn(stack);
  for (const each of [{ code: "WRONG234" }, used, withdrawn, old]) {
    expect((await accept(jo, each)).body).toMatchObject({
      status: 404,
      detail: expect.stringContaining("wrong, used or expired"),
    });
  }
});

test("tries are limited to 20 an hour", async () => {
  for (let count = 0; count < 20; count += 1)
    expect((await accept(sam, { code: "WRONG234" })).status).toBe(404);
  expect((await accept(sam, await invite())).status).toBe(429);
});

test("a dog has at most 8 people, and neither a refusal nor its own maker uses an invite up", async () => {
  const ninth = await invite();
  expect((await accept(alex, ninth)).status).toBe(409);
  const joined = [];
  while (joined.length < 7) {
    joined.push(await signedIn(stack));
    expect((await accept(joined.at(-1), await invite())).status).toBe(200);
  }
  expect([(await invite()).status, (await accept(sam, ninth)).status]).toEqual([409, 409]);
  await removal(joined[0], joined[0]);
  expect((await accept(sam, ninth)).status).toBe(200);
});

test("the server sets who did something from the token", async () => {
  await accept(sam, await invite());
  const tick = createTick(dogId, { by: await placeOf(alex) });
  await sam.sync([tick, change("edit", "completion", dogId, tick.recordId, tick.fields)]);
  expect(await alex.records(dogId, "completion")).toMatchObject([{ by: await placeOf(sam) }]);
});

test("only the keeper removes others or deletes the dog, and removal takes photos and invites too", async () => {
  await accept(sam, await invite());
  const [{ photoUri }] = await sam.records(dogId, "dog");
  const backDoor = await invite(sam);
  expect(await removal(sam, alex)).toBe(403);
  expect(
    await sam.refusals(
      change("delete", "dog", dogId, dogId),
      change("delete", "owner", dogId, await placeOf(alex)),
    ),
  ).toHaveLength(2);
  expect((await sam.call("GET", photoUri)).status).toBe(200);

  expect(await removal(alex, sam)).toBe(204);
  expect([
    await dogIdsOf(sam),
    (await sam.call("GET", photoUri)).status,
    (await accept(sam, backDoor)).status,
  ]).toEqual([[], 404, 404]);
  expect(await removal(alex, alex)).toBe(409);
});

test("when the keeper leaves, the dog passes on", async () => {
  await accept(sam, await invite());
  expect(await removal(alex, alex)).toBe(204);
  expect(await sam.refusals(change("delete", "dog", dogId, dogId))).toEqual([]);
});
