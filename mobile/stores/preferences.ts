import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Day, type ScanArea, type Slot } from "@wagday/core";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** What belongs to this phone and is never synced. */
interface Preferences {
  /** Also marks the install: iOS keeps the keystore through a reinstall, but not this. */
  tourSeen: boolean;
  selectedDogId: string | null;
  foldedSlots: Slot[];
  /** The day on which each growing-up note was shown, by `dogId/key`. Null once dismissed. */
  milestonesShown: Record<string, Day | null>;
  /** The scan that the gallery is open for, in case the app is killed meanwhile. */
  pickingFor: { dogId: string; area: ScanArea } | null;
  /** From a link. It is kept here because signing in may restart the app. */
  inviteCode: string | null;
  /** When the owner's last open invite expires. Until then, someone may join at any moment. */
  invitingUntil: string;
  /** To the minute. */
  lastSyncedAt: string | null;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      tourSeen: false,
      selectedDogId: null,
      foldedSlots: [],
      milestonesShown: {},
      pickingFor: null,
      inviteCode: null,
      invitingUntil: "",
      lastSyncedAt: null,
    }),
    {
      name: "preferences",
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function selectDog(selectedDogId: string): void {
  usePreferences.setState({ selectedDogId });
}

export function finishTour(): void {
  usePreferences.setState({ tourSeen: true });
}

export function toggleFold(slot: Slot): void {
  usePreferences.setState(({ foldedSlots }) => ({
    foldedSlots: foldedSlots.includes(slot)
      ? foldedSlots.filter((each) => each !== slot)
      : [...foldedSlots, slot],
  }));
}

export function markMilestone(key: string, shownOn: Day | null): void {
  usePreferences.setState(({ milestonesShown }) => ({
    milestonesShown: { ...milestonesShown, [key]: shownOn },
  }));
}

export function forgetOwnerPreferences(): void {
  usePreferences.setState({ ...usePreferences.getInitialState(), tourSeen: true });
}
