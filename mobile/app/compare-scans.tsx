import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { compareText, SCAN_DISCLAIMER, type Scan } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button, IconButton } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { Row, Share } from "@/components/Layout";
import { Photo } from "@/components/Photo";
import { urgencyChip } from "@/components/scan/ScanRow";
import { Screen, TitleBar } from "@/components/Screen";
import { Text } from "@/components/Text";
import { AREA_GUIDES } from "@/constants/scan-areas";
import { usePhoto } from "@/hooks/usePhoto";
import { useStored } from "@/hooks/useStored";
import { readHistory } from "@/lib/db/history";
import { formatDay } from "@/lib/format";

function Side({ scan }: { scan: Scan }): ReactElement {
  const date = formatDay(scan.date, "dated");
  return (
    <Share gap={8}>
      <Photo
        source={usePhoto("scan", scan, "full")}
        placeholder={AREA_GUIDES[scan.area].art}
        size="100%"
        label={`Your photo of ${date}`}
      />
      <Text variant="rowTitle" centered>
        {date}
      </Text>
      <Chip {...urgencyChip(scan.result)} />
      <Text variant="secondary" color="textSoft" centered>
        {scan.result?.observations.join("\n")}
      </Text>
    </Share>
  );
}

/** A scan beside another of the same area, the older on the left. */
export function CompareScansScreen({ route }: StaticScreenProps<{ scan: Scan }>): ReactElement {
  const { scan } = route.params;
  const navigation = useNavigation();
  const all = useStored(readHistory<"scan">, scan.dogId, "scan", { subject: scan.area });
  const [chosen, setChosen] = useState<number | null>(null);
  const others = all?.filter(({ id }) => id !== scan.id) ?? [];
  // It opens on the scan before this one.
  const index =
    chosen ??
    Math.min(
      others.filter(({ createdAt }) => createdAt > scan.createdAt).length,
      others.length - 1,
    );
  const other = others[index];
  return (
    <Screen header={<TitleBar title="Side by side" />}>
      {all && !other && (
        <EmptyState
          title="Nothing to compare yet."
          text={`Save another ${scan.area} scan to see the two together.`}
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {other && (
        <>
          <Row>
            <IconButton
              label="Compare with an earlier scan"
              icon="chevron-left"
              disabled={index === others.length - 1}
              onPress={() => setChosen(index + 1)}
            />
            <Text variant="cardBody" color="textSoft" centered fill>
              Compared with {formatDay(other.date, "dated")}
            </Text>
            <IconButton
              label="Compare with a later scan"
              icon="chevron-right"
              disabled={index === 0}
              onPress={() => setChosen(index - 1)}
            />
          </Row>
          <Row style={styles.pair}>
            {[scan, other]
              .sort((a, b) => compareText(a.createdAt, b.createdAt))
              .map((each) => (
                <Side key={each.id} scan={each} />
              ))}
          </Row>
          <Text variant="secondary" color="textSoft" centered>
            {SCAN_DISCLAIMER}
          </Text>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
});
