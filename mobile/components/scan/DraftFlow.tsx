import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { RemoveButton } from "@/components/ConfirmSheet";
import { Photo } from "@/components/Photo";
import { Screen, TitleBar } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { AREA_GUIDES } from "@/constants/scan-areas";
import { useAnalysis } from "@/hooks/useAnalysis";
import { useKeptPhoto } from "@/hooks/usePhoto";
import { useUnlocked } from "@/hooks/useUnlocked";
import { showNote } from "@/lib/notes";
import { discardDraft, type ScanDraft } from "@/stores/scan-drafts";
import { resultOf, saveScan } from "@/stores/scanning";
import { Analysing } from "./Analysing";
import { ReportButton } from "./ReportButton";
import { ResultView } from "./ResultView";
import { ScanRow } from "./ScanRow";
import { WarningSigns } from "./WarningSigns";

const TROUBLE_ICONS = {
  offline: "cloud-off-outline",
  unreadable: "weather-sunny",
  failed: "timer-sand",
} as const;

interface Props {
  draft: ScanDraft;
  dogName: string;
  isNew: boolean;
}

/** A draft from its wait to its result, and each way that can go wrong. */
export function DraftFlow({ draft, dogName, isNew }: Props): ReactElement {
  const navigation = useNavigation();
  const unlocked = useUnlocked();
  const photo = useKeptPhoto(draft.file);
  const { startedAt, trouble, start, stop } = useAnalysis(draft, isNew);
  const result = resultOf(draft);
  const title = `${dogName}’s ${AREA_GUIDES[draft.area].noun}`;

  if (startedAt !== null) {
    return (
      <Screen
        header={<TitleBar closes title={title} />}
        footer={<Button label="Cancel" variant="neutral" onPress={stop} />}
      >
        <Analysing photo={photo} startedAt={startedAt} />
      </Screen>
    );
  }

  async function keep(): Promise<void> {
    if (await saveScan(draft)) showNote({ title: "Saved to history." });
  }
  const retake = (): void =>
    navigation.dispatch(
      StackActions.replace("Camera", {
        dogId: draft.dogId,
        area: draft.area,
        retakes: draft,
      }),
    );
  const retry = <Button label="Retry" onPress={unlocked(start)} />;

  const needsRetake = !!draft.result && !result?.urgency;
  const another = (
    <Button
      label="Take another photo"
      variant={needsRetake ? "primary" : "text"}
      onPress={unlocked(retake)}
    />
  );
  const footer = needsRetake ? (
    another
  ) : draft.result ? (
    <Button label="Save to history" onPress={keep} />
  ) : (
    retry
  );
  const lesserActions = (
    <>
      {!needsRetake && another}
      {draft.result && <ReportButton subject={draft} result={draft.result} />}
      <RemoveButton
        label="Discard"
        title="Discard this scan?"
        text="Its photo will be removed from this phone."
        confirmLabel="Discard scan"
        onConfirm={() => discardDraft(draft)}
      />
    </>
  );
  return (
    <Screen header={<TitleBar title={title} />} footer={footer} pinsFooter>
      {result ? (
        <ResultView subject={draft} result={result} photo={photo} />
      ) : (
        <Photo source={photo} size="100%" label={`Your photo of ${title}`} />
      )}
      <WarningSigns draft={draft} dogName={dogName} />
      <View>{lesserActions}</View>
      {trouble && (
        <Sheet
          picture={TROUBLE_ICONS[trouble.kind]}
          title={trouble.title}
          text={trouble.text}
          actions={retry}
          closeLabel="Keep for later"
          onClose={stop}
        >
          <ScanRow scan={draft} />
        </Sheet>
      )}
    </Screen>
  );
}
