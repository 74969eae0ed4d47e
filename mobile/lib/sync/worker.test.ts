import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createWorker } from "./worker";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test("calls during a run lead to one more run, never to two at once", async () => {
  const step = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 100, false)));
  const worker = createWorker(step);
  const runs = [worker.run(), worker.run(), worker.run()];
  expect(step).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1000);
  expect(step).toHaveBeenCalledTimes(2);
  expect(await Promise.all(runs)).toEqual([true, true, true]);
});

test("it backs off, never gives up, and rests once it has succeeded", async () => {
  const step = vi.fn().mockRejectedValue(new Error("offline"));
  expect(await createWorker(step).run()).toBe(false);
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(step.mock.calls.length).toBeGreaterThan(60);
  expect(step.mock.calls.length).toBeLessThan(130);

  step.mockClear().mockResolvedValue(false);
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(step).toHaveBeenCalledTimes(1);
});
