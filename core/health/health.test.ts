import { expect, test } from "vitest";
import {
  addMedicine,
  currentCare,
  dosesOn,
  editMedicine,
  logCare,
  logDose,
  logEntries,
  logMeasurement,
  looksLikeOtherUnit,
  momentAt,
  OPEN_THE_APP,
  planReminders,
  plusDays,
  removeVaccine,
  saveVaccine,
  searchEntries,
  takeBack,
  weightChangeNote,
} from "..";
import { at, SETTINGS } from "../../test/support/care";
import { actOn, aFile, after, TODAY } from "../../test/support/dogs";

const act = actOn(TODAY);
const TOMORROW = plusDays(TODAY, 1);
const TABLET = {
  name: "Tablet",
  instructions: "",
  purpose: "",
  times: ["08:00", "20:00"],
  everyDays: 1,
  startsOn: "2027-03-01",
  endsOn: null,
};

const withMedicine = (details, file = aFile()) =>
  after(file, addMedicine(file.dog.id, { ...TABLET, ...details }, act));
const marked = (file, index, status = "given", day = TODAY) =>
  after(file, logDose(dosesOn(file, day)[index], status, act));
const dosesAre = (file, day) => dosesOn(file, day).map(({ time, state }) => `${time} ${state}`);
const reminders = (file, now = at(`${TODAY}T06:00Z`)) => planReminders([file], SETTINGS, now);

test("a course every 3 days keeps to its start, however doses are ticked, and ends by itself", () => {
  const file = marked(withMedicine({ everyDays: 3, times: ["08:00"], endsOn: "2027-03-13" }), 0);
  expect([10, 11, 12, 13, 16].map((date) => dosesOn(file, `2027-03-${date}`).length)).toEqual([
    1, 0, 0, 1, 0,
  ]);
});

test("if records disagree, given wins, in either order", () => {
  for (const order of [
    ["given", "skipped"],
    ["skipped", "given"],
  ]) {
    expect(
      dosesAre(
        order.reduce((file, status) => marked(file, 0, status), withMedicine()),
        TODAY,
      )[0],
    ).toBe("08:00 given");
  }
});

test.each([
  [
    ["09:00", "21:00"],
    ["08:00 given", "21:00 open"],
  ],
  [["20:00"], ["08:00 given", "20:00 open"]],
  [
    ["07:00", "15:00", "23:00"],
    ["08:00 given", "15:00 open", "23:00 open"],
  ],
])("new times %j leave past doses alone, and never ask for one twice", (times, today) => {
  const given = marked(withMedicine(), 0);
  const file = after(given, editMedicine(given.medicine[0], { times }, TODAY));
  expect(dosesAre(file, "2027-03-09")).toEqual(["08:00 open", "20:00 open"]);
  expect(dosesAre(file, TODAY)).toEqual(today);
  expect(dosesAre(file, TOMORROW)).toEqual(times.map((time) => `${time} open`));
});

test("ticking early cancels that reminder alone, and doses keep their time in quiet hours", () => {
  const file = withMedicine({ times: ["08:00", "23:00"], endsOn: TODAY });
  const times = (held) => reminders(held).map((reminder) => momentAt(reminder.at, "UTC").time);
  expect([times(file), times(marked(file, 1))]).toEqual([["08:00", "23:00"], ["08:00"]]);
});

test("a 02:30 dose on the night that New York skips that hour fires once, at 03:30", () => {
  const file = withMedicine({ times: ["02:30"], startsOn: "2027-03-14", endsOn: "2027-03-14" });
  const plan = reminders(file, at(TODAY, "America/New_York"));
  expect(plan.map((reminder) => momentAt(reminder.at, "America/New_York"))).toMatchObject([
    { day: "2027-03-14", time: "03:30" },
  ]);
});

test("a course without an end fills the schedule, and its last reminder asks for the app", () => {
  expect(reminders(withMedicine(), at(`${TODAY}T23:00Z`))[59].body).toContain(OPEN_THE_APP);
});

test("a vaccine's next date is a calendar item, and marking that done adds to the record", () => {
  const details = { name: "Rabies", date: TODAY, nextDue: "2028-03-09" };
  let file = aFile();
  file = after(file, saveVaccine(file, details, act));
  file = after(
    file,
    saveVaccine(file, { ...details, nextDue: "2028-04-01" }, act, file.vaccine[0]),
  );
  expect(currentCare(file)).toMatchObject([{ nextDue: "2028-04-01", item: { title: "Rabies" } }]);

  const done = logCare(file.careItem[0], "2028-04-02", act);
  expect(after(file, done).vaccine.map(({ date }) => date)).toEqual([TODAY, "2028-04-02"]);
  expect(after(file, done, takeBack(done))).toEqual(file);
  expect(currentCare(after(file, removeVaccine(file, file.vaccine[0], TODAY)))).toEqual([]);
});

test.each([
  [{}, "2026-09-10", 9, "down 10%"],
  [{}, "2026-09-10", 11, "up 10%"],
  [{}, "2026-09-10", 9.1, undefined],
  [{}, "2026-09-09", 8, undefined],
  [{ weeks: 40 }, "2027-02-01", 14, undefined],
])("%j, 10 kg on %s and %d kg today, is noted as %s", (dog, date, value, note) => {
  const file = aFile(dog);
  const weigh = (fields) => logMeasurement(file.dog.id, { type: "weight", ...fields }, act);
  const { measurement } = after(file, weigh({ date: TODAY, value }), weigh({ date, value: 10 }));
  expect(weightChangeNote(file.dog, measurement, TODAY)?.match(/\w+ \d+%/)[0]).toBe(note);
});

test("double or half the last weight is doubted", () => {
  expect([5, 5.1, 19.9, 20].map((kg) => looksLikeOtherUnit(kg, 10))).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test("journal search forgives case, accents and word order", () => {
  const entries = logEntries(
    withMedicine({ name: "Crème", purpose: "Otis’s paw" }, withMedicine()),
    "kg",
  );
  expect(searchEntries(entries, " otis's  CREME ").map(({ title }) => title)).toEqual(["Crème"]);
});

test.each([
  [1, "given", ["09:00", "21:00"], ["09:00 open", "20:00 given"]],
  [1, "given", ["07:00", "14:00", "21:00"], ["07:00 open", "14:00 open", "20:00 given"]],
  [0, "skipped", ["11:00", "20:00"], ["08:00 skipped", "11:00 open", "20:00 open"]],
])("with dose %d %s, new times %j leave the right ones open", (index, status, times, doses) => {
  const file = marked(withMedicine(), index, status);
  expect(dosesAre(after(file, editMedicine(file.medicine[0], { times }, TODAY)), TODAY)).toEqual(
    doses,
  );
});

test("a longer repeat counts from the latest dose", () => {
  const before = withMedicine({ everyDays: 3, startsOn: "2027-03-03" });
  const file = after(before, editMedicine(before.medicine[0], { everyDays: 7 }, TODAY));
  expect([9, 10, 12, 16].map((date) => dosesOn(file, plusDays(TODAY, date - 10)).length)).toEqual([
    2, 0, 0, 2,
  ]);
  expect(reminders(file)[0].target.date).toBe("2027-03-16");
});

test("a dose given twice is flagged, also when it was moved in between", () => {
  const once = marked(withMedicine({ times: ["08:00"] }), 0);
  const again = (time) => after(once, logDose({ ...dosesOn(once, TODAY)[0], time }, "given", act));
  expect(
    [once, again("08:00"), again("13:00")].map((file) => dosesOn(file, TODAY)[0].isDoubled),
  ).toEqual([false, true, true]);
});
