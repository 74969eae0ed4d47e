import { beforeEach, expect, jest, test } from "@jest/globals";
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";
import { reconcile } from "@/lib/notifier";
import { checkTimeZone, now } from "@/lib/now";
import { system } from "../../test/native/expo-notifications";
import config from "../app.json";
import { createNotifier } from "./notifier";

const target = { type: "care", dogId: "d", careItemId: "c", due: "2027-03-10" };
const reminder = (id, inMinutes = 60) => ({
  id,
  at: Date.now() + inMinutes * 60_000,
  title: "Nail trim for Maple",
  body: "Due today.",
  target,
});
const many = (prefix, count) =>
  Array.from({ length: count }, (_, index) => reminder(prefix + index));

beforeEach(() => void system.reset());

test("a reminder reads back whole, so a second pass leaves the system's copy alone", async () => {
  const [notifier, plan] = [createNotifier(), [reminder("a")]];
  await reconcile(notifier, plan);
  const held = system.state.pending.get("a");
  await reconcile(notifier, plan);
  expect(await notifier.list()).toEqual(plan);
  expect(system.state.pending.get("a")).toBe(held);
  expect(Number(held.trigger.date)).toBe(plan[0].at);
});

test("replacing most of a full schedule loses none to the limit of 64", async () => {
  const [notifier, kept] = [createNotifier(), many("kept", 10)];
  await reconcile(notifier, [...kept, ...many("old", 50)]);
  const plan = [...kept, ...many("new", 50)];
  await reconcile(notifier, plan);
  expect(await notifier.list()).toEqual(plan);
});

test("a time that has just passed is skipped, and the rest are scheduled", async () => {
  expect(await reconcile(createNotifier(), [reminder("past", -1), reminder("next")])).toHaveLength(
    2,
  );
  expect([...system.state.pending.keys()]).toEqual(["next"]);
});

test("reminders show while the app is open", async () => {
  createNotifier();
  expect(await system.showsInForeground()).toBe(true);
});

test.each(["granted", "denied"])(
  "the prompt appears at once, and its answer is %s",
  async (answer) => {
    system.state.answer = answer;
    const notifier = createNotifier();
    expect([await notifier.permission(), await notifier.requestPermission()]).toEqual([
      "unasked",
      answer,
    ]);
  },
);

test("Done, pressed while the app is killed, is heard once at launch and never again", async () => {
  await reconcile(createNotifier(), [reminder("a")]);
  system.respond("a", "done");

  const heard = jest.fn();
  const stop = createNotifier().onTap(heard);
  system.respond("a", "done");
  stop();
  createNotifier().onTap(heard);
  expect(heard.mock.calls).toEqual([[{ target, isDone: true }]]);
});

test("a tap while the app runs opens its item and marks nothing", async () => {
  const [notifier, heard] = [createNotifier(), jest.fn()];
  await reconcile(notifier, [reminder("a")]);
  notifier.onTap(heard);
  system.respond("a");
  expect(heard.mock.calls).toEqual([[{ target, isDone: false }]]);
});

test("Android declares exact alarms, and offers the way to allow them", () => {
  expect(config.expo.android.permissions).toContain("android.permission.SCHEDULE_EXACT_ALARM");
  expect(!!createNotifier().openAlarmSettings).toBe(Platform.OS === "android");
});

test("the day follows the system's time zone, not the one that the engine started in", () => {
  const dayIn = (timeZone) =>
    getCalendars.mockReturnValueOnce([{ timeZone }]) && checkTimeZone() && now().day;
  expect(dayIn("Pacific/Kiritimati") > dayIn("Pacific/Pago_Pago")).toBe(true);
});
