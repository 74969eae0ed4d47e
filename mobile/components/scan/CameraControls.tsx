import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Bullets } from "@/components/Bullets";
import { Icon, type IconName } from "@/components/Icon";
import { Disc, Row } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import { Tap } from "@/components/Tap";
import { Text } from "@/components/Text";
import { DARK } from "@/constants/theme";

const TIPS = [
  "Daylight from a window shows colours truest.",
  "Hold the phone about a hand’s length away, and keep still.",
  "A second person with a treat makes it much easier.",
  "If your dog flinches or growls, stop. That is worth telling your vet.",
];

const SideButton = ({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => unknown;
}): ReactElement => (
  <Tap label={label} onPress={onPress} style={styles.side}>
    <Disc size={52} color="raised">
      <Icon name={icon} size={24} />
    </Disc>
    <Text variant="caption">{label}</Text>
  </Tap>
);

interface Props {
  isReady: boolean;
  onShutter: () => unknown;
  onGallery: () => unknown;
}

export function CameraControls({ isReady, onShutter, onGallery }: Props): ReactElement {
  const [showsTips, setShowsTips] = useState(false);
  return (
    <Row>
      <SideButton label="Gallery" icon="image-outline" onPress={onGallery} />
      <Tap
        label="Take photo"
        disabled={!isReady}
        onPress={onShutter}
        style={[styles.shutter, !isReady && styles.dim]}
      >
        <View style={styles.centre} />
      </Tap>
      <SideButton label="Tips" icon="lightbulb-on-outline" onPress={() => setShowsTips(true)} />
      {showsTips && (
        <Sheet title="For a clear photo" closeLabel="Got it" onClose={() => setShowsTips(false)}>
          <Bullets lines={TIPS} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: "center", gap: 4 },
  shutter: {
    width: 78,
    height: 78,
    padding: 4,
    borderWidth: 4,
    borderColor: DARK.text,
    borderRadius: 39,
  },
  centre: { flex: 1, borderRadius: 39, backgroundColor: DARK.text },
  dim: { opacity: 0.4 },
});
