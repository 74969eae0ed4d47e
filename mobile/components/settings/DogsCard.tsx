import { useNavigation } from "@react-navigation/native";
import { LIMITS, listOf } from "@wagday/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { DogAvatar } from "@/components/dog/DogAvatar";
import { Icon } from "@/components/Icon";
import { Divider, Wrap } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";
import { useUnlocked } from "@/hooks/useUnlocked";
import { showNote } from "@/lib/notes";
import { useRecords } from "@/stores/records";

const AVATAR = 52;

export function DogsCard(): ReactElement {
  const theme = useTheme();
  const navigation = useNavigation();
  const unlocked = useUnlocked();
  const files = useRecords((records) => records.files);
  const myId = useRecords(({ user }) => user.id);
  const people = files.flatMap(({ owner }) => owner).filter(({ userId }) => userId !== myId);
  const others = new Map(people.map(({ userId, name }) => [userId, name || "someone"]));

  function addDog(): void {
    if (files.length < LIMITS.dogsPerOwner) navigation.navigate("DogForm", {});
    else
      showNote({ title: `An account holds up to ${LIMITS.dogsPerOwner} dogs.`, isTrouble: true });
  }
  return (
    <Card icon="paw-outline" label="Your dogs">
      <Wrap>
        {files.map(({ dog }) => (
          <Tap
            key={dog.id}
            label={dog.name}
            onPress={() => navigation.navigate("Profile", { dogId: dog.id })}
            style={styles.dog}
          >
            <DogAvatar dog={dog} size={AVATAR} />
            <Text variant="cardBody" centered>
              {dog.name}
            </Text>
          </Tap>
        ))}
        <Tap label="Add a dog" onPress={unlocked(addDog)} style={styles.dog}>
          <View style={[styles.add, { borderColor: theme.outline }]}>
            <Icon name="plus" size={24} color="accent" />
          </View>
          <Text variant="cardBody" centered>
            Add a dog
          </Text>
        </Tap>
      </Wrap>
      <Divider />
      <ListRow
        icon="account-multiple-outline"
        title="Household"
        value={others.size > 0 ? listOf(["You", ...others.values()]) : "Just you"}
        onPress={() => navigation.navigate("Household")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  dog: { minWidth: "30%", maxWidth: "100%", alignItems: "center", gap: 4 },
  add: {
    width: AVATAR,
    height: AVATAR,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderRadius: AVATAR,
  },
});
