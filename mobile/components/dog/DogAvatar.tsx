import type { Dog } from "@wagday/core";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import chestnut from "@/assets/art/avatar-dog-chestnut.svg";
import slate from "@/assets/art/avatar-dog-slate.svg";
import golden from "@/assets/art/avatar-dog.svg";
import { usePhoto } from "@/hooks/usePhoto";
import { useRecords } from "@/stores/records";
import type { PhotoChoice } from "@/stores/saving";

const DRAWINGS = [golden, chestnut, slate];

interface Props {
  dog?: Dog;
  size: number;
  /** A form's unsaved choice. */
  preview?: PhotoChoice;
}

/** The dog's photo. Without one, a drawing that differs from its neighbours' in the switcher. */
export function DogAvatar({ dog, size, preview }: Props): ReactElement {
  const saved = usePhoto("dog", dog, size > 80 ? "full" : "thumbnail");
  const photo = preview === undefined ? saved : preview;
  const place = useRecords(({ files }) => {
    const index = files.findIndex((file) => file.dog.id === dog?.id);
    return index < 0 ? files.length : index;
  });
  return (
    <View aria-hidden style={[styles.round, { width: size, height: size }]}>
      <Image
        source={DRAWINGS[place % DRAWINGS.length]}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {!!photo && <Image source={photo} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  round: { alignSelf: "center", borderRadius: 999, overflow: "hidden" },
});
