import { describeValue, type Day, type DogFile, type PlannedTask } from "@wagday/core";
import type { ReactElement } from "react";
import { BreathNote } from "@/components/measure/BreathNote";
import { Notice } from "@/components/Notice";
import { formatDay, formatRelative } from "@/lib/format";
import { useToday } from "@/stores/clock";
import { useUser } from "@/stores/records";
import { taskCredit } from "@/stores/routine";

/** Where the task stands on `day`, and any value that was logged with it. */
export function TaskStatus({
  file,
  task,
  day,
}: {
  file: DogFile;
  task: PlannedTask;
  day: Day;
}): ReactElement {
  const today = useToday();
  const { units } = useUser();
  const measure = task.template?.measure;
  const values = task.completions.flatMap(({ value }) => value ?? []);
  return (
    <>
      {day !== today && (
        <Notice icon="calendar-edit" title={`Filling in ${formatDay(day, "long")}`} />
      )}
      {task.state === "hidden" && (
        <Notice icon="eye-off-outline" title="Hidden until you bring it back." />
      )}
      {task.state === "skipped" && <Notice icon="debug-step-over" title="Skipped for this day." />}
      {task.state === "upcoming" && (
        <Notice
          icon="calendar-arrow-right"
          title={`Comes round again ${formatRelative(task.returnsOn!, today, "on ")}.`}
        />
      )}
      {task.state === "done" && (
        <Notice tone="tint" icon="check-circle-outline" title={taskCredit(file, task)}>
          {measure && values.map((value) => describeValue(measure, value, units)).join(" · ")}
        </Notice>
      )}
      {measure === "breaths" && <BreathNote perMinute={Math.max(0, ...values)} />}
    </>
  );
}
