import BottomSheet, { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { BlurView } from "expo-blur";
import { useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Pressable, StyleSheet, View, type ViewProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DARK_SHEET, LIGHT, RADIUS } from "@/constants/theme";
import { ThemeContext, useTheme } from "@/hooks/useTheme";
import { useTurnToShow } from "@/hooks/useTurnToShow";
import { InputContext } from "./TextField";

interface Props {
  label: string;
  onClose: () => void;
  onSettled?: () => void;
  /** While it holds typed text, only its own buttons close it. */
  guarded?: boolean;
  /** Full height, for a list that changes as one types. */
  tall?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT = ["100%"];

function Ground({ style }: Pick<ViewProps, "style">): ReactElement {
  return <View style={[style, styles.ground, { backgroundColor: useTheme().raised }]} />;
}

function Handle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useTheme().outline }]} />;
}

/** Open for as long as it is mounted. The modal gives it Android's back button, and holds focus. */
export function SheetFrame({
  label,
  onClose,
  onSettled,
  guarded,
  tall,
  children,
}: Props): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const isShown = useTurnToShow();
  const dismiss = (): void => (guarded ? Keyboard.dismiss() : sheet.current?.close());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isShown}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView style={styles.root}>
        <BlurView intensity={30} style={StyleSheet.absoluteFill} />
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }]}
        />
        <ThemeContext value={theme === LIGHT ? LIGHT : DARK_SHEET}>
          <InputContext value={BottomSheetTextInput}>
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              topInset={insets.top + 24}
              snapPoints={tall ? FULL_HEIGHT : undefined}
              enableDynamicSizing={!tall}
              enablePanDownToClose={!guarded}
              enableContentPanningGesture={false}
              keyboardBlurBehavior="restore"
              backgroundComponent={Ground}
              handleComponent={Handle}
              onChange={onSettled}
              onClose={onClose}
            >
              {children}
            </BottomSheet>
          </InputContext>
        </ThemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
  ground: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  handle: { width: 36, height: 5, marginVertical: 10, borderRadius: 3, alignSelf: "center" },
});
