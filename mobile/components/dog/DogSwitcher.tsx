import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Row } from "@/components/Layout";
import { Pill } from "@/components/Pills";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { SPACE, TARGET } from "@/constants/theme";
import { useDogs, useSelectedDog } from "@/hooks/useDog";
import { useTheme } from "@/hooks/useTheme";
import { selectDog } from "@/stores/preferences";
import { DogAvatar } from "./DogAvatar";

const NAMED_WIDTH = 110;

interface Props {
  /** Offers "All" beside the dogs. */
  all?: { selected: boolean; onChange: (selected: boolean) => void };
  /** A button at the end of the line. */
  children?: ReactNode;
}

/** Tapping a dog chooses it, and tapping the chosen one opens it. */
export function DogSwitcher({ all, children }: Props): ReactElement {
  const theme = useTheme();
  const navigation = useNavigation();
  const dogs = useDogs();
  const scroller = useRef<ScrollView>(null);
  const selectedId = useSelectedDog()?.id;

  const place = dogs.findIndex((dog) => dog.id === selectedId);
  // Past three dogs the drawings repeat, so each needs its name.
  const namesAll = dogs.length > 3;
  useEffect(() => {
    if (place > 1)
      scroller.current?.scrollTo({
        x: (place - 0.5) * ((namesAll ? NAMED_WIDTH : TARGET) + SPACE.rows),
      });
  }, [namesAll, place]);

  function choose(dogId: string): void {
    all?.onChange(false);
    selectDog(dogId);
  }
  return (
    <Row>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.dogs}
      >
        {dogs.map((dog) => {
          const chosen = dog.id === selectedId && !all?.selected;
          return (
            <Tap
              key={dog.id}
              label={chosen ? `${dog.name}’s profile` : `Switch to ${dog.name}`}
              onPress={() =>
                chosen ? navigation.navigate("Profile", { dogId: dog.id }) : choose(dog.id)
              }
              style={
                chosen
                  ? [styles.named, { backgroundColor: theme.tint, borderColor: theme.accent }]
                  : namesAll && [styles.named, { width: NAMED_WIDTH, borderColor: theme.divider }]
              }
            >
              <DogAvatar dog={dog} size={chosen ? 36 : TARGET} />
              {(chosen || namesAll) && (
                <Text
                  variant={chosen ? "rowTitle" : "secondary"}
                  color={chosen ? "accent" : "text"}
                  numberOfLines={1}
                >
                  {dog.name}
                </Text>
              )}
            </Tap>
          );
        })}
        {all && dogs.length > 1 && (
          <Pill
            role="checkbox"
            label="All"
            selected={all.selected}
            onPress={() => all.onChange(!all.selected)}
          />
        )}
      </ScrollView>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  dogs: { gap: SPACE.rows, alignItems: "center", minHeight: TARGET },
  named: {
    maxWidth: 160,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 3,
    paddingRight: 14,
    borderWidth: 1.5,
    borderRadius: TARGET,
  },
});
