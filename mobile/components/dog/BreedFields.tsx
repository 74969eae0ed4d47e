import { findBreed, type Dog } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/Button";
import { Outlined } from "@/components/Field";
import { Icon } from "@/components/Icon";
import { Row, Share } from "@/components/Layout";
import { Pill } from "@/components/Pills";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { TARGET } from "@/constants/theme";
import { BreedPicker, type BreedChoice } from "./BreedPicker";

type Breeds = Pick<Dog, "breedIds" | "breedText">;

/** The breed, and a second one for a mix. */
export function BreedFields({
  value,
  onChange,
}: {
  value: Breeds;
  onChange: (value: Breeds) => void;
}): ReactElement {
  const [pickingAt, setPickingAt] = useState<number | null>(null);
  const choices: BreedChoice[] = value.breedIds.map((id) => ({ id }));
  if (value.breedText) choices.push({ text: value.breedText });

  function put(index: number, choice: BreedChoice): void {
    const next = Object.assign([...choices], { [index]: choice });
    setPickingAt(null);
    onChange({
      breedIds: [...new Set(next.flatMap(({ id }) => id ?? []))],
      breedText: next.flatMap(({ text }) => text ?? []).join(" × ") || null,
    });
  }

  return (
    <>
      {(choices.length > 0 ? choices : [{}]).map(({ id = "", text }, index) => {
        const label = index === 0 ? "Breed" : "Mixed with";
        const name = findBreed(id)?.name ?? text ?? "Not sure";
        return (
          <Row key={index} style={styles.line}>
            <Share>
              <Outlined label={label}>
                <Tap
                  label={`${label}, ${name}`}
                  onPress={() => setPickingAt(index)}
                  style={styles.value}
                >
                  <Text fill>{name}</Text>
                  <Icon name="magnify" color="textSoft" />
                </Tap>
              </Outlined>
            </Share>
            {index > 0 && (
              <IconButton label={`Remove ${name}`} icon="close" onPress={() => put(index, {})} />
            )}
            {choices.length < 2 && (
              <Pill label="Mix" icon="plus" onPress={() => setPickingAt(choices.length)} />
            )}
          </Row>
        );
      })}
      {pickingAt !== null && (
        <BreedPicker
          onChoose={(choice) =>
            put(pickingAt, pickingAt > 0 && !choice.id ? { text: "Unknown", ...choice } : choice)
          }
          onClose={() => setPickingAt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-end" },
  value: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 6,
  },
});
