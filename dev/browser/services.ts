import { TextInput } from "react-native";
import { showNote } from "@/lib/notes";
import type { Services } from "@/lib/services";
import { useLinks } from "@/stores/links";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { devBilling } from "../stand-ins/billing";
import { devNotifier } from "../stand-ins/notifier";
import { DateTimeInput } from "./DateTimeInput";
import { photoFiles } from "./photo-files";
import { sharing } from "./sharing";

interface WeekLocale {
  getWeekInfo(): { firstDay: number };
}

function actLikeAPhone(): void {
  // The sheet's input calls this on blur, and react-native-web has only the older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // Links arrive in the hash. expo-linking reads the address when a message comes.
  addEventListener("hashchange", () => postMessage("link"));
  // Only one tab can hold the database, and a tab that failed to get it needs a reload.
  useSession.subscribe(
    ({ phase }, before) =>
      phase === "storage-unavailable" && phase === before.phase && location.reload(),
  );
  addEventListener("storage", ({ key, newValue }) => {
    if (key === "keystore" && newValue) useSession.setState({ phase: "storage-unavailable" });
  });
  const forgetLink = (): void => history.replaceState(null, "", "/");
  useLinks.subscribe(forgetLink);
  usePreferences.subscribe(
    ({ inviteCode }) => inviteCode && location.hash.includes(inviteCode) && forgetLink(),
  );
}

export function browserServices(apiUrl: string): Services {
  actLikeAPhone();
  return {
    apiUrl,
    photoFiles,
    sharing,
    billing: devBilling,
    notifier: devNotifier,
    DateTimeInput,
    keystore: {
      read: async () => localStorage.getItem("keystore"),
      write: async (secret) => localStorage.setItem("keystore", secret),
      clear: async () => localStorage.removeItem("keystore"),
    },
    // expo-localization numbers the days differently in a browser than on a phone.
    firstWeekday: () =>
      (new Intl.Locale(navigator.language) as unknown as WeekLocale).getWeekInfo().firstDay % 7,
    openSettings: () =>
      showNote({
        title: "On a phone, this opens Settings.",
        text: "Here, use the address bar’s site controls.",
      }),
  };
}
