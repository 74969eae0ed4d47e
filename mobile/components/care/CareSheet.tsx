import { zodResolver } from "@hookform/resolvers/zod";
import {
  addCare,
  currentCare,
  editCare,
  intervalAdvice,
  LIMITS,
  plusDays,
  type CareDetails,
  type CareStatus,
  type CareType,
  type Day,
  type DogFile,
} from "@wagday/core";
import { typedRepeat } from "@wagday/core/schemas";
import { type ReactElement, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormDateTime, FormText, FormToggle } from "@/components/FormFields";
import { Share, Wrap } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import {
  careFormDefaults,
  careFormSchema,
  quietHoursNote,
  valuesForType,
} from "@/lib/forms/care-form";
import { actNow } from "@/lib/now";
import { useClock, useToday } from "@/stores/clock";
import { useUser } from "@/stores/records";
import { askToRemind } from "@/stores/reminders";
import { save } from "@/stores/saving";
import { CareTypeTiles } from "./CareTypeTiles";
import { RepeatField } from "./RepeatField";

interface Props {
  file: DogFile;
  /** The item to change. A new one is added without it. */
  status?: CareStatus;
  startsOn?: Day;
  /** Goes above the form. */
  children?: ReactNode;
  onClose: () => void;
}

export function CareSheet({ file, status, startsOn, children, onClose }: Props): ReactElement {
  const { dog } = file;
  const today = useToday();
  const user = useUser();
  const { control, handleSubmit, setValue, getValues, resetField, setError, formState } = useForm({
    resolver: zodResolver(careFormSchema),
    defaultValues: careFormDefaults(dog, status, startsOn ?? today, today),
  });
  const { isDirty, dirtyFields, errors, isSubmitted: shouldValidate } = formState;
  const [type, date, time, repeat] = useWatch({
    control,
    name: ["type", "nextDue", "time", "intervalDays"],
  });
  const hasPassed = useClock((clock) => date + time <= clock.day + clock.time);

  function changeType(chosen: CareType): void {
    const { title, intervalDays } = valuesForType(chosen, dog, today);
    const hasOwnTitle = getValues("title") !== valuesForType(type, dog, today).title;
    setValue("type", chosen);
    setValue("intervalDays", intervalDays, { shouldValidate });
    if (!hasOwnTitle) setValue("title", title, { shouldValidate });
  }

  function changeRepeat(text: string | null): void {
    setValue("intervalDays", text, { shouldDirty: true, shouldValidate });
    const [lastDone, days] = [status?.lastLogs[0]?.date, typedRepeat.safeParse(text).data];
    // The date follows the new interval, unless the owner has picked one.
    if (lastDone && days && !dirtyFields.nextDue)
      resetField("nextDue", { defaultValue: plusDays(lastDone, days) });
  }

  async function submit(details: CareDetails): Promise<void> {
    if (!status && currentCare(file).length >= LIMITS.careItemsPerDog) {
      return setError("title", {
        message: `A dog can have up to ${LIMITS.careItemsPerDog} care items. Remove one first.`,
      });
    }
    if (
      !(await save(
        status ? editCare(status, details, today) : [addCare(dog.id, details, actNow())],
      ))
    )
      return;
    onClose();
    if (details.remind) await askToRemind();
  }

  return (
    <Sheet
      title={[status ? "Edit care for " : "Add care for ", dog.name]}
      guarded={isDirty}
      onClose={onClose}
      actions={
        <Button
          label={status ? "Save changes" : "Add to calendar"}
          onPress={handleSubmit(submit)}
        />
      }
    >
      {children}
      {!status && <CareTypeTiles value={type} onChange={changeType} />}
      <FormText control={control} name="title" label="Title" />
      <Wrap>
        <Share least={160}>
          <FormDateTime
            control={control}
            name="nextDue"
            mode="date"
            label={status ? "Next due" : "Starts"}
          />
        </Share>
        <Share least={140}>
          <FormDateTime control={control} name="time" mode="time" label="Time" />
        </Share>
      </Wrap>
      <RepeatField
        advice={intervalAdvice(type, dog, today)}
        value={repeat}
        error={errors.intervalDays?.message}
        onChange={changeRepeat}
      />
      <FormToggle
        control={control}
        name="remind"
        icon="bell-outline"
        label="Remind me"
        detail={
          quietHoursNote(time, user) ??
          (hasPassed
            ? "That time has passed, so a follow-up comes first."
            : "Never during your quiet hours.")
        }
      />
    </Sheet>
  );
}
