import { describeWeight, parseWeight, WEIGHT_UNITS } from "@wagday/core";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useUser } from "@/stores/records";

interface Props {
  typed: string;
  lastKg: number;
  onAnswer: (weightKg: number) => unknown;
  onClose: () => void;
}

export function UnitQuestion({ typed, lastKg, onAnswer, onClose }: Props): ReactElement {
  const { units } = useUser();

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
  return (
    <Sheet
      picture="scale-bathroom"
      title="kg or lb?"
      text={`That is a long way from the last weight, ${describeWeight(lastKg, units)}.`}
      actions={answers}
      closeLabel="Change the number"
      onClose={onClose}
    />
  );
}
