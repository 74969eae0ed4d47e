import { plusDays } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { DogSwitcher } from "@/components/dog/DogSwitcher";
import { NoDog } from "@/components/dog/NoDog";
import { Screen } from "@/components/Screen";
import { DogDay } from "@/components/today/DogDay";
import { Greeting } from "@/components/today/Greeting";
import { SyncStatus } from "@/components/today/SyncStatus";
import { WorriedButton } from "@/components/worried/WorriedButton";
import { useSelectedFile } from "@/hooks/useDog";
import { useToday } from "@/stores/clock";
import { useSession } from "@/stores/session";

export function TodayScreen(): ReactElement {
  const file = useSelectedFile();
  const isOpen = useSession(({ phase }) => phase === "signed-in");
  const today = useToday();
  // A step back lasts until midnight: the next morning always opens on the new day.
  const [step, setStep] = useState({ takenOn: today, to: today });
  const day = step.takenOn === today ? step.to : today;
  const stepBack = (days: number): void => setStep({ takenOn: today, to: plusDays(today, -days) });
  return (
    <Screen
      topKey={day}
      underTabBar
      header={
        <DogSwitcher>
          <WorriedButton />
        </DogSwitcher>
      }
    >
      {file ? (
        <DogDay file={file} day={day} stepBack={stepBack} />
      ) : (
        isOpen && (
          <>
            <Greeting />
            <SyncStatus />
            <NoDog title="Add your dog to build a routine." />
          </>
        )
      )}
    </Screen>
  );
}
