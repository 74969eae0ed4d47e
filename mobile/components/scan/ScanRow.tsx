import { capitalise, URGENCY_NAMES, type Scan, type ScanResult } from "@wagday/core";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, type ChipProps } from "@/components/Chip";
import { Row, Share, Wrap } from "@/components/Layout";
import { Photo } from "@/components/Photo";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { AREA_GUIDES, toneOf } from "@/constants/scan-areas";
import { useKeptPhoto, usePhoto } from "@/hooks/usePhoto";
import { formatRelative } from "@/lib/format";
import { useToday } from "@/stores/clock";
import type { ScanDraft } from "@/stores/scan-drafts";
import { resultOf } from "@/stores/scanning";

export const urgencyChip = (result: ScanResult | null): ChipProps => ({
  text: result?.emergency ? "Vet now" : result?.urgency ? URGENCY_NAMES[result.urgency] : "Unclear",
  tone: toneOf(result),
});

interface Props {
  scan: Scan | ScanDraft;
  onPress?: () => void;
  children?: ReactNode;
}

export function ScanRow({ scan, onPress, children }: Props): ReactElement {
  const today = useToday();
  const isDraft = "file" in scan;
  const kept = useKeptPhoto(isDraft ? scan.file : undefined);
  const saved = usePhoto("scan", isDraft ? undefined : scan);
  const result = isDraft ? resultOf(scan) : scan.result;
  const chip = isDraft && !result ? { text: "Draft" } : urgencyChip(result);
  const detail = [
    capitalise(formatRelative(scan.date, today)),
    isDraft ? "Not saved yet" : result?.observations[0],
  ]
    .filter(Boolean)
    .join(" · ");
  const content = (
    <>
      <Photo source={kept ?? saved} placeholder={AREA_GUIDES[scan.area].art} size={48} />
      <Share>
        <Wrap style={styles.heading}>
          <Text variant="rowTitle">{capitalise(scan.area)}</Text>
          <Chip {...chip} />
        </Wrap>
        <Text variant="secondary" color="textSoft" numberOfLines={1}>
          {detail}
        </Text>
      </Share>
    </>
  );
  return (
    <Row gap={0}>
      {onPress ? (
        <Tap
          label={`${capitalise(scan.area)} scan. ${chip.text}. ${detail}`}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </Tap>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 8 },
  heading: { justifyContent: "space-between", rowGap: 0 },
});
