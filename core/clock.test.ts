import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { anyClockChange, anyDay, anyTime, anyZone } from "../test/support/arbitraries";
import {
  daysBetween,
  instantOf,
  lastDayOf,
  momentAt,
  monthsBetween,
  plusDays,
  readBirth,
  spellDay,
} from ".";

afterEach(() => vi.unstubAllEnvs());

test("day arithmetic is the same in every time zone and across clock changes", () => {
  fc.assert(
    fc.property(
      anyZone,
      fc.oneof(anyDay, anyClockChange),
      fc.integer({ min: -1100, max: 1100 }),
      (zone, day, days) => {
        vi.stubEnv("TZ", zone);
        expect(daysBetween(day, plusDays(day, days))).toBe(days);
      },
    ),
  );
});

test("a birth date entered in Los Angeles is the same date in Auckland", () => {
  vi.stubEnv("TZ", "America/Los_Angeles");
  const { birthDate } = readBirth("1 March 2026", "2027-01-08").value;
  vi.stubEnv("TZ", "Pacific/Auckland");
  expect([birthDate, spellDay(birthDate)]).toEqual(["2026-03-01", "1 Mar 2026"]);
});

test("months know their length", () => {
  expect(["2027-02", "2028-02", "2027-12"].map(lastDayOf)).toEqual([
    "2027-02-28",
    "2028-02-29",
    "2027-12-31",
  ]);
  expect(["2027-02-27", "2027-02-28"].map((day) => monthsBetween("2027-01-31", day))).toEqual([
    0, 1,
  ]);
});

test("a wall time comes back as itself, or at most an hour later when the clocks skip it", () => {
  fc.assert(
    fc.property(anyZone, fc.oneof(anyDay, anyClockChange), anyTime, (zone, day, time) => {
      const back = momentAt(instantOf(day, time, zone), zone);
      const minutesLate =
        (Date.parse(`${back.day}T${back.time}Z`) - Date.parse(`${day}T${time}Z`)) / 60_000;
      expect(time < "03:00" ? [0, 30, 60] : [0]).toContain(minutesLate);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ["2027-03-14", "02:30", "2027-03-14T07:30:00.000Z"],
  ["2027-11-07", "01:30", "2027-11-07T05:30:00.000Z"],
  ["2027-11-07", "09:00", "2027-11-07T14:00:00.000Z"],
])("in New York, %s %s is %s", (day, time, instant) => {
  expect(new Date(instantOf(day, time, "America/New_York")).toISOString()).toBe(instant);
});
