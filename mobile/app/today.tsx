import type { ReactElement } from "react";
import { DogSwitcher } from "@/components/dog/DogSwitcher";
import { NoDog } from "@/components/dog/NoDog";
import { Screen } from "@/components/Screen";
import { DogDay } from "@/components/today/DogDay";
import { Greeting } from "@/components/today/Greeting";
import { SyncStatus } from "@/components/today/SyncStatus";
import { useSelectedDog } from "@/hooks/useDog";

export function TodayScreen(): ReactElement {
  const file = useSelectedDog();
  return (
    <Screen underTabBar header={<DogSwitcher />}>
      {file ? (
        <DogDay file={file} />
      ) : (
        <>
          <Greeting />
          <SyncStatus />
          <NoDog title="Add your dog to build a routine." />
        </>
      )}
    </Screen>
  );
}
