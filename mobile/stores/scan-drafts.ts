import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Scan } from "@wagday/core";
import pLimit from "p-limit";
import { create } from "zustand";
import type { ScanSubject } from "@/lib/api/scans";
import { actNow } from "@/lib/now";
import { interruptedPick, pickFromGallery } from "@/lib/pick-photo";
import { services } from "@/lib/services";
import { usePreferences } from "./preferences";
import { currentAccount, useRecords, type Account } from "./records";
import { keepPhoto, tryToStore } from "./saving";

/** A scan until the owner saves or discards it. It stays on this phone. */
export interface ScanDraft extends Omit<Scan, "photoUri"> {
  file: string;
  /** Where the photo was uploaded for the result. */
  url: string | null;
  /** By warning sign. */
  answers: Record<string, boolean>;
}

export const useDrafts = create<{ drafts: ScanDraft[] }>(() => ({ drafts: [] }));

const keyOf = ({ ownerKey }: Account): string => `scan-drafts/${ownerKey}`;
const inTurn = pLimit(1);

const rewrite = (change: (drafts: ScanDraft[]) => ScanDraft[]): Promise<void> =>
  inTurn(async () => {
    const drafts = change(useDrafts.getState().drafts);
    await AsyncStorage.setItem(keyOf(currentAccount()), JSON.stringify(drafts));
    useDrafts.setState({ drafts });
  });

export const updateDraft = (id: string, fields: Partial<ScanDraft>): Promise<boolean> =>
  tryToStore(() =>
    rewrite((drafts) => drafts.map((draft) => (draft.id === id ? { ...draft, ...fields } : draft))),
  );

/** Takes it off the list, and leaves its file for whoever has taken that over. */
export const unlistDraft = ({ id }: ScanDraft): Promise<boolean> =>
  tryToStore(() => rewrite((drafts) => drafts.filter((draft) => draft.id !== id)));

export async function discardDraft(draft: ScanDraft): Promise<void> {
  if (await unlistDraft(draft)) await services.photoFiles.remove(draft.file);
}

/** Keeps the photo before anything else can go wrong. Resolves to the draft's id. */
export async function startDraft(
  { dogId, area }: ScanSubject,
  photoUri: string,
): Promise<string | null> {
  const { newId, instant: createdAt, day: date } = actNow();
  const id = newId();
  const isKept = await tryToStore(async () => {
    const file = await keepPhoto(photoUri);
    const draft: ScanDraft = {
      id,
      dogId,
      area,
      createdAt,
      date,
      file,
      status: "draft",
      result: null,
      url: null,
      answers: {},
    };
    await rewrite((drafts) => [draft, ...drafts]);
  });
  return isKept ? id : null;
}

export async function draftFromGallery(
  subject: ScanSubject,
  pick = pickFromGallery,
): Promise<string | null> {
  usePreferences.setState({ pickingFor: subject });
  const uri = await pick();
  usePreferences.setState({ pickingFor: null });
  return uri ? startDraft(subject, uri) : null;
}

function discardOrphans(): void {
  const { account, files, arrivingDogIds } = useRecords.getState();
  for (const draft of account ? useDrafts.getState().drafts : []) {
    if (!files.some(({ dog }) => dog.id === draft.dogId) && !arrivingDogIds.includes(draft.dogId))
      void discardDraft(draft);
  }
}

/** Loads the owner's drafts, and drops any whose dog goes. Returns how to stop. */
export function openDrafts(account: Account): () => void {
  void inTurn(async () => {
    useDrafts.setState({
      drafts: JSON.parse((await AsyncStorage.getItem(keyOf(account))) ?? "[]"),
    });
  });
  const { pickingFor } = usePreferences.getState();
  if (pickingFor) void draftFromGallery(pickingFor, interruptedPick);
  return useRecords.subscribe(discardOrphans);
}

export const eraseDrafts = (account: Account): Promise<void> =>
  inTurn(() => AsyncStorage.removeItem(keyOf(account)));
