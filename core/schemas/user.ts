import { z } from "zod";
import { PLANS } from "../entitlement";
import { LIMITS } from "../limits";
import { WEIGHT_UNITS } from "../vocabulary";
import { clockTime, instant, text, uuid } from "./fields";

const EMAIL_MESSAGE = "Enter an email address, like alex@example.com.";

export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);

export const userSettings = z.object({
  name: text(LIMITS.nameLength).nullable(),
  tourSeen: z.boolean(),
  units: z.enum(WEIGHT_UNITS),
  quietHoursStart: clockTime,
  quietHoursEnd: clockTime,
  morningNudge: clockTime.nullable(),
  middayNudge: clockTime.nullable(),
  eveningNudge: clockTime.nullable(),
});

export const user = userSettings.extend({ id: uuid, email: z.string(), createdAt: instant });

export const entitlement = z.object({
  userId: uuid,
  status: z.enum(["trial", "active", "expired"]),
  trialEndsAt: instant,
  plan: z.enum(PLANS).nullable(),
  expiresAt: instant.nullable(),
});
