import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { LIMITS, searchBreeds, type Breed } from "@wagday/core";
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { IconButton } from "@/components/Button";
import { Divider, Row, Share } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { SheetFrame } from "@/components/SheetFrame";
import { TextField } from "@/components/TextField";
import { SPACE } from "@/constants/theme";

/** A listed breed, the owner's own words, or neither for "Not sure". */
export interface BreedChoice {
  id?: string;
  text?: string;
}

interface Props {
  onChoose: (choice: BreedChoice) => void;
  onClose: () => void;
}

const MOST_MATCHES = 12;
// Focusing a field that isn't in place yet scrolls it out of the sheet.
const FOCUS_AFTER_MS = 200;

export function BreedPicker({ onChoose, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState("");
  const search = useRef<TextInput>(null);
  const text = useDeferredValue(typed.trim());
  const list = useMemo(() => {
    const notSure = (
      <ListRow icon="help-circle-outline" title="Not sure" onPress={() => onChoose({})} />
    );
    const ownWords = (
      <>
        <ListRow icon="pencil-outline" title={`Use “${text}”`} onPress={() => onChoose({ text })} />
        {notSure}
      </>
    );
    return (
      <BottomSheetFlatList
        data={searchBreeds(text).slice(0, text ? MOST_MATCHES : undefined)}
        renderItem={({ item }: { item: Breed }) => (
          <ListRow title={item.name} onPress={() => onChoose({ id: item.id })} />
        )}
        keyExtractor={(_: Breed, index: number) => String(index)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={text ? null : notSure}
        ListFooterComponent={text ? ownWords : null}
        initialNumToRender={16}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    );
  }, [onChoose, text]);
  return (
    <SheetFrame
      onSettled={() => setTimeout(() => search.current?.focus(), FOCUS_AFTER_MS)}
      tall
      label="Choose a breed"
      onClose={onClose}
    >
      <Row style={styles.search}>
        <Share>
          <TextField
            ref={search}
            autoCorrect={false}
            label="Search breeds"
            maxLength={LIMITS.titleLength}
            value={typed}
            onChange={setTyped}
          />
        </Share>
        <IconButton label="Close" icon="close" onPress={onClose} />
      </Row>
      {list}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  search: { alignItems: "flex-end", paddingHorizontal: SPACE.margin, paddingBottom: SPACE.rows },
  list: { paddingHorizontal: SPACE.margin, paddingBottom: 60 },
});
