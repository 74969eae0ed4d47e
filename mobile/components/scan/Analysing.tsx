import type { ImageSource } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Photo } from "@/components/Photo";
import { Ring } from "@/components/Ring";
import { Heading, Text } from "@/components/Text";
import { useSecondsSince } from "@/hooks/useSecondsSince";
import { SCAN_SECONDS } from "@/stores/scanning";

export function Analysing({
  photo,
  startedAt,
}: {
  photo: ImageSource | null;
  startedAt: number;
}): ReactElement {
  const seconds = useSecondsSince(startedAt);
  return (
    <View style={styles.middle}>
      <View accessible role="progressbar" aria-label="Looking at the photo" style={styles.ring}>
        <Ring size={210} progress={(seconds + 1) / SCAN_SECONDS}>
          <Photo round source={photo} size={172} />
        </Ring>
      </View>
      <Heading parts={["Taking a careful look"]} />
      <Text
        color="textSoft"
        centered
      >{`This can take up to ${SCAN_SECONDS} seconds.\nA good moment for a treat.`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center", gap: 10 },
  ring: { marginBottom: 20 },
});
