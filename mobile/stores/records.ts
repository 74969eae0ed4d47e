import type { User } from "@wagday/core";
import isEqual from "fast-deep-equal";
import { create } from "zustand";
import type { Connection } from "@/lib/api/http";
import type { LocalDb } from "@/lib/db/local-db";
import { readSnapshot, type Snapshot } from "@/lib/db/snapshot";
import { useClock } from "./clock";

/** The signed-in owner's database and session. */
export interface Account {
  ownerKey: string;
  db: LocalDb;
  connection: Connection;
}

interface RecordsState extends Snapshot {
  account: Account | null;
  /** Moves on whenever the database has changed, so that screens can read it again. */
  revision: number;
}

/** What the screens draw. It only ever holds what the phone's database has already saved. */
export const useRecords = create<RecordsState>(() => ({
  account: null,
  revision: 0,
  user: {} as User,
  files: [],
  arrivingDogIds: [],
  hasEverSynced: false,
  unsentCount: 0,
  refusals: [],
  localPhotos: {},
}));

export function currentAccount(): Account {
  const { account } = useRecords.getState();
  if (!account) throw new Error("Nobody is signed in.");
  return account;
}

export const isCurrent = (account: Account): boolean => useRecords.getState().account === account;

/** `next`, made of `held`'s parts wherever they are equal, so that what shows them doesn't redraw. */
function keepingUnchanged<T extends object>(held: T | undefined, next: T): T {
  if (held && isEqual(held, next)) return held;
  const kept = { ...next };
  for (const key in next) {
    if (held && isEqual(held[key], next[key])) kept[key] = held[key];
  }
  return kept;
}

/** It holds the database's turn until the store is set, so an older read never lands on a newer. */
export const reloadRecords = (account: Account, dogId?: string): Promise<void> =>
  account.db.read(async (sql) => {
    const held = useRecords.getState();
    const others = held.files.filter(({ dog }) => dog.id !== dogId);
    const snapshot = await readSnapshot(
      sql,
      useClock.getState().day,
      dogId ? { dogId, others } : undefined,
    );
    if (!isCurrent(account)) return;
    const files = snapshot.files.map((file, index) => keepingUnchanged(held.files[index], file));
    useRecords.setState({
      ...keepingUnchanged<Snapshot>(held, { ...snapshot, files }),
      revision: held.revision + 1,
    });
  });

export const useUser = (): User => useRecords((records) => records.user);
