import { describeWeight, parseWeight, WEIGHT_UNITS, type WeightUnit } from "@wagday/core";
import { Button } from "@/components/Button";
import type { SheetProps } from "@/components/Sheet";

interface Doubt {
  units: WeightUnit;
  typed: string;
  lastKg: number;
  onAnswer: (weightKg: number) => unknown;
  onClose: () => void;
}

/** What a sheet asks when a weight is double or half the last one. */
export function unitQuestion({ units, typed, lastKg, onAnswer, onClose }: Doubt): SheetProps {
  function answer(weightKg: number): unknown {
    onClose();
    return onAnswer(weightKg);
  }
  const answers = WEIGHT_UNITS.map((unit) => {
    const weightKg = parseWeight(typed.replace(/(kg|lb)s?\s*$/i, ""), unit);
    return (
      weightKg && (
        <Button
          key={unit}
          label={describeWeight(weightKg, unit)}
          variant="tint"
          onPress={() => answer(weightKg)}
        />
      )
    );
  });
  return {
    picture: "scale-bathroom",
    title: "kg or lb?",
    text: `That is a long way from the last weight, ${describeWeight(lastKg, units)}.`,
    actions: answers,
    closeLabel: "Change the number",
    onClose,
  };
}
