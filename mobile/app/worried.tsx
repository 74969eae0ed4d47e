import type { StaticScreenProps } from "@react-navigation/native";
import {
  currentWeight,
  describeAge,
  describeBreed,
  describeWeight,
  EMERGENCIES,
  type Emergency,
} from "@wagday/core";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Bullets } from "@/components/Bullets";
import { Card, CardLabel } from "@/components/Card";
import { DogAvatar } from "@/components/dog/DogAvatar";
import type { IconName } from "@/components/Icon";
import { Divided, ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Screen, TitleBar } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { CallCard } from "@/components/worried/CallCard";
import { useDog } from "@/hooks/useDog";
import { useToday } from "@/stores/clock";
import { useUser } from "@/stores/records";

const ICONS: Record<string, IconName> = {
  breathing: "lungs",
  bloat: "stomach",
  collapse: "pulse",
  poison: "fruit-grapes",
  heat: "sun-thermometer",
  injury: "bandage",
  toilet: "water-off-outline",
  eye: "eye-outline",
  puppy: "paw",
};

export function WorriedScreen({ route }: StaticScreenProps<{ dogId?: string }>): ReactElement {
  const today = useToday();
  const { units } = useUser();
  const file = useDog(route.params.dogId);
  const [opened, setOpened] = useState<Emergency | null>(null);
  const facts = file && [
    describeBreed(file.dog),
    describeAge(file.dog, today),
    describeWeight(currentWeight(file).weightKg, units),
  ];
  return (
    <Screen header={<TitleBar closes title="Worried?" />}>
      <CallCard dog={file?.dog} />
      <Card icon="stethoscope" label="Call a vet now for any of these">
        <Divided>
          {EMERGENCIES.map((emergency) => (
            <ListRow
              key={emergency.key}
              icon={ICONS[emergency.key]}
              isWarning
              title={emergency.title}
              onPress={() => setOpened(emergency)}
            />
          ))}
        </Divided>
      </Card>
      {facts && (
        <Notice icon={<DogAvatar dog={file.dog} size={40} />} title="To tell the vet">
          {facts.filter(Boolean).join(" · ")}
        </Notice>
      )}
      <Text variant="secondary" color="textSoft" centered>
        This card works without a connection.
      </Text>
      {opened && (
        <Sheet
          picture={ICONS[opened.key]}
          title={opened.title}
          closeLabel="Back to the numbers"
          onClose={() => setOpened(null)}
        >
          <View>
            <CardLabel tone="warm" icon="phone" label="Call a vet now for" />
            <Bullets lines={opened.signs} />
            <CardLabel icon="car-outline" label="On the way" />
            <Bullets lines={opened.onTheWay} />
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
