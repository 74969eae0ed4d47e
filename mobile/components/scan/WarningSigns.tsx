import { useNavigation } from "@react-navigation/native";
import { urgencyAdvice, warningSigns, type WarningSign } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Share, Wrap } from "@/components/Layout";
import { Divided } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Segments } from "@/components/Segments";
import { Text } from "@/components/Text";
import { updateDraft, type ScanDraft } from "@/stores/scan-drafts";
import { resultOf } from "@/stores/scanning";

export function WarningSigns({
  draft,
  dogName,
}: {
  draft: ScanDraft;
  dogName: string;
}): ReactElement {
  const navigation = useNavigation();
  const raised = Object.values(draft.answers).includes(true) && resultOf(draft);
  const advice = raised && urgencyAdvice(raised, draft.area);

  function answer(sign: WarningSign, isYes: boolean): Promise<boolean> {
    if (isYes && sign.emergency) navigation.navigate("Worried", { dogId: draft.dogId });
    return updateDraft(draft.id, { answers: { ...draft.answers, [sign.key]: isYes } });
  }

  return (
    <Card icon="help-circle-outline" label="A few quick questions" aside="Optional">
      <Text variant="secondary" color="textSoft">
        A photo can’t show how {dogName} feels. Have you noticed any of these?
      </Text>
      <Divided>
        {warningSigns(draft.area).map((sign) => (
          <Wrap key={sign.key} style={styles.question}>
            <Share least={150}>
              <Text variant="cardBody">{sign.question}</Text>
            </Share>
            <View style={styles.answer}>
              <Segments
                label={sign.question}
                options={[false, true]}
                nameOf={(isYes) => (isYes ? "Yes" : "No")}
                value={draft.answers[sign.key]}
                onChange={(isYes) => answer(sign, isYes)}
              />
            </View>
          </Wrap>
        ))}
      </Divided>
      {advice && (
        <Notice tone="warm" icon="stethoscope" title={advice.title}>
          {advice.text}
        </Notice>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: "center", paddingVertical: 10 },
  answer: { minWidth: 112 },
});
