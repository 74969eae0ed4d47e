import { useNavigation } from "@react-navigation/native";
import {
  changeTask,
  skipTask,
  unskipTask,
  type Change,
  type Day,
  type DogFile,
  type Measure,
  type PlannedTask,
} from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { RemoveButton } from "@/components/ConfirmSheet";
import type { IconName } from "@/components/Icon";
import { Wrap } from "@/components/Layout";
import { MeasureSheet } from "@/components/measure/MeasureSheet";
import { actNow } from "@/lib/now";
import { useToday } from "@/stores/clock";
import { myDeeds } from "@/stores/deeds";
import { useIsLocked } from "@/stores/entitlement";
import { hideTask, tick, toggleTick } from "@/stores/routine";
import { save } from "@/stores/saving";

const LOG_BUTTONS: Record<Measure, { label: string; icon: IconName }> = {
  weight: { label: "Log weight", icon: "scale-bathroom" },
  breaths: { label: "Type a count", icon: "keyboard-outline" },
  shape: { label: "Score shape", icon: "dog-side" },
};
const SMALL = { variant: "neutral", size: "compact" } as const;

export function TaskActions({
  file,
  task,
  day,
}: {
  file: DogFile;
  task: PlannedTask;
  day: Day;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isLocked = useIsLocked();
  const [isLogging, setLogging] = useState(false);
  const { state, template } = task;
  const measure = task.portion ? "weight" : template?.measure;
  const isMine = myDeeds(file, task.completions).length > 0;

  async function thenLeave(saving: Promise<boolean>): Promise<void> {
    if (await saving) navigation.goBack();
  }
  const leaveWith = (changes: Change[]): Promise<void> => thenLeave(save(changes));

  const removal = !template && day === today && (
    <RemoveButton
      label="Remove this task"
      title={`Remove “${task.title}”?`}
      text="It leaves the routine from today. Past days keep their ticks."
      confirmLabel="Remove task"
      onConfirm={() => leaveWith(changeTask(file, task, { endedOn: today }, today))}
    />
  );

  if (isLocked) {
    return (
      <>
        <Button
          label="See plans"
          icon="lock-outline"
          onPress={() => navigation.navigate("Paywall")}
        />
        {removal}
      </>
    );
  }
  if (!task.record.enabled && day === today) {
    return (
      <Button
        label="Bring it back"
        icon="eye-outline"
        onPress={() => leaveWith(changeTask(file, task, { enabled: true }, today))}
      />
    );
  }
  return (
    <>
      {measure === "breaths" && (
        <Button
          label="Count breaths"
          icon="lungs"
          onPress={() => navigation.navigate("Breaths", { dogId: file.dog.id, day })}
        />
      )}
      {isMine ? (
        <Button
          label="Mark as not done"
          icon="undo"
          variant="tint"
          onPress={() => toggleTick(file, task, day)}
        />
      ) : (
        <Button
          label={
            state === "done" ? "I did this too" : task.portion ? "Mark as fed" : "Mark as done"
          }
          icon="check"
          variant={measure === "breaths" || state === "done" ? "tint" : "primary"}
          onPress={() => thenLeave(tick(file, task, day))}
        />
      )}
      <Wrap>
        {measure && (
          <Button {...SMALL} {...LOG_BUTTONS[measure]} onPress={() => setLogging(true)} />
        )}
        {state === "open" && (
          <Button
            {...SMALL}
            label="Skip this day"
            icon="debug-step-over"
            onPress={() => leaveWith([skipTask(task, day, actNow())])}
          />
        )}
        {state === "skipped" && (
          <Button
            {...SMALL}
            label="Undo skip"
            icon="undo"
            onPress={() => save(unskipTask(file, task, day))}
          />
        )}
        {day === today && (
          <Button
            {...SMALL}
            label="Hide this task"
            icon="eye-off-outline"
            onPress={() => thenLeave(hideTask(file, task, today))}
          />
        )}
      </Wrap>
      {removal}
      {isLogging && measure && (
        <MeasureSheet file={file} type={measure} day={day} onClose={() => setLogging(false)} />
      )}
    </>
  );
}
