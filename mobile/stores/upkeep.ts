import { rebuildRoutine } from "@wagday/core";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { forgetFormats } from "@/lib/format";
import { advanceClock, useClock } from "./clock";
import { isCurrent, useRecords, type Account } from "./records";
import { save } from "./saving";
import { syncNow } from "./sync";

const MINUTE_MS = 60_000;

/** Syncs if it can, then makes the records that any phone would make for today. */
export async function catchUp(account: Account): Promise<void> {
  await syncNow();
  if (!isCurrent(account)) return;
  const { files, arrivingDogIds } = useRecords.getState();
  const whole = files.filter(({ dog }) => !arrivingDogIds.includes(dog.id));
  const changes = whole.flatMap((file) => rebuildRoutine(file, useClock.getState().day));
  if (changes.length > 0) await save(changes);
}

function tickEachMinute(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    advanceClock();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  return () => clearTimeout(timer);
}

/** Keeps the phone current at launch, on resume, at midnight and when the network returns. */
export function startUpkeep(account: Account): () => void {
  const resume = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    forgetFormats();
    advanceClock();
    void catchUp(account);
  });
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) void catchUp(account);
  });
  const stops = [
    () => resume.remove(),
    () => network.remove(),
    tickEachMinute(),
    useClock.subscribe((clock, before) => {
      if (clock.day !== before.day) void catchUp(account);
    }),
  ];
  void catchUp(account);
  return () => stops.forEach((stop) => stop());
}
