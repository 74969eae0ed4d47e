import { useNavigation } from "@react-navigation/native";
import { SLOTS, WEIGHT_UNITS } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Layout";
import { Divided, ListRow } from "@/components/ListRow";
import { Segments } from "@/components/Segments";
import { SheetRow } from "@/components/SheetRow";
import { Text } from "@/components/Text";
import { formatClock } from "@/lib/format";
import { useUser } from "@/stores/records";
import { saveSettings } from "@/stores/saving";
import { NameSheet } from "./NameSheet";

export function PreferencesCard(): ReactElement {
  const user = useUser();
  const navigation = useNavigation();
  const { quietHoursStart: start, quietHoursEnd: end } = user;
  const nudges = SLOTS.filter((slot) => user[`${slot}Nudge`]).length;
  const openTimes = (): void => navigation.navigate("NotificationTimes");
  return (
    <Card icon="tune-variant" label="Preferences">
      <Divided>
        <SheetRow
          icon="account-outline"
          title="Your name"
          value={user.name || "Not set"}
          sheet={(close) => <NameSheet onClose={close} />}
        />
        <ListRow
          icon="bell-outline"
          title="Notification times"
          value={nudges > 0 ? `${nudges} a day` : undefined}
          onPress={openTimes}
        />
        <ListRow
          icon="weather-night"
          title="Quiet hours"
          value={start === end ? "None" : `${formatClock(start)} to ${formatClock(end)}`}
          onPress={openTimes}
        />
        <Row gap={10} style={styles.units}>
          <Icon name="scale-bathroom" size={22} color="textSoft" />
          <Text fill>Units</Text>
          <View style={styles.choice}>
            <Segments
              label="Units"
              options={WEIGHT_UNITS}
              nameOf={String}
              value={user.units}
              onChange={(units) => saveSettings({ units })}
            />
          </View>
        </Row>
      </Divided>
    </Card>
  );
}

const styles = StyleSheet.create({
  units: { paddingTop: 6 },
  choice: { minWidth: 108 },
});
