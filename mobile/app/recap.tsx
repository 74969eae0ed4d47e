import type { ReactElement } from "react";
import { DogSwitcher } from "@/components/dog/DogSwitcher";
import { NoDog } from "@/components/dog/NoDog";
import { DogRecaps } from "@/components/recap/DogRecaps";
import { Screen } from "@/components/Screen";
import { useSelectedFile } from "@/hooks/useDog";

export function RecapScreen(): ReactElement {
  const file = useSelectedFile();
  return (
    <Screen underTabBar header={<DogSwitcher />}>
      {file ? (
        <DogRecaps dog={file.dog} />
      ) : (
        <NoDog title="Add your dog to see your months together." />
      )}
    </Screen>
  );
}
