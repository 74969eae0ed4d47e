import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import calendarArt from "@/assets/art/tour-calendar.svg";
import recapArt from "@/assets/art/tour-recap.svg";
import routineArt from "@/assets/art/tour-routine.svg";
import scanArt from "@/assets/art/tour-scan.svg";
import { Art } from "@/components/Art";
import { Notice } from "@/components/Notice";
import { Heading, Text } from "@/components/Text";
import { COLUMN } from "@/constants/theme";

interface TourStop {
  art: number;
  heading: string[];
  text: string;
  lastWord?: string;
}

export const TOUR: TourStop[] = [
  {
    art: routineArt,
    heading: ["A day built around\n", "your dog"],
    text: "Meals, walks and small checks that fit their age, size and coat. Every one comes with its reason.",
  },
  {
    art: scanArt,
    heading: ["A calm look at\n", "small worries"],
    text: "Photograph ears, eyes, teeth, coat, paws or skin. See what to try at home and when to ask a vet.",
  },
  {
    art: calendarArt,
    heading: ["Less to keep\n", "in your head"],
    text: "Nail trims, baths and flea treatments come round on their own, each with one gentle reminder.",
  },
  {
    art: recapArt,
    heading: ["See how far\n", "you’ve both come"],
    text: "Each month brings a kind look back and an idea or two for the next.",
    lastWord: "Your vet knows your dog best.",
  },
];

export function TourCard({
  stop,
  isCurrent,
}: {
  stop: TourStop;
  isCurrent: boolean;
}): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      tabIndex={isCurrent ? 0 : -1}
      contentContainerStyle={styles.card}
    >
      <View style={styles.art}>
        <Art source={stop.art} height={height / 3} />
      </View>
      <Heading variant="hero" parts={stop.heading} />
      <Text color="textSoft" centered>
        {stop.text}
      </Text>
      {stop.lastWord && <Notice tone="tint" icon="stethoscope" title={stop.lastWord} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { ...COLUMN, flexGrow: 1, justifyContent: "center", gap: 12, paddingHorizontal: 32 },
  art: { marginHorizontal: -12, marginBottom: 20 },
});
