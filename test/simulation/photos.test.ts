import { expect, test } from "vitest";
import { deleteOwner } from "@/lib/api/household";
import { MOST_SPARES } from "@/lib/sync/spare-photos";
import { runningStack } from "../support/api";
import { newPhone, shareNewDog } from "./household";

const stack = runningStack();

test("an owner is told of a photo that was still waiting when they lost the dog", async () => {
  const [alex, sam] = [await newPhone(stack), await newPhone(stack)];
  await shareNewDog(alex, sam);
  await sam.setPhoto(20);
  const samsPlace = alex.file.owner.find(({ userId }) => userId === sam.shown.user.id);
  await deleteOwner(alex.connection, samsPlace);
  await sam.catchUp();
  expect(sam.shown.refusals).toEqual([expect.stringContaining("photo")]);
  expect(sam.files.size).toBe(0);
});

test("a phone keeps the files of only its latest accepted photos", async () => {
  const alex = await newPhone(stack);
  await alex.addDog();
  for (let n = 0; n <= MOST_SPARES; n += 1) await alex.setPhoto(20, await alex.does("addNote"));
  const [, ...latest] = alex.files.keys();
  while (await alex.sendPhoto());
  await alex.catchUp();
  expect([...alex.files.keys()]).toEqual(latest);
});
