import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import {
  capitalise,
  currentWeight,
  describeAge,
  describeBreed,
  describeWeight,
  lifeStage,
  nextMilestone,
  SEX_LABELS,
  TRAIT_LABELS,
} from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { DogAvatar } from "@/components/dog/DogAvatar";
import { FactsGrid } from "@/components/dog/FactsGrid";
import { Gone } from "@/components/Gone";
import { Icon } from "@/components/Icon";
import { Disc, Wrap } from "@/components/Layout";
import { Divided } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Screen, TitleBar } from "@/components/Screen";
import { SheetRow } from "@/components/SheetRow";
import { Heading, Text } from "@/components/Text";
import { Tile } from "@/components/Tile";
import { VetSheet } from "@/components/worried/VetSheet";
import { useDog } from "@/hooks/useDog";
import { formatDate } from "@/lib/format";
import { useToday } from "@/stores/clock";
import { useUser } from "@/stores/records";

const DOORS = [
  {
    screen: "Journal",
    icon: "notebook-heart-outline",
    label: "Health journal",
    detail: "Charts, medicines, notes",
  },
  {
    screen: "VetSummary",
    icon: "file-document-outline",
    label: "Vet summary",
    detail: "One page to share",
  },
] as const;

export function DogProfileScreen({ route }: StaticScreenProps<{ dogId: string }>): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { units } = useUser();
  const file = useDog(route.params.dogId);
  if (!file) return <Gone />;

  const { dog } = file;
  const stage = lifeStage(dog, today);
  const milestone = nextMilestone(dog, today);
  const numbers = (close: () => void): ReactElement => <VetSheet dog={dog} onClose={close} />;
  const edit = (
    <IconButton
      label={`Edit ${dog.name}`}
      icon="pencil-outline"
      onPress={() => navigation.navigate("DogForm", route.params)}
    />
  );
  return (
    <Screen header={<TitleBar action={edit} />}>
      <DogAvatar dog={dog} size={120} />
      <View>
        <Heading variant="hero" parts={[dog.name]} />
        <Text variant="cardBody" color="textSoft" centered>
          {[describeBreed(dog), capitalise(stage)].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <Wrap gap={6} style={styles.traits}>
        {dog.traits.map((trait) => (
          <Chip key={trait} tone="tint" text={TRAIT_LABELS[trait]} />
        ))}
      </Wrap>
      <FactsGrid
        facts={{
          Age: capitalise(describeAge(dog, today)),
          Weight: describeWeight(currentWeight(file).weightKg, units),
          Sex: SEX_LABELS[dog.sex],
          "Adult size": capitalise(dog.size),
          Coat: capitalise(dog.coat),
          Energy: capitalise(dog.energy),
        }}
      />
      <Wrap gap={10}>
        {DOORS.map(({ screen, icon, ...words }) => (
          <Tile key={screen} {...words} onPress={() => navigation.navigate(screen, route.params)}>
            <Disc size={44} color="action">
              <Icon name={icon} size={22} color="onAction" />
            </Disc>
          </Tile>
        ))}
      </Wrap>
      <Notice icon="sprout-outline" title={stage === "puppy" ? "Growing up" : "Looking ahead"}>
        {milestone
          ? `On ${formatDate(milestone.date, today)} ${milestone.ahead}`
          : `${dog.name} has a senior’s routine, and age won’t change it again.`}
      </Notice>
      <Card icon="card-account-details-outline" label="Numbers">
        <Divided>
          <SheetRow title={dog.vetName || "Vet"} value={dog.vetPhone || "Add"} sheet={numbers} />
          <SheetRow title="Out of hours" value={dog.outOfHoursPhone || "Add"} sheet={numbers} />
          <SheetRow title="Microchip" value={dog.microchip || "Add"} sheet={numbers} />
        </Divided>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  traits: { justifyContent: "center" },
});
