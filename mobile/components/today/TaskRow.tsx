import { useNavigation } from "@react-navigation/native";
import type { Day, DogFile, PlannedTask } from "@wagday/core";
import type { ReactElement } from "react";
import { CheckBox } from "@/components/CheckBox";
import { StripedRow } from "@/components/StripedRow";
import { stripeOf } from "@/components/task/stripes";
import { taskCredit, toggleTick } from "@/stores/routine";

interface Props {
  file: DogFile;
  task: PlannedTask;
  day: Day;
}

function noteFor(file: DogFile, task: PlannedTask): string | undefined {
  if (task.state !== "done") return task.portion?.portionText;
  const lacksValue =
    task.template?.measure && task.completions.every(({ value }) => value === null);
  return taskCredit(file, task) + (lacksValue ? " · tap to add the number" : "");
}

export function TaskRow({ file, task, day }: Props): ReactElement {
  const navigation = useNavigation();
  const isSkipped = task.state === "skipped";
  return (
    <StripedRow
      stripe={isSkipped ? "outline" : stripeOf(task)}
      title={task.title}
      chip={isSkipped ? { text: "Skipped" } : undefined}
      detail={task.reason}
      note={noteFor(file, task)}
      onPress={() => navigation.navigate("Task", { dogId: file.dog.id, taskId: task.id, day })}
    >
      <CheckBox
        label={task.title}
        checked={task.state === "done"}
        onPress={() => toggleTick(file, task, day)}
      />
    </StripedRow>
  );
}
