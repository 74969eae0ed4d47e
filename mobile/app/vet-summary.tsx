import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card, CardLabel } from "@/components/Card";
import { DogAvatar } from "@/components/dog/DogAvatar";
import { Waiting } from "@/components/EmptyState";
import { Gone } from "@/components/Gone";
import { Divider, Row, Share, Wrap } from "@/components/Layout";
import { Screen, TitleBar } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TrendChart } from "@/components/TrendChart";
import { useDog } from "@/hooks/useDog";
import { useStored } from "@/hooks/useStored";
import { readJournal } from "@/lib/db/journal";
import { showNote } from "@/lib/notes";
import { services } from "@/lib/services";
import { vetSummaryPage } from "@/lib/vet-summary/page";
import { summariseForVet } from "@/lib/vet-summary/summary";
import { useToday } from "@/stores/clock";
import { useUser } from "@/stores/records";

const ICONS = {
  weight: "scale-bathroom",
  breaths: "lungs",
  shape: "dog-side",
  Medicines: "pill",
  Vaccines: "needle",
  "Notes and scans": "note-text-outline",
} as const;

export function VetSummaryScreen({ route }: StaticScreenProps<{ dogId: string }>): ReactElement {
  const { dogId } = route.params;
  const today = useToday();
  const user = useUser();
  const file = useStored(
    readJournal,
    dogId,
    { kinds: ["measurement", "vaccine", "note", "scan", "careLog"] },
    -1,
  );
  const header = <TitleBar title="Vet summary" />;
  if (!useDog(dogId)) return <Gone />;
  if (!file) {
    return (
      <Screen header={header}>
        <Waiting text="Gathering the records…" />
      </Screen>
    );
  }

  const summary = summariseForVet(file, user, today);
  const share = (): Promise<void> =>
    services.sharing
      .sharePdf(`vet-summary-${today}.pdf`, vetSummaryPage(summary, user.units))
      .catch(() =>
        showNote({
          title: "The PDF couldn’t be made.",
          text: "Free some space and try again.",
          isTrouble: true,
        }),
      );
  return (
    <Screen
      pinsFooter
      header={header}
      footer={<Button label="Share this page" icon="export-variant" onPress={share} />}
    >
      <Card>
        <Row gap={12}>
          <DogAvatar dog={file.dog} size={56} />
          <Share>
            <Text variant="cardTitle">{summary.name}</Text>
            <Text variant="secondary" color="textSoft">
              {summary.facts.join("\n")}
            </Text>
          </Share>
        </Row>
        {summary.charts.map(({ type, title, readings, latest }) => (
          <View key={type} style={styles.section}>
            <Divider />
            <CardLabel icon={ICONS[type]} label={title} />
            <TrendChart type={type} readings={readings} />
            <Text variant="caption" color="textSoft">
              {latest}
            </Text>
          </View>
        ))}
        {summary.sections.map(({ title, lines }) => (
          <View key={title} style={styles.section}>
            <Divider />
            <CardLabel icon={ICONS[title]} label={title} />
            {lines.map(([what, when], index) => (
              <Wrap key={index} style={styles.line}>
                <Text variant="cardBody">{what}</Text>
                <Text variant="secondary" color="textSoft">
                  {when}
                </Text>
              </Wrap>
            ))}
          </View>
        ))}
        <Divider />
        <Text variant="caption" color="textSoft">
          {summary.footnote}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 5, paddingTop: 4 },
  line: { justifyContent: "space-between", alignItems: "center", rowGap: 0 },
});
