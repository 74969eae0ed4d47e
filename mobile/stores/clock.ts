import type { Day, Moment } from "@wagday/core";
import { create } from "zustand";
import { now } from "@/lib/now";

/** The moment that the screens show. It moves on each minute and on resume. */
export const useClock = create<Moment>(now);

export const advanceClock = (): void => useClock.setState(now());

export const useToday = (): Day => useClock((clock) => clock.day);
