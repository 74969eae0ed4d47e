import type { StaticScreenProps } from "@react-navigation/native";
import { capitalise, changeTask, planDay, SLOTS, type Day } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { IconButton } from "@/components/Button";
import { Labelled } from "@/components/Field";
import { Gone } from "@/components/Gone";
import { Screen, TitleBar } from "@/components/Screen";
import { Segments } from "@/components/Segments";
import { OwnTaskSheet } from "@/components/task/OwnTaskSheet";
import { PortionCard } from "@/components/task/PortionCard";
import { TaskActions } from "@/components/task/TaskActions";
import { TaskGuide } from "@/components/task/TaskGuide";
import { TaskStatus } from "@/components/task/TaskStatus";
import { useDog } from "@/hooks/useDog";
import { useUnlocked } from "@/hooks/useUnlocked";
import { useToday } from "@/stores/clock";
import { save } from "@/stores/saving";

type Props = StaticScreenProps<{ dogId: string; taskId: string; day: Day }>;

export function TaskScreen({ route }: Props): ReactElement {
  const { dogId, taskId, day } = route.params;
  const unlocked = useUnlocked();
  const today = useToday();
  const file = useDog(dogId);
  const [isEditing, setEditing] = useState(false);
  const task = file && planDay(file, day).find(({ id }) => id === taskId);
  if (!file || !task) return <Gone />;

  const edit = !task.template && (
    <IconButton
      label="Edit task"
      icon="pencil-outline"
      onPress={unlocked(() => setEditing(true))}
    />
  );
  return (
    <Screen
      topKey={task.completions.at(-1)?.value}
      header={<TitleBar title={task.title} action={edit} />}
      footer={<TaskActions file={file} task={task} day={day} />}
    >
      <TaskStatus file={file} task={task} day={day} />
      {task.portion && <PortionCard dog={file.dog} portion={task.portion} />}
      <TaskGuide dog={file.dog} task={task} day={day} />
      <Labelled label="Time of day">
        <Segments
          label="Time of day"
          options={SLOTS}
          nameOf={capitalise}
          value={task.record.slot}
          onChange={unlocked((slot) => save(changeTask(file, task, { slot }, today)))}
        />
      </Labelled>
      {isEditing && <OwnTaskSheet file={file} task={task} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
