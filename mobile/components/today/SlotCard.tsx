import { capitalise, type Slot } from "@wagday/core";
import type { ReactElement } from "react";
import { Card, CardAction } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { toggleFold, usePreferences } from "@/stores/preferences";
import { tally, type DayEntry } from "./day-entries";

export const SLOT_ICONS: Record<Slot, IconName> = {
  morning: "weather-sunset-up",
  midday: "white-balance-sunny",
  evening: "weather-night",
};

interface Props {
  slot: Slot;
  entries: DayEntry[];
  /** How many rows to draw for now. */
  most: number;
}

export function SlotCard({ slot, entries, most }: Props): ReactElement {
  const isFolded = usePreferences(({ foldedSlots }) => foldedSlots.includes(slot));
  const { done, total } = tally(entries);
  const shown = entries.filter(({ state }) => !isFolded || state !== "done").slice(0, most);
  const progress =
    done === total ? `All ${done} done` : isFolded ? `${done} more done` : `${done} of ${total}`;
  const fold = (
    <CardAction
      label={`${progress}. ${isFolded ? "Show" : "Fold away"} finished ${slot} tasks`}
      text={progress}
      icon={isFolded ? "chevron-down" : "chevron-up"}
      onPress={() => toggleFold(slot)}
    />
  );
  return (
    <Card
      holdsRows
      icon={SLOT_ICONS[slot]}
      label={capitalise(slot)}
      aside={done > 0 ? fold : total > 0 ? `${total} to do` : "Time to rest"}
    >
      {shown.length > 0 && shown.map(({ row }) => row)}
    </Card>
  );
}
