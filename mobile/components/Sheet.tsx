import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE } from "@/constants/theme";
import { NOT_SAVED, useFailedSaves } from "@/stores/saving";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Disc } from "./Layout";
import { Notice } from "./Notice";
import { SheetFrame } from "./SheetFrame";
import { Heading, Text } from "./Text";

export interface SheetProps {
  picture?: IconName | ReactElement;
  /** As a list, every second part is green. */
  title: string | string[];
  text?: string;
  children?: ReactNode;
  /** Buttons, stacked above the one that closes the sheet. */
  actions?: ReactNode;
  closeLabel?: string;
  guarded?: boolean;
  onClose: () => void;
}

export function Sheet({
  picture,
  title,
  text,
  children,
  actions,
  closeLabel = "Cancel",
  guarded,
  onClose,
}: SheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.margin;
  const failedSaves = useFailedSaves();
  const [failedBefore] = useState(failedSaves);
  const parts = [title].flat();
  return (
    <SheetFrame label={parts.join("")} guarded={guarded} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom }]}>
          {typeof picture === "string" ? (
            <Disc size={72} color="tint">
              <Icon name={picture} size={34} color="accent" />
            </Disc>
          ) : (
            picture
          )}
          <View style={styles.group}>
            <Heading parts={parts} />
            {!!text && (
              <Text variant="cardBody" color="textSoft" centered>
                {text}
              </Text>
            )}
          </View>
          {children}
          {failedSaves > failedBefore && (
            <Notice tone="warm" title={NOT_SAVED.title}>
              {NOT_SAVED.text}
            </Notice>
          )}
          <View style={styles.group}>
            {actions}
            <Button label={closeLabel} variant="neutral" onPress={onClose} />
          </View>
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, gap: SPACE.cards, paddingTop: 8, paddingHorizontal: SPACE.margin },
  group: { gap: SPACE.rows },
});
