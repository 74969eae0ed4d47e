import {
  addCare,
  currentCare,
  editCare,
  emptyFile,
  endCare,
  logCare,
  planReminders,
  plusDays,
  remove,
} from "@wagday/core";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { memoryNotifier } from "../../dev/stand-ins/notifier";
import { anyTime, anyZone } from "../../test/support/arbitraries";
import { at, edited, SETTINGS, TRIM, withCare } from "../../test/support/care";
import { actOn, aDog, after, TODAY } from "../../test/support/dogs";
import { phoneWith } from "../../test/support/local-db";
import { reconcile } from "./notifier";

const planFor = (file) => planReminders([file], SETTINGS, at("2027-03-01"));

const anyStep = fc.record({
  action: fc.constantFrom("add", "add", "edit", "done", "done", "undo", "remove"),
  pick: fc.nat(),
  wait: fc.nat(15),
  days: fc.nat(40),
  time: anyTime,
  zone: anyZone,
});

function changesFor({ action, pick, days, time }, file, today) {
  const statuses = currentCare(file);
  const status = statuses[pick % statuses.length];
  const details = { ...TRIM, time, nextDue: plusDays(today, days), intervalDays: days || null };
  if (action === "add" || !status) return [addCare(file.dog.id, details, actOn(today))];
  if (action === "edit") return editCare(status, details, today);
  if (action === "done") return logCare(status.item, plusDays(today, -days), actOn(today));
  return action === "undo"
    ? status.lastLogs.map((log) => remove("careLog", log))
    : endCare(status.item, today);
}

test("after any edits, ticks, undos and deletes, the schedule is the plan for the whole history", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 25 }), async (steps) => {
      const [dog, notifier] = [aDog(), memoryNotifier()];
      const phone = await phoneWith(dog);
      let [whole, today] = [emptyFile(dog), TODAY];
      for (const step of steps) {
        today = plusDays(today, step.wait);
        const changes = changesFor(step, await phone.fileOn(today), today);
        await phone.save(changes);
        whole = after(whole, changes);
        const now = at(`${today}T09:30Z`, step.zone);
        await reconcile(notifier, planReminders([await phone.fileOn(today)], SETTINGS, now));
        expect(new Set(await notifier.list())).toEqual(
          new Set(planReminders([whole], SETTINGS, now)),
        );
      }
    }),
    { numRuns: 40 },
  );
});

test("an item edited three times has one reminder for its due date, and another pass changes nothing", async () => {
  const notifier = memoryNotifier();
  let file = withCare();
  for (const time of ["10:00", "11:00", "12:00"])
    await reconcile(notifier, planFor((file = edited(file, { time }))));
  expect(
    (await notifier.list()).filter((reminder) => reminder.at < Date.parse("2027-03-11")),
  ).toMatchObject([{ at: Date.parse("2027-03-10T12:00Z") }]);

  const calls = [vi.spyOn(notifier, "schedule"), vi.spyOn(notifier, "cancel")];
  await reconcile(notifier, planFor(file));
  expect(calls.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("a schedule that the system emptied comes back, and one refusal costs only that reminder", async () => {
  const [notifier, plan] = [memoryNotifier(), planFor(withCare())];
  await reconcile(notifier, plan);
  await notifier.cancelAll();
  vi.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("refused"));
  expect(await reconcile(notifier, plan)).toEqual(plan.slice(1));
  expect(await reconcile(notifier, plan)).toEqual(plan);
  expect(await notifier.list()).toHaveLength(plan.length);
});
