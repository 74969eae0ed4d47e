import { isShared, rebuildRoutine } from "@wagday/core";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { forgetFormats } from "@/lib/format";
import { newId } from "@/lib/now";
import { updateRecaps } from "@/lib/recaps";
import { createWorker } from "@/lib/sync/worker";
import { advanceClock, useClock } from "./clock";
import { checkEntitlement, startBilling } from "./entitlement";
import { usePreferences } from "./preferences";
import { reloadRecords, useRecords, type Account } from "./records";
import { refreshReminders } from "./reminders";
import { AFTER_PAINT_MS, save } from "./saving";
import { openDrafts } from "./scan-drafts";
import { syncNow, useSync } from "./sync";

const MINUTE_MS = 60_000;
const POLL_MS = 3000;
// Today is on the screen before the first request is made.
const LAUNCH_WAIT_MS = 250;

/** Makes the records that any phone would make: the tasks that newly fit, and past recaps. */
async function generateRecords(account: Account): Promise<boolean> {
  const today = useClock.getState().day;
  const { files, arrivingDogIds } = useRecords.getState();
  const whole = files.filter(({ dog }) => !arrivingDogIds.includes(dog.id));
  const tasks = whole.flatMap((file) => rebuildRoutine(file, today));
  if (tasks.length > 0) await save(tasks);

  if (await updateRecaps(account.db, { today, newId, isSynced: !useSync.getState().isOffline })) {
    await reloadRecords(account);
    void syncNow();
  }
  return false;
}

/** There is no push, so an open app asks what the others have done. Offline, the back-off rules. */
function pollWhileShared(): () => void {
  const timer = setInterval(() => {
    const isWatching = AppState.currentState === "active" && !useSync.getState().isOffline;
    const isInviting = usePreferences.getState().invitingUntil > useClock.getState().instant;
    if (isWatching && (isInviting || useRecords.getState().files.some(isShared))) void syncNow();
  }, POLL_MS);
  return () => clearInterval(timer);
}

function tickEachMinute(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        advanceClock();
        wait();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  return () => clearTimeout(timer);
}

/** Keeps the phone current at launch, on resume, at midnight and when the network returns. */
export function startUpkeep(account: Account): () => void {
  function catchUp(): void {
    void syncNow();
    void refreshReminders();
    void checkEntitlement();
  }
  const resume = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    forgetFormats();
    advanceClock();
    catchUp();
  });
  const network = addNetworkStateListener(({ isConnected }) => isConnected && syncNow());
  const generator = createWorker(() => generateRecords(account));
  const launch = setTimeout(catchUp, LAUNCH_WAIT_MS);
  const stops = [
    () => clearTimeout(launch),
    () => resume.remove(),
    () => network.remove(),
    generator.stop,
    openDrafts(account),
    startBilling(account),
    tickEachMinute(),
    pollWhileShared(),
    useClock.subscribe(
      (clock, before) =>
        (clock.day !== before.day || clock.timeZone !== before.timeZone) && catchUp(),
    ),
    useSync.subscribe(({ hasTried }) => hasTried && generator.run()),
    useRecords.subscribe(() => setTimeout(refreshReminders, AFTER_PAINT_MS)),
  ];
  return () => stops.forEach((stop) => stop());
}
