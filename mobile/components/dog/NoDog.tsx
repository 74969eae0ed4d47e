import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState, Waiting } from "@/components/EmptyState";
import { useUnlocked } from "@/hooks/useUnlocked";
import { useRecords } from "@/stores/records";
import { syncNow, useSync } from "@/stores/sync";

/** What a tab shows without a dog. A new phone first waits to hear whether the owner has any. */
export function NoDog({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  const unlocked = useUnlocked();
  const isFetching = useRecords(
    (records) => !records.hasEverSynced || records.arrivingDogIds.length > 0,
  );
  const isOffline = useSync((sync) => sync.isOffline);
  if (isFetching && !isOffline) return <Waiting text="Fetching your dogs…" />;
  if (isFetching) {
    return (
      <EmptyState
        title="Connect to fetch your dogs."
        text="After this first time, Wagday works without a connection."
      >
        <Button label="Try again" onPress={syncNow} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={title}
      text="A name, an age and a best guess at the breed are plenty to begin with."
    >
      <Button
        label="Add your dog"
        icon="plus"
        onPress={unlocked(() => navigation.navigate("DogForm", {}))}
      />
    </EmptyState>
  );
}
