import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card, CardAction } from "@/components/Card";
import { Divided } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useStored } from "@/hooks/useStored";
import { readHistory } from "@/lib/db/history";
import { useDrafts } from "@/stores/scan-drafts";
import { ScanRow } from "./ScanRow";

/** A dog's drafts, and its latest saved scans. */
export function ScanLists({ dogId }: { dogId: string }): ReactElement {
  const navigation = useNavigation();
  const drafts = useDrafts().drafts.filter((draft) => draft.dogId === dogId);
  const recent = useStored(readHistory<"scan">, dogId, "scan", { limit: 3 });
  const seeAll = (
    <CardAction
      label="See all scans"
      text="See all"
      icon="chevron-right"
      onPress={() => navigation.navigate("ScanHistory")}
    />
  );
  return (
    <>
      {drafts.length > 0 && (
        <Card icon="image-edit-outline" label="Drafts">
          <Divided>
            {drafts.map((draft) => (
              <ScanRow
                key={draft.id}
                scan={draft}
                onPress={() => navigation.navigate("ScanDraft", { draftId: draft.id })}
              />
            ))}
          </Divided>
        </Card>
      )}
      <Card icon="history" label="Recent scans" aside={seeAll}>
        {recent?.length === 0 ? (
          <Text variant="cardBody" color="textSoft">
            Scans that you save are kept here, to compare over time.
          </Text>
        ) : (
          <Divided>
            {recent?.map((scan) => (
              <ScanRow
                key={scan.id}
                scan={scan}
                onPress={() => navigation.navigate("SavedScan", { scan })}
              />
            ))}
          </Divided>
        )}
      </Card>
    </>
  );
}
