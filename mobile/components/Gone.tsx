import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen, TitleBar } from "./Screen";

/** Stands in for a screen whose record went away while it was open. */
export function Gone(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<TitleBar />}>
      <EmptyState title="This is no longer here." text="It may have been changed on another phone.">
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
