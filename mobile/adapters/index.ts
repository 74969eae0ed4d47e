import { openSettings } from "expo-linking";
import type { Services } from "@/lib/services";
import { DateTimeInput } from "./DateTimeInput";
import { keystore } from "./keystore";
import { photoFiles } from "./photo-files";

export const phoneServices = (apiUrl: string): Services => ({
  apiUrl,
  keystore,
  photoFiles,
  DateTimeInput,
  openSettings,
});
