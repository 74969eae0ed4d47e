import { TextInput } from "react-native";
import { showNote } from "@/lib/notes";
import type { Services } from "@/lib/services";
import { useLinks } from "@/stores/links";
import { DateTimeInput } from "./DateTimeInput";
import { photoFiles } from "./photo-files";

function actLikeAPhone(): void {
  // The sheet's input calls this on blur, and react-native-web has only the older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // Links arrive in the hash. expo-linking reads the address when a message comes.
  addEventListener("hashchange", () => postMessage("link"));
  useLinks.subscribe(() => history.replaceState(null, "", "/"));
}

export function browserServices(apiUrl: string): Services {
  actLikeAPhone();
  return {
    apiUrl,
    photoFiles,
    DateTimeInput,
    keystore: {
      read: async () => localStorage.getItem("keystore"),
      write: async (secret) => localStorage.setItem("keystore", secret),
      clear: async () => localStorage.removeItem("keystore"),
    },
    openSettings: () =>
      showNote({
        title: "On a phone, this opens Settings.",
        text: "Here, use the address bar’s site controls.",
      }),
  };
}
