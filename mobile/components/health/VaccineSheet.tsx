import { zodResolver } from "@hookform/resolvers/zod";
import {
  nextVaccine,
  plusDays,
  removeVaccine,
  saveVaccine,
  usualVaccineGap,
  type DogFile,
  type Vaccine,
} from "@wagday/core";
import { day, dayUpTo, RECORD_SCHEMAS } from "@wagday/core/schemas";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FormDateTime, FormText } from "@/components/FormFields";
import { OptionalDay } from "@/components/OptionalDay";
import { actNow } from "@/lib/now";
import { useToday } from "@/stores/clock";
import { askToRemind } from "@/stores/reminders";
import { save } from "@/stores/saving";
import { EntrySheet } from "./EntrySheet";

interface Props {
  file: DogFile;
  vaccine?: Vaccine;
  onClose: () => void;
}

export function VaccineSheet({ file, vaccine, onClose }: Props): ReactElement {
  const today = useToday();
  const schema = RECORD_SCHEMAS.vaccine
    .pick({ name: true })
    .extend({ date: dayUpTo(today), nextDue: day.nullable() })
    .refine(({ date, nextDue }) => !nextDue || nextDue > date, {
      path: ["nextDue"],
      error: "The next one must come after this one.",
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: vaccine?.name ?? "",
      date: vaccine?.date ?? today,
      nextDue: nextVaccine(file, vaccine)?.nextDue ?? null,
    },
  });
  const givenOn = useWatch({ control, name: "date" });

  const submit = handleSubmit(async (details) => {
    if (!(await save(saveVaccine(file, details, actNow(), vaccine)))) return;
    onClose();
    if (details.nextDue) await askToRemind();
  });

  return (
    <EntrySheet
      title={vaccine ? "Edit vaccine" : "Add a vaccine"}
      noun="vaccine"
      isDirty={formState.isDirty}
      onSave={submit}
      onDelete={vaccine && (() => save(removeVaccine(file, vaccine, today)))}
      deletes="Any next date leaves the calendar."
      onClose={onClose}
    >
      <FormText control={control} name="name" label="Vaccine" />
      <FormDateTime control={control} name="date" mode="date" label="Given on" />
      <OptionalDay
        control={control}
        name="nextDue"
        label="Next due"
        question="Has a next date"
        detail="Use your vet’s date. It goes in the calendar."
        initial={plusDays(givenOn, usualVaccineGap(file.dog, givenOn))}
      />
    </EntrySheet>
  );
}
