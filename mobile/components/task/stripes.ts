import { categoryOf, type Task, type TaskCategory } from "@wagday/core";
import type { Stripe } from "@/components/StripedRow";

const STRIPES: Record<TaskCategory, Stripe> = {
  meal: "meal",
  health: "health",
  walk: "action",
  care: "action",
};

export const stripeOf = (task: Task): Stripe => STRIPES[categoryOf(task)];
