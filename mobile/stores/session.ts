import type { User } from "@wagday/core";
import { Image } from "expo-image";
import { create } from "zustand";
import { eraseAccount } from "@/lib/api/account";
import { revokeSession, verifyProof, type Proof } from "@/lib/api/auth";
import { deleteOwnerDatabase, openOwnerDatabase, ownerKeyFor } from "@/lib/db/owner-database";
import { storeUser } from "@/lib/db/snapshot";
import { localUnits } from "@/lib/format";
import { services } from "@/lib/services";
import { advanceClock } from "./clock";
import { forgetEntitlement, useEntitlement } from "./entitlement";
import { finishTour, forgetOwnerPreferences, usePreferences } from "./preferences";
import { currentAccount, reloadRecords, useRecords, type Account } from "./records";
import { clearReminders } from "./reminders";
import { saveSettings } from "./saving";
import { eraseDrafts } from "./scan-drafts";
import { startSyncing, stopSyncing } from "./sync";

interface SessionState {
  /** While `opening`, the owner is known and the tabs can mount, but the records aren't read yet. */
  phase: "starting" | "opening" | "signed-out" | "signed-in" | "storage-unavailable";
  /** True from signing in until the owner has been led to their first screen. */
  isFresh: boolean;
  /** Set when the server ended the session. The owner's unsent changes wait for their return. */
  endedFor: string | null;
}

interface Secret {
  token: string;
  ownerKey: string;
}

export const useSession = create<SessionState>(() => ({
  phase: "starting",
  isFresh: false,
  endedFor: null,
}));

async function openAccount({ token, ownerKey }: Secret, user?: User): Promise<void> {
  const db = await openOwnerDatabase(ownerKey);
  if (user) await db.write((sql) => storeUser(sql, user));
  const account: Account = { ownerKey, db, connection: { apiUrl: services.apiUrl, token } };
  advanceClock();
  useRecords.setState({ account });
  await reloadRecords(account);
  startSyncing(account, (status) =>
    status === 410 ? clearPhone() : closeAccount(useRecords.getState().user.email),
  );
}

async function closeAccount(endedFor: string | null): Promise<void> {
  const { db } = currentAccount();
  stopSyncing();
  useSession.setState({ phase: "signed-out", endedFor });
  useRecords.setState(useRecords.getInitialState());
  forgetEntitlement();
  await services.keystore.clear();
  await db.close();
}

/** Leaves nothing of the owner on this phone. */
export async function clearPhone(): Promise<void> {
  const { account } = useRecords.getState();
  if (!account) return;
  await closeAccount(null);
  forgetOwnerPreferences();
  services.sharing.forget();
  await Promise.all([
    deleteOwnerDatabase(account.ownerKey),
    services.photoFiles.removeFolder(account.ownerKey),
    Image.clearDiskCache(),
    eraseDrafts(account),
    clearReminders(),
  ]);
}

/** Opens what the phone holds. It makes no request. */
export async function restoreSession(): Promise<void> {
  try {
    const [secret] = await Promise.all([
      services.keystore.read(),
      usePreferences.persist.rehydrate(),
      useEntitlement.persist.rehydrate(),
    ]);
    if (secret && usePreferences.getState().tourSeen) {
      useSession.setState(({ phase }) => ({ phase: phase === "starting" ? "opening" : phase }));
      await openAccount(JSON.parse(secret));
      useSession.setState({ phase: "signed-in" });
    } else {
      // A secret without our preferences was left in the keystore by an earlier install.
      await services.keystore.clear();
      useSession.setState({ phase: "signed-out" });
    }
  } catch {
    useSession.setState({ phase: "storage-unavailable" });
  }
}

export async function signIn(proof: Proof): Promise<void> {
  const { sessionToken, user } = await verifyProof(services, proof);
  try {
    const secret: Secret = { token: sessionToken, ownerKey: await ownerKeyFor(user.email) };
    finishTour();
    await services.keystore.write(JSON.stringify(secret));
    await openAccount(secret, user);
    if (!user.tourSeen) await saveSettings({ tourSeen: true, units: localUnits() });
    useSession.setState({ phase: "signed-in", isFresh: true, endedFor: null });
  } catch {
    useSession.setState({ phase: "storage-unavailable" });
  }
}

export async function signOut(): Promise<void> {
  const { connection } = currentAccount();
  await clearPhone();
  // Offline, the server keeps a session whose token no longer exists anywhere.
  await revokeSession(connection).catch(() => {});
}

export async function deleteAccount(): Promise<void> {
  await eraseAccount(currentAccount().connection);
  await clearPhone();
}
