import {
  capitalise,
  COATS,
  describeAge,
  ENERGIES,
  SEX_LABELS,
  SIZES,
  type DogDetails,
} from "@wagday/core";
import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { Card } from "@/components/Card";
import { FormChoice, FormText } from "@/components/FormFields";
import { Share, Wrap } from "@/components/Layout";
import { formatDay } from "@/lib/format";
import { afterBreedChange, type DogForm, type DogFormValues } from "@/lib/forms/dog-form";
import { useToday } from "@/stores/clock";
import { useUser } from "@/stores/records";
import { BreedFields } from "./BreedFields";
import { TraitChips } from "./TraitChips";

interface Props {
  form: UseFormReturn<DogFormValues, unknown, DogDetails>;
  readBirth: DogForm["readBirth"];
}

const nameAnswer = (answer: boolean | null): string =>
  answer === null ? "Not sure" : answer ? "Yes" : "No";

/** Everything on the dog form below the name and photo. */
export function DogFields({ form, readBirth }: Props): ReactElement {
  const { control } = form;
  const today = useToday();
  const { units } = useUser();
  const [birthText, breedIds, breedText, traits] = useWatch({
    control,
    name: ["birth", "breedIds", "breedText", "traits"],
  });

  function fill(values: Partial<DogFormValues>): void {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as keyof DogFormValues, value, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function birthHint(): string | undefined {
    const birth = readBirth(birthText);
    if ("problem" in birth) return undefined;
    return birth.value.birthDateEstimated
      ? `Born around ${formatDay(birth.value.birthDate, "monthAndYear")}`
      : `${capitalise(describeAge(birth.value, today))} old`;
  }

  return (
    <>
      <Wrap>
        <Share least={210}>
          <FormText
            control={control}
            name="birth"
            label="Birthday or age"
            placeholder="14 Jan 2025, or 2 years"
            autoCorrect={false}
            hint={birthHint()}
          />
        </Share>
        <Share least={110}>
          <FormText
            control={control}
            name="weight"
            label="Weight"
            inputMode="decimal"
            trailing={units}
          />
        </Share>
      </Wrap>
      <Wrap>
        <Share least={140}>
          <FormChoice
            control={control}
            name="sex"
            label="Sex"
            options={["f", "m"] as const}
            nameOf={(sex) => SEX_LABELS[sex]}
          />
        </Share>
        <Share least={180}>
          <FormChoice
            control={control}
            name="neutered"
            label="Neutered"
            options={[true, false, null]}
            nameOf={nameAnswer}
          />
        </Share>
      </Wrap>
      <BreedFields
        value={{ breedIds, breedText }}
        onChange={(breeds) =>
          fill({ ...breeds, ...afterBreedChange(form.getValues(), breeds.breedIds) })
        }
      />
      <Card
        icon="auto-fix"
        label={breedIds.length > 0 ? "Filled in from the breed" : "Build and coat"}
        aside={breedIds.length > 0 ? "Yours to change" : "A best guess is fine"}
      >
        <FormChoice
          control={control}
          name="size"
          label="Adult size, once fully grown"
          options={SIZES}
          nameOf={capitalise}
        />
        <FormChoice
          control={control}
          name="energy"
          label="Energy"
          options={ENERGIES}
          nameOf={capitalise}
        />
        <FormChoice
          wraps
          control={control}
          name="coat"
          label="Coat"
          options={COATS}
          nameOf={capitalise}
        />
        <TraitChips value={traits} onChange={(chosen) => fill({ traits: chosen })} />
      </Card>
    </>
  );
}
