import fc from "fast-check";
import { expect, test } from "vitest";
import {
  afterQuietHours,
  daysBetween,
  momentAt,
  OPEN_THE_APP,
  planDay,
  planReminders,
  plusDays,
  tickTask,
} from "..";
import { anyClockChange, anyTime, anyZone } from "../../test/support/arbitraries";
import { at, doneOn, SETTINGS, withCare } from "../../test/support/care";
import { actOn, aFile, after, TODAY } from "../../test/support/dogs";

const NOW = at("2027-03-01T15:00Z");

function wallTimes(file, settings = SETTINGS, now = NOW) {
  return planReminders([file], settings, now).map((reminder) => {
    const { day, time } = momentAt(reminder.at, now.timeZone);
    return `${day} ${time}`;
  });
}

test.each([
  ["22:00", "07:00", "23:30", "2027-03-11 07:00"],
  ["22:00", "07:00", "06:00", "2027-03-10 07:00"],
  ["22:00", "07:00", "22:00", "2027-03-11 07:00"],
  ["22:00", "07:00", "07:00", "2027-03-10 07:00"],
  ["13:00", "15:00", "14:00", "2027-03-10 15:00"],
  ["07:00", "07:00", "23:30", "2027-03-10 23:30"],
])(
  "with quiet hours from %s to %s, %s on the 10th fires at %s",
  (quietHoursStart, quietHoursEnd, time, fires) => {
    expect(wallTimes(withCare({ time }), { quietHoursStart, quietHoursEnd })[0]).toBe(fires);
  },
);

test("a reminder that quiet hours moved past midnight survives a replan in the night", () => {
  expect(wallTimes(withCare({ time: "23:30" }), SETTINGS, at("2027-03-11T02:00Z"))[0]).toBe(
    "2027-03-11 07:00",
  );
});

test("a 09:00 item in New York stays at 09:00 across the clock change", () => {
  expect(
    wallTimes(
      doneOn(withCare(), "2027-03-01"),
      SETTINGS,
      at("2027-03-01T15:00Z", "America/New_York"),
    )[0],
  ).toBe("2027-03-22 09:00");
});

test("in any zone and across clock changes, a reminder is never early or in quiet hours", () => {
  fc.assert(
    fc.property(anyZone, anyClockChange, fc.nat(2), anyTime, (zone, change, back, time) => {
      const nextDue = plusDays(change, -back);
      const times = wallTimes(withCare({ nextDue, time }), SETTINGS, at("2027-03-01T00:00Z", zone));
      expect(times[0] >= `${nextDue} ${time}`).toBe(true);
      expect(new Set(times.map((wall) => wall.slice(11)))).toEqual(
        new Set([afterQuietHours(time, SETTINGS).time]),
      );
    }),
  );
});

test.each([
  [30, "2027-03-01", [0, 2, 7, 30, 60, 90]],
  [1, "2027-03-01", [0, 2, 7, 14, 21, 28]],
  [null, "2027-03-01", [0, 2, 7]],
  [30, "2028-03-01", [360, 390, 420]],
])(
  "every %s days, planned on %s, an item is followed up after %j days",
  (intervalDays, today, days) => {
    const times = wallTimes(withCare({ intervalDays }), SETTINGS, at(today));
    expect(times.map((wall) => daysBetween(TODAY, wall.slice(0, 10)))).toEqual(days);
  },
);

test("a reminder names the dog, and there is none when it is switched off or all done", () => {
  expect(planReminders([withCare()], SETTINGS, NOW)[0].title).toBe("Nail trim for Maple");
  expect(wallTimes(withCare({ remind: false }))).toEqual([]);
  expect(wallTimes(doneOn(withCare({ intervalDays: null }), "2027-03-01"))).toEqual([]);
});

test("10 dogs with 7 items get the 60 soonest, the last asks for the app, and more follow later", () => {
  const files = Array.from({ length: 10 }, (_, dog) =>
    [0, 1, 2, 3, 4, 5, 6].reduce(
      (file, item) => withCare({ nextDue: plusDays(TODAY, dog * 7 + item) }, file),
      aFile(),
    ),
  );
  const settings = { ...SETTINGS, morningNudge: "08:00" };
  const plan = planReminders(files, settings, NOW);
  const everyTime = files.flatMap((file) =>
    planReminders([file], SETTINGS, NOW).map((reminder) => reminder.at),
  );
  expect(plan.map((reminder) => reminder.at)).toEqual(everyTime.sort((a, b) => a - b).slice(0, 60));
  expect(plan.filter(({ body }) => body.includes(OPEN_THE_APP))).toEqual([plan[59]]);
  expect(planReminders(files, settings, momentAt(plan[59].at, "UTC"))).toHaveLength(60);
});

test("nudges are planned 3 days ahead, and not for a slot that is finished", () => {
  const [file, settings, now] = [
    aFile(),
    { ...SETTINGS, eveningNudge: "18:00" },
    at(`${TODAY}T12:00Z`),
  ];
  expect(wallTimes(file, settings, now)).toEqual([
    "2027-03-10 18:00",
    "2027-03-11 18:00",
    "2027-03-12 18:00",
  ]);
  const finished = after(
    file,
    ...planDay(file, TODAY).map((task) => tickTask(task, TODAY, actOn(TODAY))),
  );
  expect(wallTimes(finished, settings, now)[0]).toBe("2027-03-11 18:00");
});
