import { useIsFocused, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { DraftFlow } from "@/components/scan/DraftFlow";
import { Screen } from "@/components/Screen";
import { useDog } from "@/hooks/useDog";
import { useDrafts } from "@/stores/scan-drafts";

/** It closes by itself once the draft has been saved or discarded. */
export function ScanDraftScreen({
  route,
}: StaticScreenProps<{ draftId: string; isNew?: boolean }>): ReactElement {
  const { draftId, isNew = false } = route.params;
  const navigation = useNavigation();
  const draft = useDrafts(({ drafts }) => drafts.find(({ id }) => id === draftId));
  const dog = useDog(draft?.dogId)?.dog;
  const isOver = useIsFocused() && !dog;
  useEffect(() => {
    if (isOver) navigation.goBack();
  }, [isOver, navigation]);
  return draft && dog ? <DraftFlow draft={draft} dogName={dog.name} isNew={isNew} /> : <Screen />;
}
