import type { StaticScreenProps } from "@react-navigation/native";
import { firstDayOf, type Recap } from "@wagday/core";
import type { ReactElement } from "react";
import { RecapView } from "@/components/recap/RecapView";
import { Screen, TitleBar } from "@/components/Screen";
import { formatDay } from "@/lib/format";

export function PastRecapScreen({
  route,
}: StaticScreenProps<{ recap: Recap; dogName: string }>): ReactElement {
  const { recap, dogName } = route.params;
  return (
    <Screen header={<TitleBar title={formatDay(firstDayOf(recap.month), "monthAndYear")} />}>
      <RecapView
        recap={recap}
        dogName={dogName}
        label="The whole month"
        period={`With ${dogName}`}
      />
    </Screen>
  );
}
