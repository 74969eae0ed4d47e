import { expect, test } from "vitest";
import { isLocked, isTrialEnding, trialEnd } from ".";

const trial = { status: "trial", trialEndsAt: trialEnd("2027-03-01T12:00:00Z"), expiresAt: null };
const paid = { ...trial, status: "active", expiresAt: "2027-04-01T12:00:00Z" };

test.each([
  [trial, "2027-03-08T11:59Z", false],
  [trial, "2027-03-08T12:00Z", true],
  [paid, "2027-04-04T11:59Z", false],
  [paid, "2027-04-04T12:00Z", true],
  [{ ...trial, status: "expired" }, "2020-01-01T00:00Z", true],
])("%j, cached, at %s is locked: %s", (entitlement, now, locked) => {
  expect(isLocked(entitlement, Date.parse(now))).toBe(locked);
});

test("the note shows in the trial's last two days only", () => {
  const shows = (entitlement, now) => isTrialEnding(entitlement, Date.parse(now));
  expect([
    shows(trial, "2027-03-06T11:59Z"),
    shows(trial, "2027-03-06T12:00Z"),
    shows(paid, "2027-03-07"),
  ]).toEqual([false, true, false]);
});
