import { zodResolver } from "@hookform/resolvers/zod";
import {
  addMedicine,
  editMedicine,
  ENDS_BEFORE_START,
  endsInOrder,
  remove,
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
import { actNow } from "@/lib/now";
import { useToday } from "@/stores/clock";
import { currentAccount } from "@/stores/records";
import { askToRemind } from "@/stores/reminders";
import { save } from "@/stores/saving";
import { DoseTimes } from "./DoseTimes";

const schema = RECORD_SCHEMAS.medicine
  .omit({ createdAt: true })
  .extend({ everyDays: typedRepeat })
  .refine(endsInOrder, { path: ["endsOn"], error: ENDS_BEFORE_START });

async function deleteWithDoses(medicine: Medicine): Promise<boolean> {
  const doses = await currentAccount().db.read((sql) =>
    readHistory(sql, medicine.dogId, "dose", { subject: medicine.id }),
  );
  return save([remove("medicine", medicine), ...doses.map((dose) => remove("dose", dose))]);
}

interface Props {
  dogId: string;
  medicine?: Medicine;
  onClose: () => void;
}

export function MedicineSheet({ dogId, medicine, onClose }: Props): ReactElement {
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
        medicine ? editMedicine(medicine, details, today) : [addMedicine(dogId, details, actNow())],
      ))
    )
      return;
    onClose();
    await askToRemind();
  });

  return (
    <EntrySheet
      title={medicine ? "Edit medicine" : "Add a medicine"}
      noun="medicine"
      isDirty={formState.isDirty}
      onSave={submit}
      onDelete={medicine && (() => deleteWithDoses(medicine))}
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
