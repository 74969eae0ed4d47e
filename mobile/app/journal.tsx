import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import {
  logEntries,
  searchEntries,
  type LogEntry,
  type LoggedKind,
  type Measure,
} from "@wagday/core";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Gone } from "@/components/Gone";
import { JournalEditor } from "@/components/health/JournalEditor";
import { JournalRow } from "@/components/health/JournalRow";
import { MeasureCard } from "@/components/health/MeasureCard";
import { Icon } from "@/components/Icon";
import { LIST_PAGE, LongList } from "@/components/LongList";
import { Screen, TitleBar } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { TextField } from "@/components/TextField";
import { SPACE } from "@/constants/theme";
import { useDog } from "@/hooks/useDog";
import { useStored } from "@/hooks/useStored";
import { useUnlocked } from "@/hooks/useUnlocked";
import { readJournal } from "@/lib/db/journal";
import { useUser } from "@/stores/records";

const FILTERS: Record<string, { kinds: LoggedKind[]; subject?: Measure }> = {
  All: { kinds: ["note", "medicine", "vaccine", "measurement", "scan", "careLog"] },
  Weight: { kinds: ["measurement"], subject: "weight" },
  Breaths: { kinds: ["measurement"], subject: "breaths" },
  Medicines: { kinds: ["medicine", "dose"] },
  Vaccines: { kinds: ["vaccine"] },
  Notes: { kinds: ["note"] },
  Shape: { kinds: ["measurement"], subject: "shape" },
  Scans: { kinds: ["scan"] },
  Care: { kinds: ["careLog"] },
};
const EVERYTHING = -1;

const Gap = (): ReactElement => <View style={styles.gap} />;

export function JournalScreen({ route }: StaticScreenProps<{ dogId: string }>): ReactElement {
  const { dogId } = route.params;
  const navigation = useNavigation();
  const unlocked = useUnlocked();
  const { units } = useUser();
  const file = useDog(dogId);
  const [tab, setTab] = useState("All");
  const [typed, setTyped] = useState("");
  const [limit, setLimit] = useState(LIST_PAGE);
  const [editing, setEditing] = useState<{ entry?: LogEntry } | null>(null);
  const search = useDeferredValue(typed.trim());
  const filter = FILTERS[tab]!;
  const journal = useStored(readJournal, dogId, filter, search ? EVERYTHING : limit);
  const entries = useMemo(() => {
    const all = journal
      ? logEntries(journal, units).filter(({ kind }) => filter.kinds.includes(kind))
      : [];
    // A course comes before its doses, which would soon bury it.
    return filter === FILTERS.Medicines
      ? all.sort((a, b) => Number(a.kind === "dose") - Number(b.kind === "dose"))
      : all;
  }, [filter, journal, units]);
  if (!file) return <Gone />;

  const add = unlocked(() => setEditing({}));
  const chart = !search && (tab === "All" ? "weight" : filter.subject);
  const header = (
    <View style={styles.stack}>
      <TitleBar
        title={`${file.dog.name}’s journal`}
        action={<IconButton label="Add an entry" icon="plus" onPress={add} />}
      />
      <ScrollView
        style={styles.bleed}
        contentContainerStyle={styles.inset}
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        <Segments
          label="Show"
          options={Object.keys(FILTERS)}
          nameOf={String}
          value={tab}
          onChange={setTab}
        />
      </ScrollView>
    </View>
  );
  return (
    <Screen
      fixed
      header={header}
      footer={
        <Button
          label="Make a vet summary"
          icon="file-document-outline"
          variant="tint"
          size="compact"
          onPress={() => navigation.navigate("VetSummary", { dogId })}
        />
      }
    >
      <LongList
        data={search ? searchEntries(entries, search) : entries.slice(0, limit)}
        keyExtractor={({ kind, record }) => kind + record.id}
        onEndReached={() => entries.length >= limit && setLimit(limit * 2)}
        renderItem={({ item }) => (
          <JournalRow file={file} entry={item} onEdit={(entry) => setEditing({ entry })} />
        )}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <View style={[styles.stack, styles.above]}>
            <TextField
              label="Search the journal"
              value={typed}
              onChange={setTyped}
              trailing={<Icon name="magnify" color="textSoft" />}
            />
            {chart && <MeasureCard dog={file.dog} type={chart} />}
          </View>
        }
        ListEmptyComponent={
          journal && (
            <EmptyState
              title={search ? "Nothing matches that." : "Nothing here yet."}
              text={
                search
                  ? "Try fewer words, or another filter."
                  : "You can add an entry for any past day."
              }
            >
              <Button label="Add one" icon="plus" onPress={add} />
            </EmptyState>
          )
        }
      />
      {editing && (
        <JournalEditor file={file} entry={editing.entry} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.cards },
  above: { paddingBottom: 16 },
  bleed: { marginHorizontal: -SPACE.margin },
  inset: { paddingHorizontal: SPACE.margin },
  gap: { height: SPACE.rows },
});
