import fc from "fast-check";
import { expect, test } from "vitest";
import {
  changeTask,
  daysFrom,
  editDog,
  endCare,
  planDay,
  recapHeadline,
  skipTask,
  summariseMonth,
  tickTask,
} from "..";
import { anyDog } from "../../test/support/arbitraries";
import { doneOn, edited, withCare } from "../../test/support/care";
import { actOn, aFile, after } from "../../test/support/dogs";

// Six daily tasks, a weekly ear check and a brush every 3 days.
const DOG = { addedOn: "2027-04-01", energy: "high", coat: "double", traits: ["floppy_ears"] };
const APRIL = daysFrom("2027-04-01", "2027-04-30");
const MAY = "2027-05-03";

const april = (file, today = MAY) => summariseMonth(file, "2027-04", today);
const task = (file, id) => planDay(file, APRIL[0]).find((each) => each.id === id);
const dailyIds = (file) =>
  planDay(file, APRIL[0]).flatMap(({ id, everyDays }) => (everyDays === 1 ? id : []));
const ticked = (file, ids, days) =>
  after(file, ...ids.flatMap((id) => days.map((day) => tickTask(task(file, id), day, actOn(day)))));

test("150 daily, 5 weekly and 7 three-day ticks in a 30-day month are 161 of 194", () => {
  let file = aFile(DOG);
  file = ticked(file, dailyIds(file), APRIL.slice(0, 25));
  file = ticked(ticked(file, ["ear_check"], APRIL.slice(0, 5)), ["brush"], APRIL.slice(0, 7));
  expect(april(file)).toMatchObject({ completionRate: 161 / 194, bestStreak: 25 });
});

test("a dog added on the 21st expects 64, and doing everything since is 100%", () => {
  const file = aFile({ ...DOG, addedOn: "2027-04-21" });
  expect(april(ticked(file, ["breakfast"], [APRIL[25]])).completionRate).toBe(1 / 64);
  const diligent = APRIL.slice(20).reduce(
    (held, day) =>
      ticked(
        held,
        planDay(held, day).flatMap(({ id, state }) => (state === "open" ? id : [])),
        [day],
      ),
    file,
  );
  expect(april(diligent).completionRate).toBe(1);
});

test("hidden and skipped days are not in force, a ticked day always is, and two ticks count once", () => {
  let file = aFile(DOG);
  file = after(
    file,
    changeTask(file, task(file, "teeth"), { enabled: false }, "2027-04-11"),
    skipTask(task(file, "dinner"), APRIL[3], actOn(APRIL[3])),
  );
  file = after(file, changeTask(file, task(file, "teeth"), { enabled: true }, "2027-04-21"));
  file = ticked(file, ["teeth", "teeth"], ["2027-04-15"]);
  expect(april(file).completionRate).toBe(1 / (194 - 10 - 1 + 1));
});

test("in the running month, today counts only what is done", () => {
  expect(april(ticked(aFile(DOG), ["breakfast"], [APRIL[1]]), APRIL[1]).completionRate).toBe(1 / 7);
});

test("no change made later alters the month's figures", () => {
  const before = withCare(
    { nextDue: "2027-04-30" },
    ticked(aFile(DOG), ["breakfast", "brush"], APRIL.slice(0, 9)),
  );
  fc.assert(
    fc.property(anyDog, (other) => {
      const { size, coat, energy, traits, birthDate } = aFile(other).dog;
      let file = after(
        before,
        editDog(before.dog, { size, coat, energy, traits, birthDate }, actOn(MAY)),
        changeTask(before, task(before, "dinner"), { enabled: false }, MAY),
      );
      file = doneOn(edited(file, { nextDue: "2027-06-01", intervalDays: 5 }, MAY), MAY);
      file = after(file, endCare(file.careItem[0], MAY));
      expect({ ...april(file), focus: [] }).toEqual({
        ...april(before),
        careOverdue: 1,
        focus: [],
      });
    }),
    { numRuns: 30 },
  );
});

test("the best streak and care done count only the month's own days", () => {
  const file = doneOn(
    withCare({}, ticked(aFile(DOG), ["dinner"], daysFrom("2027-03-20", "2027-04-02"))),
    "2027-03-30",
    "2027-04-20",
    "2027-04-20",
  );
  expect(april(file)).toMatchObject({ bestStreak: 2, careDone: 1, careOverdue: 0 });
});

test("a month with no activity is a fresh start, without a percentage", () => {
  const recap = april(aFile(DOG));
  expect([recap.completionRate, recapHeadline(recap, "Maple").title]).toEqual([
    null,
    "A fresh start",
  ]);
});

test("any month has one to three ideas, and no blame", () => {
  fc.assert(
    fc.property(
      anyDog,
      fc.subarray(APRIL),
      fc.constantFrom("nail_trim", "heartworm", "bath"),
      (dog, days, type) => {
        const recap = april(withCare({ type }, ticked(aFile(dog), ["breakfast"], days)));
        expect([1, 2, 3]).toContain(new Set(recap.focus).size);
        expect(JSON.stringify([recap.focus, recapHeadline(recap, "Maple")])).not.toMatch(
          /\b(miss|fail|forg[oe]t|overdue|late\b|should|only)/i,
        );
      },
    ),
    { numRuns: 40 },
  );
});
