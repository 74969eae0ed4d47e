import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { LegalLinks } from "@/components/LegalLinks";
import { Divided, ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { DeleteAccountSheet } from "@/components/settings/DeleteAccountSheet";
import { DogsCard } from "@/components/settings/DogsCard";
import { ExportSheet } from "@/components/settings/ExportSheet";
import { PlanCard } from "@/components/settings/PlanCard";
import { PreferencesCard } from "@/components/settings/PreferencesCard";
import { SignOutSheet } from "@/components/settings/SignOutSheet";
import { SheetRow } from "@/components/SheetRow";
import { Heading } from "@/components/Text";
import { useRecords } from "@/stores/records";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const email = useRecords(({ user }) => user.email);
  return (
    <Screen underTabBar header={<Heading parts={["Settings"]} />}>
      <DogsCard />
      <PreferencesCard />
      <PlanCard />
      <Card>
        <Divided>
          <SheetRow
            icon="export-variant"
            title="Export"
            sheet={(close) => <ExportSheet onClose={close} />}
          />
          <ListRow
            icon="heart-outline"
            title="Credits"
            onPress={() => navigation.navigate("Credits")}
          />
          <SheetRow
            icon="logout"
            title="Sign out"
            value={email}
            sheet={(close) => <SignOutSheet onClose={close} />}
          />
          <SheetRow
            icon="trash-can-outline"
            title="Delete account"
            sheet={(close) => <DeleteAccountSheet onClose={close} />}
          />
        </Divided>
      </Card>
      <LegalLinks />
    </Screen>
  );
}
