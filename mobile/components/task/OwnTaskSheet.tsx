import { zodResolver } from "@hookform/resolvers/zod";
import {
  addOwnTask,
  capitalise,
  changeTask,
  LIMITS,
  SLOTS,
  type DogFile,
  type OwnTask,
  type Task,
} from "@wagday/core";
import { text, title, typedRepeat } from "@wagday/core/schemas";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormChoice, FormText } from "@/components/FormFields";
import { Sheet } from "@/components/Sheet";
import { showNote } from "@/lib/notes";
import { actNow } from "@/lib/now";
import { save } from "@/stores/saving";

const schema = z.object({
  title,
  reason: text(LIMITS.noteLength),
  slot: z.enum(SLOTS),
  everyDays: typedRepeat,
});

interface Props {
  file: DogFile;
  /** The task to change. A new one is added without it. */
  task?: Task;
  onClose: () => void;
}

export function OwnTaskSheet({ file, task, onClose }: Props): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: task?.record.title ?? "",
      reason: task?.record.reason ?? "",
      slot: task?.record.slot ?? "morning",
      everyDays: String(task?.everyDays ?? 1),
    },
  });

  async function submit(values: OwnTask): Promise<void> {
    if (!task && file.routineTask.filter(({ endedOn }) => !endedOn).length >= LIMITS.tasksPerDog) {
      return setError("title", {
        message: `A dog can have up to ${LIMITS.tasksPerDog} tasks. Remove one first.`,
      });
    }
    const act = actNow();
    const changes = task
      ? changeTask(file, task, values, act.day)
      : [addOwnTask(file.dog.id, values, act)];
    if (!(await save(changes))) return;
    onClose();
    if (!task) showNote({ title: `Added to ${file.dog.name}’s ${values.slot}.` });
  }

  return (
    <Sheet
      title={task ? "Edit task" : ["A task for ", file.dog.name]}
      guarded={formState.isDirty}
      onClose={onClose}
      actions={
        <Button label={task ? "Save task" : "Add to routine"} onPress={handleSubmit(submit)} />
      }
    >
      <FormText control={control} name="title" label="Title" />
      <FormText control={control} name="reason" label="Why it matters (optional)" multiline />
      <FormChoice
        control={control}
        name="slot"
        label="Time of day"
        options={SLOTS}
        nameOf={capitalise}
      />
      <FormText
        control={control}
        name="everyDays"
        label="Repeat every"
        inputMode="numeric"
        trailing="days"
      />
    </Sheet>
  );
}
