import { useNavigation } from "@react-navigation/native";
import { capitalise, SCAN_AREAS, type ScanArea } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import scanArt from "@/assets/art/tour-scan.svg";
import { Button } from "@/components/Button";
import { DogSwitcher } from "@/components/dog/DogSwitcher";
import { EmptyState } from "@/components/EmptyState";
import { Divider } from "@/components/Layout";
import { LIST_PAGE, LongList } from "@/components/LongList";
import { DeleteScanButton } from "@/components/scan/DeleteScanButton";
import { ScanRow } from "@/components/scan/ScanRow";
import { Screen, TitleBar } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { SPACE } from "@/constants/theme";
import { useSelectedDog } from "@/hooks/useDog";
import { useStored } from "@/hooks/useStored";
import { readHistory } from "@/lib/db/history";

export function ScanHistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const dogId = useSelectedDog()?.id ?? "";
  const [area, setArea] = useState<ScanArea | null>(null);
  const [limit, setLimit] = useState(LIST_PAGE);
  const scans = useStored(readHistory<"scan">, dogId, "scan", {
    subject: area ?? undefined,
    limit,
  });
  return (
    <Screen fixed header={<TitleBar title="Scan history" />}>
      <LongList
        data={scans}
        keyExtractor={({ id }) => id}
        onEndReached={() => scans?.length === limit && setLimit(limit * 2)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.filters}>
            <DogSwitcher />
            <Segments
              label="Area"
              options={[null, ...SCAN_AREAS]}
              nameOf={(each) => capitalise(each ?? "all")}
              value={area}
              onChange={setArea}
            />
          </View>
        }
        ListEmptyComponent={
          scans && (
            <EmptyState
              art={scanArt}
              title={`No saved ${area ? `${area} ` : ""}scans yet.`}
              text="A first one gives you something to compare with later."
            >
              <Button label="Start a scan" icon="camera-outline" onPress={navigation.goBack} />
            </EmptyState>
          )
        }
        renderItem={({ item: scan }) => (
          <ScanRow scan={scan} onPress={() => navigation.navigate("SavedScan", { scan })}>
            <DeleteScanButton scan={scan} />
          </ScanRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.cards, paddingVertical: SPACE.rows },
});
