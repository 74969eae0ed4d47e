import { logMeasurement, parseWeight } from "@wagday/core";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { doneOn, withCare } from "../../test/support/care";
import { actOn, aFile, after, TODAY } from "../../test/support/dogs";
import { toCsv, toJson } from "./export";

const user = { id: "u", units: "lb" };
const rowsOf = (file) => Papa.parse(toCsv(user, [file]), { header: true }).data;

test.each([
  ['=HYPERLINK("x")\nmore', '\'=HYPERLINK("x")\nmore'],
  ["+44 20", "'+44 20"],
  ["@home", "'@home"],
  ["007", "'007"],
  ["1/2", "'1/2"],
  ['Zoë’s "big", warm; bath 🛁', 'Zoë’s "big", warm; bath 🛁'],
])("the title %j reaches a spreadsheet as the text %j", (title, cell) => {
  expect(rowsOf(doneOn(withCare({ title }), TODAY))).toMatchObject([
    { Date: TODAY, Dog: "Maple", Entry: cell, By: "you" },
  ]);
});

test("a weight is a number in the owner's units, in a file marked as UTF-8", () => {
  const file = aFile();
  const weighed = after(
    file,
    logMeasurement(
      file.dog.id,
      { type: "weight", date: TODAY, value: parseWeight("55", "lb") },
      actOn(TODAY),
    ),
  );
  expect(rowsOf(weighed)).toMatchObject([{ Entry: "55 lb", Value: "55" }]);
  expect(toCsv(user, [])).toMatch(/^\uFEFFDate,/);
});

test("the JSON gives each item's real due date", () => {
  const [dog] = JSON.parse(toJson(user, null, [doneOn(withCare(), "2027-03-14")])).dogs;
  expect([dog.careItem[0].nextDue, dog.careLog.length]).toEqual(["2027-04-04", 1]);
});
