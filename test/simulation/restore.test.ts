import { isKeeper, nameOfDoer, remove } from "@wagday/core";
import { rm } from "node:fs/promises";
import { beforeEach, describe, expect, test } from "vitest";
import { deleteOwner } from "@/lib/api/household";
import { PAGE_SIZE } from "../../api/db/read-records";
import { createTick, runningStack } from "../support/api";
import { newPhone, shareNewDog, syncInTurn } from "./household";
import { unlessStaged } from "./network";
import { operatorOf } from "./operator";
import { dogsOf, phoneRecords, serverRecords } from "./read-state";

const stack = runningStack();
const operator = operatorOf(stack);
let alex, sam;

beforeEach(async () => {
  [alex, sam] = [await newPhone(stack), await newPhone(stack)];
});

async function loseDiskAndRestore(backup) {
  await rm(stack.mediaDir, { recursive: true });
  await operator.restore(backup);
}

async function expectEqualToServer(...phones) {
  const dogs = await serverRecords(stack);
  for (const phone of phones)
    expect(phoneRecords(phone)).toEqual(dogsOf(dogs, phone.shown.user.id));
}

/** Without the ids of people and the addresses of photos, which a restore may give anew. */
const contentOf = (phone) =>
  JSON.parse(JSON.stringify(phoneRecords(phone)), (key, value) => {
    if (key === "photoUri") return value !== null;
    return key === "by" || key.startsWith("owner/") ? undefined : value;
  });

const keeps = ({ file, shown }) => isKeeper(file, shown.user.id);
const doersSeenBy = ({ file, shown }) =>
  file.completion.map((tick) => nameOfDoer(file, shown.user.id, tick)).sort();

test("records, deletes, dogs and photos come back, though the phone is killed at every step", async () => {
  await alex.addDog();
  await alex.does("tick");
  await alex.setPhoto(20);
  await alex.catchUp();
  const backup = await operator.backUp();

  await alex.save([remove("completion", alex.file.completion[0])]);
  await alex.does("addCare");
  await alex.addDog();
  await alex.setPhoto(30, await alex.does("addNote"));
  await alex.catchUp();
  await alex.does("editNote");
  await alex.setPhoto(40);
  await alex.sendPhoto();
  const [before, reminders] = [contentOf(alex), await alex.notifier.list()];

  await loseDiskAndRestore(backup);
  for (let statements = 0; statements < 60; statements += 1) {
    alex.sql.statementsLeft = statements;
    await alex.catchUp().catch(unlessStaged);
    await alex.launch();
    expect(alex.shown.files).toHaveLength(2);
  }
  const fresh = await newPhone(stack, alex.email);
  await syncInTurn(alex, fresh);

  expect(contentOf(fresh)).toEqual(before);
  const pictured = [fresh.shown.files[0].dog, fresh.file.note[0], fresh.file.dog];
  expect(await Promise.all(pictured.map((it) => fresh.widthOfPhotoOn(it)))).toEqual([20, 30, 40]);
  expect([alex.shown.refusals, await alex.notifier.list()]).toEqual([[], reminders]);
  await expectEqualToServer(alex, fresh);
});

test("a phone that is behind the backup covers nothing in it", async () => {
  const behind = await newPhone(stack, alex.email);
  await behind.addDog();
  await behind.does("tick");
  await behind.setPhoto(20);
  await syncInTurn(behind, alex);
  await alex.save([remove("completion", alex.file.completion[0])]);
  await alex.does("editDog", 4);
  await alex.setPhoto(30);
  await alex.catchUp();
  const before = phoneRecords(alex);

  await loseDiskAndRestore(await operator.backUp());
  await syncInTurn(behind, alex);
  expect([phoneRecords(behind), phoneRecords(alex)]).toEqual([before, before]);
});

test.each(["session", "account"])(
  "a phone whose %s is newer signs in again, and has it all",
  async (newer) => {
    const backup = await operator.backUp();
    const phone = await newPhone(stack, newer === "session" ? alex.email : undefined);
    await phone.addDog();
    await phone.does("tick");
    await phone.does("editSettings");
    await phone.setPhoto(20);
    await phone.catchUp();
    await phone.does("tick");
    const before = contentOf(phone);

    await loseDiskAndRestore(backup);
    await expect(phone.catchUp()).rejects.toMatchObject({ status: 401 });
    await syncInTurn(await phone.signIn());

    expect(contentOf(phone)).toEqual(before);
    expect([doersSeenBy(phone), phone.shown.refusals]).toEqual([["you", "you"], []]);
    expect(await phone.widthOfPhotoOn(phone.file.dog)).toBe(20);
    if (newer === "account") expect(phone.shown.user.name).toBe("Alex 0");
    await expectEqualToServer(phone);
  },
);

describe.each(["keeper", "guest"])("when the %s syncs first", (first) => {
  const syncBoth = () => (first === "keeper" ? syncInTurn(alex, sam) : syncInTurn(sam, alex));

  /** Alex's phone has none of what Sam did, and the server never had the last of it. */
  async function bothGetAhead() {
    await alex.does("tick");
    await alex.catchUp();
    await sam.does("tick");
    await sam.setPhoto(20, await sam.does("addNote"));
    await sam.catchUp();
    await sam.does("tick");
    await sam.setPhoto(30);
  }

  async function expectAllBack() {
    expect([keeps(alex), keeps(sam)]).toEqual([true, false]);
    expect(doersSeenBy(sam)).toEqual(["someone", "you", "you"]);
    expect(await alex.widthOfPhotoOn(alex.file.note[0])).toBe(20);
    expect(await alex.widthOfPhotoOn(alex.file.dog)).toBe(30);
    expect(alex.shown.refusals).toEqual([]);
    await expectEqualToServer(alex, sam);
  }

  test("a dog that was shared before the backup gets both people's records back", async () => {
    await shareNewDog(alex, sam);
    const backup = await operator.backUp();
    await bothGetAhead();
    await loseDiskAndRestore(backup);
    await syncBoth();
    await expectAllBack();
    expect(sam.shown.refusals).toEqual([]);
  });

  test.each(["added", "shared"])(
    "a dog %s since stays its keeper's, and the guest's records wait for an invite",
    async (since) => {
      await alex.addDog();
      if (since === "shared") await alex.catchUp();
      const backup = await operator.backUp();
      await alex.invite(sam);
      await syncBoth();
      await bothGetAhead();

      await loseDiskAndRestore(backup);
      await syncBoth();
      expect([alex.shown.files.length, sam.shown.files.length]).toEqual([1, 0]);
      expect(sam.shown.refusals).toEqual([expect.stringContaining("a new invite to Dog 0")]);

      await alex.invite(sam);
      await syncBoth();
      await expectAllBack();
    },
  );
});

test("a guest who has only the first page of a dog doesn't take it for their own", async () => {
  await alex.addDog();
  await alex.save(Array.from({ length: PAGE_SIZE }, () => createTick(alex.file.dog.id)));
  // A new name moves the keeper's own record to the last page.
  await alex.does("editSettings");
  const backup = await operator.backUp();
  await alex.invite(sam);
  await sam.exchange();
  expect(sam.file.owner).toEqual([]);

  await loseDiskAndRestore(backup);
  await syncInTurn(sam, alex);
  expect([keeps(alex), sam.shown.files]).toEqual([true, []]);
});

test("a second restore while phones are still sending changes nothing", async () => {
  const backup = await operator.backUp();
  await shareNewDog(alex, sam);
  await alex.setPhoto(20);
  await alex.catchUp();
  await sam.does("tick");
  await loseDiskAndRestore(backup);
  await Promise.all([sam.exchange(), alex.exchange()]);

  await loseDiskAndRestore(backup);
  await syncInTurn(sam, alex);
  await alex.invite(sam);
  await syncInTurn(sam, alex);
  expect([keeps(alex), alex.file.completion.length, alex.shown.refusals]).toEqual([true, 1, []]);
  expect(await sam.widthOfPhotoOn(sam.file.dog)).toBe(20);
});

test("a dog that was handed over goes back to its old keeper, and the new one's records wait", async () => {
  await alex.addDog();
  await alex.catchUp();
  const backup = await operator.backUp();
  await alex.invite(sam);
  await deleteOwner(alex.connection, alex.file.owner[0]);
  await syncInTurn(alex, sam);
  await sam.does("tick");
  await sam.catchUp();

  await loseDiskAndRestore(backup);
  await syncInTurn(sam, alex);
  expect(sam.shown.refusals).toEqual([expect.stringContaining("a new invite")]);
  await alex.invite(sam);
  await syncInTurn(sam, alex);
  expect(alex.file.completion).toHaveLength(1);
});

test("it undoes edits to what the backup holds, and the deleting of a dog", async () => {
  await alex.addDog();
  await alex.addDog();
  await alex.catchUp();
  const before = { records: phoneRecords(alex), user: alex.shown.user };
  const backup = await operator.backUp();
  await alex.save([remove("dog", alex.file.dog)]);
  await alex.does("editDog", 4);
  await alex.does("editSettings");
  await alex.catchUp();

  await loseDiskAndRestore(backup);
  await alex.catchUp();
  expect({ records: phoneRecords(alex), user: alex.shown.user }).toEqual(before);
});

test("--epoch-only is enough after a restore by other means", async () => {
  await alex.addDog();
  await alex.catchUp();
  const before = contentOf(alex);
  await stack.ports.db.$client.query("delete from dogs");
  await operator.restore("--epoch-only");
  await alex.catchUp();
  expect(contentOf(alex)).toEqual(before);
  await expectEqualToServer(alex);
});
