import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { capitalise, type Scan } from "@wagday/core";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Gone } from "@/components/Gone";
import { Photo } from "@/components/Photo";
import { DeleteScanButton } from "@/components/scan/DeleteScanButton";
import { ReportButton } from "@/components/scan/ReportButton";
import { ResultView } from "@/components/scan/ResultView";
import { Screen, TitleBar } from "@/components/Screen";
import { AREA_GUIDES } from "@/constants/scan-areas";
import { useDog } from "@/hooks/useDog";
import { usePhoto } from "@/hooks/usePhoto";
import { formatDate } from "@/lib/format";
import { useToday } from "@/stores/clock";

export function SavedScanScreen({ route }: StaticScreenProps<{ scan: Scan }>): ReactElement {
  const { scan } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const photo = usePhoto("scan", scan, "full");
  if (!useDog(scan.dogId)) return <Gone />;

  const title = `${capitalise(scan.area)}, ${formatDate(scan.date, today)}`;
  const footer = (
    <>
      <Button
        label="Compare with another"
        icon="compare"
        variant="tint"
        onPress={() => navigation.navigate("CompareScans", { scan })}
      />
      {scan.result && <ReportButton subject={scan} result={scan.result} />}
    </>
  );
  return (
    <Screen
      header={
        <TitleBar
          title={title}
          action={<DeleteScanButton scan={scan} onDeleted={navigation.goBack} />}
        />
      }
      footer={footer}
    >
      {scan.result && <ResultView subject={scan} result={scan.result} photo={photo} />}
      {photo && (
        <Photo
          source={photo}
          placeholder={AREA_GUIDES[scan.area].art}
          size="100%"
          label={`Your photo: ${title}`}
        />
      )}
    </Screen>
  );
}
