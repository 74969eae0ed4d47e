import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, SPACE } from "@/constants/theme";

/** How many more records a long list reads each time it nears its end. */
export const LIST_PAGE = 20;

/** Fills a `fixed` screen, within its margins. */
export function LongList<Item>(props: FlashListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.margin;
  return (
    <FlashList
      {...props}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      style={COLUMN}
      contentContainerStyle={{ paddingHorizontal: SPACE.margin, paddingBottom }}
    />
  );
}
