import { zodResolver } from "@hookform/resolvers/zod";
import {
  addMedicine,
  editMedicine,
  ENDS_BEFORE_START,
  endsInOrder,
  remove,
  type DogFile,
  type Medicine,
} from "@wagday/core";
import { RECORD_SCHEMAS, typedRepeat } from "@wagday/core/schemas";
import type { ReactElement } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { FormDateTime, FormText } from "@/components/FormFields";
import { EntrySheet } from "@/components/health/EntrySheet";
import { Share, Wrap } from "@/components/Layout";
import { OptionalDay } from "@/components/OptionalDay";
import { readHistory } from "@/lib/db/history";
import { showNote } from "@/lib/notes";
import { actNow } from "@/lib/now";
import { useToday } from "@/stores/clock";
import { myDeeds } from "@/stores/deeds";
import { currentAccount } from "@/stores/records";
import { askToRemind } from "@/stores/reminders";
import { save } from "@/stores/saving";
import { DoseTimes } from "./DoseTimes";

const schema = RECORD_SCHEMAS.medicine
  .omit({ createdAt: true, countsFrom: true })
  .extend({ everyDays: typedRepeat })
  .refine(endsInOrder, { path: ["endsOn"], error: ENDS_BEFORE_START });

async function deleteWithDoses(file: DogFile, medicine: Medicine): Promise<boolean> {
  const doses = await currentAccount().db.read((sql) =>
    readHistory(sql, medicine.dogId, "dose", { subject: medicine.id }),
  );
  if (myDeeds(file, doses).length < doses.length) {
    showNote({
      title: "Others have given this medicine.",
      text: "To end it, set a last day.",
      isTrouble: true,
    });
    return true;
  }
  return save([remove("medicine", medicine), ...doses.map((dose) => remove("dose", dose))]);
}

interface Props {
  file: DogFile;
  medicine?: Medicine;
  onClose: () => void;
  /** Instead of `onClose`, after a save or a delete. */
  onChanged?: () => void;
}

export function MedicineSheet({
  file,
  medicine,
  onClose,
  onChanged = onClose,
}: Props): ReactElement {
  const today = useToday();
  const blank = {
    name: "",
    instructions: "",
    purpose: "",
    times: ["08:00"],
    startsOn: today,
    endsOn: null,
  };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...(medicine ?? blank), everyDays: String(medicine?.everyDays ?? 1) },
  });
  const startsOn = useWatch({ control, name: "startsOn" });

  const submit = handleSubmit(async (values) => {
    const details = { ...values, times: [...values.times].sort() };
    if (
      !(await save(
        medicine
          ? editMedicine(medicine, details, today)
          : [addMedicine(file.dog.id, details, actNow())],
      ))
    )
      return;
    onChanged();
    await askToRemind();
  });

  return (
    <EntrySheet
      title={medicine ? "Edit medicine" : "Add a medicine"}
      noun="medicine"
      isDirty={formState.isDirty}
      onSave={submit}
      onDelete={medicine && (() => deleteWithDoses(file, medicine))}
      onDeleted={onChanged}
      deletes="Its doses go too. To keep them, set a last day instead."
      onClose={onClose}
    >
      <FormText control={control} name="name" label="Name" />
      <FormText control={control} name="instructions" label="Your vet’s instructions" multiline />
      <FormText control={control} name="purpose" label="What it is for" />
      <Controller
        control={control}
        name="times"
        render={({ field: { value, onChange }, fieldState }) => (
          <DoseTimes value={value} error={fieldState.error?.message} onChange={onChange} />
        )}
      />
      <Wrap>
        <Share least={160}>
          <FormDateTime control={control} name="startsOn" mode="date" label="Starts" />
        </Share>
        <Share least={140}>
          <FormText
            control={control}
            name="everyDays"
            label="Repeat every"
            inputMode="numeric"
            trailing="days"
          />
        </Share>
      </Wrap>
      <OptionalDay
        control={control}
        name="endsOn"
        label="Last day"
        question="Has a last day"
        detail="The course then ends by itself."
        initial={startsOn > today ? startsOn : today}
      />
    </EntrySheet>
  );
}
