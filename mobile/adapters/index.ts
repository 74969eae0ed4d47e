import { openSettings } from "expo-linking";
import { getCalendars, Weekday } from "expo-localization";
import type { Services } from "@/lib/services";
import { createBilling } from "./billing";
import { DateTimeInput } from "./DateTimeInput";
import { keystore } from "./keystore";
import { createNotifier } from "./notifier";
import { photoFiles } from "./photo-files";
import { sharing } from "./sharing";

export const phoneServices = (apiUrl: string): Services => ({
  apiUrl,
  keystore,
  photoFiles,
  sharing,
  billing: createBilling(),
  notifier: createNotifier(),
  DateTimeInput,
  firstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  openSettings,
});
