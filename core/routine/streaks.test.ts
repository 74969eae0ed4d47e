import { expect, test } from "vitest";
import { badgeToShow, currentRun, momentAt, twoDigits } from "..";

const march = (date) => `2027-03-${twoDigits(date)}`;
const runOn = (today, ticked) => currentRun(new Set(ticked.map(march)), march(today));
const badge = (days, date) => ({ days, date: march(date) });

test.each([
  [3, [1, 2], 2],
  [7, [1, 2, 3, 4, 5, 6], 6],
  [3, [1, 2, 3], 3],
  [4, [1, 2], 0],
  [4, [1, 2, 4], 1],
])("on day %d, with ticks on %j, the streak is %d", (today, ticked, days) => {
  expect(runOn(today, ticked).days).toBe(days);
});

test("a tick at 23:00 in New York keeps its day, and the streak, after a flight to Berlin", () => {
  const ticked = momentAt(Date.parse("2027-03-06T04:00Z"), "America/New_York").day;
  const landed = momentAt(Date.parse("2027-03-06T14:00Z"), "Europe/Berlin").day;
  expect(currentRun(new Set([march(4), ticked]), landed)).toEqual({
    days: 2,
    first: march(4),
    last: march(5),
  });
});

test("a badge shows once in a run, and again in the next", () => {
  expect(badgeToShow(runOn(2, [1, 2]), [])).toBeNull();
  expect(badgeToShow(runOn(3, [1, 2, 3]), [])).toEqual(badge(3, 3));
  expect(badgeToShow(runOn(4, [1, 2, 3, 4]), [badge(3, 3)])).toBeNull();
  expect(badgeToShow(runOn(7, [1, 2, 3, 5, 6, 7]), [badge(3, 3)])).toEqual(badge(3, 7));
});

test("crossing two sizes shows only the larger, even after an undo", () => {
  expect(badgeToShow(runOn(7, [1, 2, 3, 4, 5, 6, 7]), [])).toEqual(badge(7, 7));
  expect(badgeToShow(runOn(7, [1, 2, 3, 4, 5, 6]), [badge(7, 7)])).toBeNull();
});
