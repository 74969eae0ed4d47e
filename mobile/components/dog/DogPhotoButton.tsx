import type { Dog } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Disc } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import { Tap } from "@/components/Tap";
import { usePhoto } from "@/hooks/usePhoto";
import { pickFromGallery } from "@/lib/pick-photo";
import type { PhotoChoice } from "@/stores/saving";
import { DogAvatar } from "./DogAvatar";

interface Props {
  dog?: Dog;
  choice: PhotoChoice;
  onChange: (choice: PhotoChoice) => void;
}

export function DogPhotoButton({ dog, choice, onChange }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const saved = usePhoto("dog", dog);
  const hasPhoto = choice === undefined ? !!saved : !!choice;

  function settle(next: PhotoChoice): void {
    onChange(next);
    setAsking(false);
  }
  const pick = (): void => void pickFromGallery().then((uri) => settle(uri ?? choice));

  return (
    <>
      <Tap
        label={hasPhoto ? "Change photo" : "Add a photo"}
        onPress={hasPhoto ? () => setAsking(true) : pick}
      >
        <DogAvatar dog={dog} size={64} preview={choice} />
        <View style={styles.badge}>
          <Disc size={24} color="action">
            <Icon name="camera" size={14} color="onAction" />
          </Disc>
        </View>
      </Tap>
      {isAsking && (
        <Sheet
          picture={<DogAvatar dog={dog} size={120} preview={choice} />}
          title="Profile photo"
          onClose={() => setAsking(false)}
          actions={
            <>
              <Button label="Choose another" onPress={pick} />
              <Button label="Remove photo" variant="tint" onPress={() => settle(null)} />
            </>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", right: -2, bottom: -2 },
});
