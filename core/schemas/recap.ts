import { z } from "zod";
import { orNull, text } from "./fields";

const count = z.int().min(0).max(100_000);

export const recap = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, "A month looks like 2027-03."),
  /** From 0 to 1. Null for a fresh start, or when nothing was expected. */
  completionRate: orNull(z.number().min(0).max(1)),
  bestStreak: count,
  careDone: count,
  careOverdue: count,
  scans: count,
  /** Each is a heading and a sentence, on two lines. */
  focus: z.array(text(500)).max(3),
});
