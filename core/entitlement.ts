import { DAY_MS } from "./days";

export const TRIAL_DAYS = 7;

export const trialEnd = (firstSignIn: string): string =>
  new Date(Date.parse(firstSignIn) + TRIAL_DAYS * DAY_MS).toISOString();
