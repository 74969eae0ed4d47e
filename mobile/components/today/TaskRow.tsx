import { useNavigation } from "@react-navigation/native";
import {
  capitalise,
  describeRepeat,
  describeValue,
  valueFlag,
  type Day,
  type Household,
  type PlannedTask,
  type WeightUnit,
} from "@wagday/core";
import type { ReactElement } from "react";
import { CheckBox } from "@/components/CheckBox";
import { memoByValue } from "@/components/memo-by-value";
import { StripedRow } from "@/components/StripedRow";
import { stripeOf } from "@/components/task/stripes";
import { useRecords } from "@/stores/records";
import { taskCredit, toggleTick } from "@/stores/routine";

interface Props {
  file: Household;
  task: PlannedTask;
  day: Day;
}

function noteFor(file: Household, task: PlannedTask, units: WeightUnit): string | undefined {
  if (task.state !== "done")
    return task.everyDays > 1
      ? capitalise(describeRepeat(task.everyDays))
      : task.portion?.portionText;
  const measure = task.template?.measure;
  if (!measure) return taskCredit(file, task);
  const value = Math.max(...task.completions.map((completion) => completion.value ?? 0));
  const logged = value
    ? `${describeValue(measure, value, units)}. ${valueFlag(measure, value) ?? ""}`
    : "tap to add the number";
  return `${taskCredit(file, task)} · ${logged}`;
}

export const TaskRow = memoByValue(function TaskRow({ file, task, day }: Props): ReactElement {
  const navigation = useNavigation();
  const units = useRecords(({ user }) => user.units);
  const isSkipped = task.state === "skipped";
  return (
    <StripedRow
      stripe={isSkipped ? "outline" : stripeOf(task)}
      title={task.title}
      chip={isSkipped ? { text: "Skipped" } : undefined}
      detail={task.reason}
      note={noteFor(file, task, units)}
      onPress={() => navigation.navigate("Task", { dogId: file.dog.id, taskId: task.id, day })}
    >
      <CheckBox
        label={task.title}
        checked={task.state === "done"}
        onPress={() => toggleTick(file, task, day)}
      />
    </StripedRow>
  );
});
