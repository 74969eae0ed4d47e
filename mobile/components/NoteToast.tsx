import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { RADIUS, SHADOW, TAB_BAR_HEIGHT, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { ShortNote } from "@/lib/notes";
import { Icon } from "./Icon";
import { Row, Share } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";

function NoteView({ title, text, isTrouble, onUndo }: ShortNote): ReactElement {
  function undo(): void {
    Toast.hide();
    onUndo?.();
  }
  return (
    <Row role="status" gap={10} style={[styles.note, { backgroundColor: useTheme().text }]}>
      <Icon
        name={isTrouble ? "alert-circle-outline" : "heart"}
        color={isTrouble ? "page" : "meal"}
      />
      <Share>
        <Text variant="strong" color="page">
          {title}
        </Text>
        {!!text && (
          <Text variant="secondary" color="page">
            {text}
          </Text>
        )}
      </Share>
      {onUndo && (
        <Tap label="Undo" onPress={undo} style={styles.undo}>
          <Text variant="strong" color="inverseAccent">
            Undo
          </Text>
        </Tap>
      )}
    </Row>
  );
}

// A hidden note is removed, so that a screen reader can't reach its Undo.
const CONFIG: ToastConfig = {
  note: ({ props, isVisible }) => isVisible && <NoteView {...props} />,
};

const ENTRANCE = { type: "timing", duration: 120 } as const;

export function NoteToast(): ReactElement {
  const bottomOffset = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + 24;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={bottomOffset}
        visibilityTime={4000}
        animationConfig={ENTRANCE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: "hidden", pointerEvents: "box-none" },
  note: {
    width: "86%",
    maxWidth: 480,
    minHeight: 58,
    paddingVertical: 7,
    paddingHorizontal: 16,
    borderRadius: RADIUS.button,
    boxShadow: SHADOW,
  },
  undo: { minWidth: TARGET, minHeight: TARGET, alignItems: "center", justifyContent: "center" },
});
