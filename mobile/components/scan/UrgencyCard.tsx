import { useNavigation } from "@react-navigation/native";
import { URGENCIES, URGENCY_NAMES, urgencyAdvice, type ScanResult } from "@wagday/core";
import type { ImageSource } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row, Share } from "@/components/Layout";
import { Photo } from "@/components/Photo";
import { Text } from "@/components/Text";
import { AREA_GUIDES, toneOf } from "@/constants/scan-areas";
import { TONES } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { ScanSubject } from "@/lib/api/scans";

export interface ResultProps {
  subject: ScanSubject;
  result: ScanResult;
  photo: ImageSource | null;
}

/** Urgency is a word and a position, never a colour alone. */
export function UrgencyCard({
  subject: { dogId, area },
  result,
  photo,
}: ResultProps): ReactElement {
  const theme = useTheme();
  const navigation = useNavigation();
  const { title, text } = urgencyAdvice(result, area);
  const tone = toneOf(result);
  const { ink } = TONES[tone];
  return (
    <Card tone={tone}>
      <Row gap={12}>
        <Photo source={photo} placeholder={AREA_GUIDES[area].art} size={56} />
        <Share aria-live="polite">
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="secondary" color="textSoft">
            {text}
          </Text>
        </Share>
      </Row>
      {result.urgency && !result.emergency && (
        <Row
          accessible
          role="img"
          aria-label={`Urgency: ${URGENCY_NAMES[result.urgency]}`}
          gap={6}
          style={styles.scale}
        >
          {URGENCIES.map((urgency) => {
            const isIt = urgency === result.urgency;
            return (
              <Share key={urgency} gap={4}>
                <View style={[styles.bar, { backgroundColor: isIt ? theme[ink] : theme.page }]} />
                <Text variant={isIt ? "label" : "caption"} color={isIt ? ink : "textSoft"} centered>
                  {URGENCY_NAMES[urgency]}
                </Text>
              </Share>
            );
          })}
        </Row>
      )}
      {result.urgency === "vet_soon" && (
        <Button
          label={result.emergency ? "Call a vet now" : "Call your vet"}
          icon="phone"
          onPress={() => navigation.navigate("Worried", { dogId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { alignItems: "flex-start" },
  bar: { height: 6, borderRadius: 3 },
});
