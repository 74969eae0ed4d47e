import { zodResolver } from "@hookform/resolvers/zod";
import { editDog, FOOD_UNITS, LIMITS, type Dog, type FoodUnit } from "@wagday/core";
import { typedAmount } from "@wagday/core/schemas";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormChoice, FormText, FormToggle } from "@/components/FormFields";
import { Sheet } from "@/components/Sheet";
import { actNow } from "@/lib/now";
import { useUser } from "@/stores/records";
import { save } from "@/stores/saving";

const specialDiet = z.boolean();
const schema = z.discriminatedUnion("unit", [
  z.object({
    unit: z.literal("g"),
    kcal: typedAmount(LIMITS.kcalPerKg, "kcal"),
    amount: typedAmount(LIMITS.gramsPerDay, "grams"),
    specialDiet,
  }),
  z.object({
    unit: z.literal("cup"),
    kcal: typedAmount(LIMITS.kcalPerCup, "kcal"),
    amount: typedAmount(LIMITS.cupsPerDay, "cups"),
    specialDiet,
  }),
]);

const WORDS: Record<FoodUnit, { name: string; per: string; short: string }> = {
  g: { name: "Grams", per: "kg", short: "g" },
  cup: { name: "Cups", per: "cup", short: "cups" },
};

interface Props {
  dog: Dog;
  /** The daily amount has been asked for again, so saving confirms it even if it is the same. */
  renewsAmount: boolean;
  onClose: () => void;
}

export function FoodSheet({ dog, renewsAmount, onClose }: Props): ReactElement {
  const { units } = useUser();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      unit:
        dog.dailyFood?.unit ?? (dog.kcalPerCup || (units === "lb" && !dog.kcalPerKg) ? "cup" : "g"),
      kcal: String(dog.kcalPerKg ?? dog.kcalPerCup ?? ""),
      amount: String(dog.dailyFood?.amount ?? ""),
      specialDiet: dog.specialDiet,
    },
  });
  const words = WORDS[useWatch({ control, name: "unit" })];

  async function submit({
    unit,
    kcal,
    amount,
    specialDiet,
  }: z.output<typeof schema>): Promise<void> {
    const act = actNow();
    const isUntouched =
      !renewsAmount && amount === dog.dailyFood?.amount && unit === dog.dailyFood.unit;
    const entered = amount === null ? null : { amount, unit, date: act.day };
    const food = {
      kcalPerKg: unit === "g" ? kcal : null,
      kcalPerCup: unit === "cup" ? kcal : null,
      dailyFood: isUntouched ? dog.dailyFood : entered,
      specialDiet,
    };
    if (await save(editDog(dog, food, act))) onClose();
  }

  return (
    <Sheet
      title={["", dog.name, "’s food"]}
      text="Copy either figure from the bag. With both, the daily amount wins."
      guarded={formState.isDirty}
      onClose={onClose}
      actions={<Button label="Save food" onPress={handleSubmit(submit)} />}
    >
      <FormChoice
        control={control}
        name="unit"
        label="Measured in"
        options={FOOD_UNITS}
        nameOf={(unit) => WORDS[unit].name}
      />
      <FormText
        control={control}
        name="kcal"
        label={`Calories per ${words.per}`}
        inputMode="decimal"
        trailing="kcal"
      />
      <FormText
        control={control}
        name="amount"
        label="Daily amount"
        inputMode="decimal"
        trailing={words.short}
      />
      <FormToggle
        control={control}
        name="specialDiet"
        icon="stethoscope"
        label="Special diet"
        detail="A vet’s diet, illness or pregnancy. Only the amount you enter is shown."
      />
    </Sheet>
  );
}
