import { zodResolver } from "@hookform/resolvers/zod";
import { edit, type Dog } from "@wagday/core";
import { RECORD_SCHEMAS } from "@wagday/core/schemas";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormText } from "@/components/FormFields";
import { Sheet } from "@/components/Sheet";
import { save } from "@/stores/saving";

const schema = RECORD_SCHEMAS.dog.pick({
  microchip: true,
  vetName: true,
  vetPhone: true,
  outOfHoursPhone: true,
  poisonPhone: true,
});

export function VetSheet({ dog, onClose }: { dog: Dog; onClose: () => void }): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: schema.parse(dog),
  });
  const submit = handleSubmit(
    async (numbers) => (await save(edit("dog", dog, numbers))) && onClose(),
  );
  return (
    <Sheet
      title={["", dog.name, "’s numbers"]}
      guarded={formState.isDirty}
      onClose={onClose}
      actions={<Button label="Save numbers" onPress={submit} />}
    >
      <FormText control={control} name="vetName" label="Practice name" autoCapitalize="words" />
      <FormText control={control} name="vetPhone" label="Phone" inputMode="tel" />
      <FormText
        control={control}
        name="outOfHoursPhone"
        label="Out-of-hours phone"
        inputMode="tel"
      />
      <FormText control={control} name="poisonPhone" label="Poison line phone" inputMode="tel" />
      <FormText
        control={control}
        name="microchip"
        label="Microchip number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
