import type { Day, Moment } from "@wagday/core";
import { create } from "zustand";
import { checkTimeZone, now } from "@/lib/now";

/** The moment that the screens show. It moves on each minute and on resume. */
export const useClock = create<Moment>(now);

export function advanceClock(): void {
  checkTimeZone();
  useClock.setState(now());
}

export const useToday = (): Day => useClock((clock) => clock.day);
