import { addEventListener, getInitialURL } from "expo-linking";
import { create } from "zustand";
import { finishTour, usePreferences } from "./preferences";
import { useSession } from "./session";

/** What links have brought, until a screen has dealt with it. */
interface Links {
  signInToken: string | null;
}

export const useLinks = create<Links>(() => ({ signInToken: null }));

function receiveLink(url: string | null): void {
  const inviteCode = url?.match(/\/invite\/?\?(?:.*&)?code=(\w+)/)?.[1];
  if (inviteCode) usePreferences.setState({ inviteCode });
  const signInToken = url?.match(/\/sign-in\/?\?(?:.*&)?token=([\w-]+)/)?.[1];
  if (signInToken && useSession.getState().phase === "signed-out") {
    finishTour();
    useLinks.setState({ signInToken });
  }
}

/** Takes the link that started the app, and each that comes while it runs. */
export async function followLinks(): Promise<void> {
  addEventListener("url", ({ url }) => receiveLink(url));
  receiveLink(await getInitialURL());
}
