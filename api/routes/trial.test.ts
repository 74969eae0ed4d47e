import { DAY_MS, isTrialEnding, TRIAL_DAYS } from "@wagday/core";
import { expect, test } from "vitest";
import { later, runningStack, signedIn } from "../../test/support/api";
import { entitlementOf, scanStatus, statusOf, verify } from "../../test/support/stores";
import { buildApp } from "../app";
import { MINUTE_MS } from "../services/time";

const stack = runningStack();

test("the trial ends by the server's clock, and then only scans are refused", async () => {
  const owner = await signedIn(stack);
  later(TRIAL_DAYS * DAY_MS - MINUTE_MS);
  expect([await statusOf(owner), await scanStatus(owner)]).toEqual(["trial", 200]);
  later(2 * MINUTE_MS);
  expect([await statusOf(owner), await scanStatus(owner)]).toEqual(["expired", 402]);
  expect((await owner.sync()).dogs).toHaveLength(2);
  expect((await owner.call("GET", await owner.uploadPhoto())).status).toBe(200);
});

test("signing in again doesn't restart the trial", async () => {
  const owner = await signedIn(stack);
  const first = await entitlementOf(owner);
  later(8 * DAY_MS);
  const again = await signedIn(stack, owner.user.email);
  expect(await entitlementOf(again)).toEqual({ ...first, status: "expired" });
});

test("the real routes agree with what the dev route sets", async () => {
  const owner = await signedIn(stack);
  for (const [status, ...expected] of [
    ["active", "active", false, 200],
    ["trial-ending", "trial", true, 200],
    ["trial", "trial", false, 200],
    ["expired", "expired", false, 402],
  ]) {
    const reply = await owner.call("POST", "/dev/entitlement", { userId: owner.user.id, status });
    expect(reply.status).toBe(204);
    const { entitlement } = await owner.sync();
    const isEnding = isTrialEnding(entitlement, Date.now());
    expect([entitlement.status, isEnding, await scanStatus(owner)]).toEqual(expected);
  }
  const buy = (plan) =>
    verify(owner, { store: "apple", receipt: `stand-in:${plan}:${owner.user.id}` });
  expect((await buy("weekly")).status).toBe(422);
  expect(await buy("monthly")).toMatchObject({ status: "active", plan: "monthly" });
});

test("the shipped API has no dev route", async () => {
  const api = await buildApp(stack.ports);
  expect((await api.inject({ method: "POST", url: "/dev/entitlement" })).statusCode).toBe(404);
  expect((await api.inject("/openapi.json")).json().paths).toHaveProperty(["/billing/verify"]);
  await api.close();
});
