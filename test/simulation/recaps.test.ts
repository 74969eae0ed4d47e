import { addCare, currentCare, editCare, endCare } from "@wagday/core";
import { beforeEach, expect, test } from "vitest";
import { runningStack } from "../support/api";
import { TRIM } from "../support/care";
import { newPhone, shareNewDog, syncInTurn } from "./household";
import { phoneRecords } from "./read-state";

const stack = runningStack();
let alex, sam;

// Sam's clock stays in March, so only Alex's phone can correct April.
beforeEach(async () => {
  [alex, sam] = [await newPhone(stack), await newPhone(stack)];
  await shareNewDog(alex, sam);
  alex.clock.ms = Date.parse("2027-06-10");
});

const addTrim = () => sam.save([addCare(sam.file.dog.id, TRIM, sam.now)]);
const moveTrim = (phone, nextDue, today) =>
  phone.save(editCare(currentCare(phone.file)[0], { ...TRIM, nextDue }, today));

async function overdueInAprilAfter(...syncing) {
  await syncInTurn(...syncing);
  // The second pass follows the recaps' own way back from the server.
  for (let pass = 0; pass < 2; pass += 1) {
    await alex.generateRecords();
    await alex.catchUp();
  }
  return phoneRecords(alex)[alex.file.dog.id]["recap/2027-04"].careOverdue;
}

test("a recap is corrected for a care item that arrives late", async () => {
  expect(await overdueInAprilAfter(alex)).toBe(0);
  await addTrim();
  expect(await overdueInAprilAfter(sam, alex)).toBe(1);
});

test("and when another phone ends the item on a later day", async () => {
  await addTrim();
  await syncInTurn(sam, alex);
  await alex.save(endCare(alex.file.careItem[0], "2027-04-05"));
  expect(await overdueInAprilAfter(alex)).toBe(0);
  await sam.save(endCare(sam.file.careItem[0], "2027-05-05"));
  expect(await overdueInAprilAfter(sam, alex)).toBe(1);
});

test.each(["2027-04-05", "2027-05-05"])(
  "and when another phone also moves it, on %s",
  async (day) => {
    await addTrim();
    await syncInTurn(sam, alex);
    await moveTrim(alex, "2027-09-01", "2027-04-05");
    expect(await overdueInAprilAfter(alex)).toBe(0);
    await moveTrim(sam, day, day);
    expect(await overdueInAprilAfter(sam, alex)).toBe(1);
  },
);
