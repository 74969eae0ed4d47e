import isEqual from "fast-deep-equal";
import { memo, type FunctionComponent } from "react";

/** For rows that are worked out anew after each change, so that only those that differ redraw. */
export const memoByValue = <Props extends object>(
  component: FunctionComponent<Props>,
): FunctionComponent<Props> => memo(component, isEqual);
