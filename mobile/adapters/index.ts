import { openSettings } from "expo-linking";
import { getCalendars, Weekday } from "expo-localization";
import type { Services } from "@/lib/services";
import { DateTimeInput } from "./DateTimeInput";
import { keystore } from "./keystore";
import { createNotifier } from "./notifier";
import { photoFiles } from "./photo-files";

export const phoneServices = (apiUrl: string): Services => ({
  apiUrl,
  keystore,
  photoFiles,
  notifier: createNotifier(),
  DateTimeInput,
  firstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  openSettings,
});
