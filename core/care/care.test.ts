import fc from "fast-check";
import { expect, test } from "vitest";
import {
  careCalendar,
  currentCare,
  daysBetween,
  endCare,
  intervalAdvice,
  lateHeartwormAdvice,
  remove,
  suggestedCare,
} from "..";
import { anyDay } from "../../test/support/arbitraries";
import { doneOn, dueDate, edited, withCare } from "../../test/support/care";
import { aDog, aFile, after, TODAY } from "../../test/support/dogs";

const undoLast = (file) => after(file, remove("careLog", file.careLog.at(-1)));

test.each([
  [21, "2027-03-14", "2027-04-04"],
  [21, "2027-03-07", "2027-03-28"],
  [30, "2027-01-31", "2027-03-02"],
  [null, "2027-03-10", null],
])(
  "every %s days, done on %s, is next due on %s, and undo restores the old date",
  (intervalDays, day, next) => {
    const file = edited(doneOn(withCare({ intervalDays }), day), { title: "Renamed" });
    expect([dueDate(file), dueDate(undoLast(file))]).toEqual([next, "2027-03-10"]);
  },
);

test("the latest day decides, in whatever order logs arrive", () => {
  fc.assert(
    fc.property(
      fc.array(anyDay, { minLength: 1 }),
      fc.integer({ min: 1, max: 1100 }),
      (days, intervalDays) => {
        expect(
          daysBetween(days.toSorted().at(-1), dueDate(doneOn(withCare({ intervalDays }), ...days))),
        ).toBe(intervalDays);
      },
    ),
  );
});

test("a date that the owner sets beats earlier logs, until the next log", () => {
  const moved = edited(doneOn(withCare(), "2027-03-14"), { nextDue: "2027-03-20" });
  expect(dueDate(moved)).toBe("2027-03-20");
  expect(dueDate(edited(moved, { title: "Renamed" }))).toBe("2027-03-20");
  expect(dueDate(doneOn(moved, "2027-03-01"))).toBe("2027-03-20");
  expect(dueDate(doneOn(moved, "2027-03-21"))).toBe("2027-04-11");
  expect(dueDate(undoLast(doneOn(moved, "2027-03-21")))).toBe("2027-03-20");
});

test("the month shows logs, the next date and its repeats, and a due item stays on today", () => {
  const statesOn = (file, today, days) =>
    days.map((day) => careCalendar(file, today)(`2027-${day}`)[0]?.state);
  expect(statesOn(withCare(), "2027-03-12", ["03-10", "03-11", "03-12", "04-02"])).toEqual([
    "due",
    undefined,
    "due",
    "repeat",
  ]);
  const done = doneOn(withCare(), "2027-03-14");
  expect(statesOn(done, "2027-03-14", ["03-10", "03-14", "04-04", "04-25"])).toEqual([
    undefined,
    "done",
    "next",
    "repeat",
  ]);
  const removed = after(done, endCare(done.careItem[0], "2027-03-15"));
  expect(statesOn(removed, "2027-03-15", ["03-14", "04-04"])).toEqual(["done", undefined]);
});

test.each([
  ["nail_trim", {}, 21],
  ["flea_tick", {}, undefined],
  ["heartworm", {}, undefined],
  ["bath", {}, 42],
  ["bath", { coat: "hairless" }, 7],
  ["bath", { weeks: 6 }, undefined],
  ["grooming", { coat: "curly" }, 42],
  ["grooming", { coat: "wire" }, 56],
  ["vet_visit", {}, 365],
  ["vet_visit", { weeks: 500 }, 182],
  ["vet_visit", { weeks: 12 }, 28],
])("%s for %j starts at %s days", (type, dog, days) => {
  expect(intervalAdvice(type, aDog(dog), TODAY).preset).toBe(days);
});

test("suggestions offer the nail trim, and grooming for a long coat, once", () => {
  const offered = (file) =>
    suggestedCare(file, TODAY).map(({ details }) => [details.type, details.intervalDays]);
  expect(offered(aFile({ coat: "long" }))).toEqual([
    ["nail_trim", 21],
    ["grooming", 42],
  ]);
  expect(offered(withCare())).toEqual([]);
});

test("a late heartworm dose is never doubled, and past 14 days or unknown means the vet first", () => {
  const unknown = withCare({ type: "heartworm", intervalDays: 30 });
  const known = doneOn(unknown, "2027-02-08");
  const adviceOn = (file, day) => lateHeartwormAdvice(currentCare(file)[0], day);
  expect(adviceOn(known, "2027-03-10")).toBeNull();
  expect(adviceOn(known, "2027-03-24")).toMatch(/^Never double up.*label/);
  expect(adviceOn(known, "2027-03-25")).toMatch(/^Never double up.*phone your vet first/);
  expect(adviceOn(unknown, "2027-03-11")).toContain("phone your vet first");
});

test("an edit that leaves the date alone never changes what undo restores, or revives a one-off", () => {
  const moved = edited(doneOn(withCare(), "2027-03-01"), { nextDue: "2027-03-13" });
  expect(dueDate(undoLast(edited(doneOn(moved, "2027-03-12"), { time: "10:00" })))).toBe(
    "2027-03-13",
  );
  const again = edited(doneOn(withCare({ intervalDays: null }), "2027-03-10"), {
    nextDue: "2027-03-15",
  });
  expect(dueDate(edited(doneOn(again, "2027-03-15"), { title: "Renamed" }))).toBeNull();
});
