import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Divided, ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { DogsCard } from "@/components/settings/DogsCard";
import { PreferencesCard } from "@/components/settings/PreferencesCard";
import { SignOutRow } from "@/components/settings/SignOutRow";
import { Heading } from "@/components/Text";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen underTabBar header={<Heading parts={["Settings"]} />}>
      <DogsCard />
      <PreferencesCard />
      <Card>
        <Divided>
          <ListRow
            icon="heart-outline"
            title="Credits"
            onPress={() => navigation.navigate("Credits")}
          />
          <SignOutRow />
        </Divided>
      </Card>
    </Screen>
  );
}
