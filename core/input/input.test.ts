import fc from "fast-check";
import { expect, test } from "vitest";
import {
  html,
  LIMITS,
  parseWeight,
  readBirth,
  readMeasure,
  readNumber,
  spellDay,
  weightIn,
} from "..";
import { anyDay } from "../../test/support/arbitraries";

test.each([
  ["12,5", "kg", 12.5],
  ["12.5", "kg", 12.5],
  [" 12.5 kg", "kg", 12.5],
  ["12,5 KG", "lb", 12.5],
  ["１２．５", "kg", 12.5],
  ["12½ kilos", "kg", 12.5],
  ["55 lbs.", "kg", 24.9476],
  ["55", "lb", 24.9476],
  ["5 lb 8 oz", "kg", 2.4948],
  ["1,200 g", "lb", 1.2],
  ["0.1", "kg", 0.1],
  ["120", "kg", 120],
])("the weight %j with the setting %s is %d kg", (text, unit, kg) => {
  expect(parseWeight(text, unit)).toBeCloseTo(kg, 4);
});

test.each(["", "heavy", "0.09", "120.1", "-5", "1e2", "12 stone", "1,2,3", "12 5"])(
  "the weight %j is refused",
  (text) => {
    expect(parseWeight(text, "kg")).toBeNull();
  },
);

test("a weight in pounds is shown as it was typed", () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 2640 }), (tenths) => {
      expect(weightIn(parseWeight(String(tenths / 10), "lb"), "lb")).toBe(tenths / 10);
    }),
  );
});

test.each(["3600", "3,600", "3.600", "3 600", " 3600 KCAL"])("%j is 3600 kcal per kg", (text) => {
  expect(readNumber(text, LIMITS.kcalPerKg, "kcal")).toEqual({ value: 3600 });
});

test("a number that could be either is asked about, and another unit is refused", () => {
  expect(readNumber("5,500", LIMITS.gramsPerDay, "grams").problem).toBe("Is that 5.5 or 5500?");
  expect(readNumber("3 weeks", LIMITS.repeatDays, "days").problem).toContain("days");
  expect(readMeasure("breaths", "22,5", "kg").problem).toBe("Enter a whole number.");
});

test.each([
  ["2026-03-01", "2026-03-01", false],
  ["14 JAN 2025", "2025-01-14", false],
  ["January 14th, 2025", "2025-01-14", false],
  ["14/01/2025", "2025-01-14", false],
  ["1/14/2025", "2025-01-14", false],
  ["10 March 1997", "1997-03-10", false],
  ["3 months", "2026-12-10", true],
  ["About 4 years", "2023-03-10", true],
  ["10wks old", "2026-12-30", true],
  ["1,5 years", "2025-09-10", true],
  ["1 year and 6 months", "2025-09-10", true],
  ["two and a half years", "2024-09-10", true],
  ["a year", "2026-03-10", true],
  ["a year and a half", "2025-09-10", true],
  ["half a year", "2026-09-10", true],
  ["sixteen weeks", "2026-11-18", true],
  ["3-4 years", "2023-09-10", true],
  ["4 years ish", "2023-03-10", true],
  ["March 2021", "2021-03-15", true],
  ["2021", "2021-07-02", true],
])("the birthday or age %j is %s", (text, birthDate, birthDateEstimated) => {
  expect(readBirth(text, "2027-03-10")).toEqual({ value: { birthDate, birthDateEstimated } });
});

test.each([
  ["01/02/2025", "either way round"],
  ["4", "weeks, months or years"],
  ["14 Jan 25", "year in full"],
  ["30 Feb 2025", "isn’t on the calendar"],
  ["11 March 2027", "in the future"],
  ["9 March 1997", "more than 30 years"],
  ["99999999999 years", "more than 30 years"],
  ["young", "an age like"],
])("the birthday or age %j is refused with its cause", (text, cause) => {
  expect(readBirth(text, "2027-03-10").problem).toContain(cause);
});

test("a spelled birthday reads back, and no text throws", () => {
  fc.assert(
    fc.property(anyDay, fc.string(), (day, noise) => {
      expect(readBirth(spellDay(day), "2031-01-01").value.birthDate).toBe(day);
      expect(readBirth(noise, day)).toBeDefined();
    }),
  );
});

test("text put into markup stays text", () => {
  expect(html`<p>${[`<b a="'">&`, html`<i></i>`]}</p>`.markup).toBe(
    "<p>&#60;b a=&#34;&#39;&#34;&#62;&#38;<i></i></p>",
  );
});
