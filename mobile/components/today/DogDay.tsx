import {
  careCalendar,
  daysBetween,
  dosesOn,
  isShared,
  planDay,
  slotOf,
  SLOTS,
  type Day,
  type DogFile,
} from "@wagday/core";
import { useState, type ReactElement } from "react";
import { TrialNote } from "@/components/billing/TrialNote";
import { Button } from "@/components/Button";
import { CareRow } from "@/components/care/CareRow";
import { RemindersOff } from "@/components/care/RemindersOff";
import { DoseRow } from "@/components/medicine/DoseRow";
import { OwnTaskSheet } from "@/components/task/OwnTaskSheet";
import { useUnlocked } from "@/hooks/useUnlocked";
import { useToday } from "@/stores/clock";
import { DayHeading } from "./DayHeading";
import { DogNews } from "./DogNews";
import { RestingTasks } from "./RestingTasks";
import { SlotCard, tally, type DayEntry } from "./SlotCard";
import { SyncStatus } from "./SyncStatus";
import { TaskRow } from "./TaskRow";

interface Props {
  file: DogFile;
  day: Day;
  stepBack: (days: number) => void;
}

export function DogDay({ file, day, stepBack }: Props): ReactElement {
  const today = useToday();
  const unlocked = useUnlocked();
  const [isAdding, setAdding] = useState(false);

  const tasks = planDay(file, day);
  const entries = tasks.flatMap((task): DayEntry[] =>
    task.state === "hidden" || task.state === "upcoming"
      ? []
      : [
          {
            slot: task.record.slot,
            state: task.state,
            row: <TaskRow key={task.id} file={file} task={task} day={day} />,
          },
        ],
  );
  for (const dose of dosesOn(file, day)) {
    const row = <DoseRow key={dose.medicine.id + dose.time} file={file} dose={dose} />;
    entries.push({
      slot: slotOf(dose.time),
      state: dose.state === "given" ? "done" : dose.state,
      row,
    });
  }
  for (const entry of careCalendar(file, today)(day)) {
    if (entry.state !== "done" && day !== today) continue;
    const row = <CareRow key={entry.item.id} file={file} entry={entry} />;
    entries.push({
      slot: slotOf(entry.item.time),
      state: entry.state === "done" ? "done" : "open",
      row,
    });
  }

  return (
    <>
      <DayHeading
        dog={file.dog}
        day={day}
        daysBack={daysBetween(day, today)}
        onStep={stepBack}
        {...tally(entries)}
      />
      <TrialNote />
      <SyncStatus isShared={isShared(file)} />
      <RemindersOff onlyIfUnasked />
      <DogNews file={file} />
      {SLOTS.map((slot) => (
        <SlotCard key={slot} slot={slot} entries={entries.filter((entry) => entry.slot === slot)} />
      ))}
      {day === today ? (
        <>
          <RestingTasks tasks={tasks} today={today} />
          <Button
            label="Add your own task"
            icon="plus"
            variant="text"
            onPress={unlocked(() => setAdding(true))}
          />
        </>
      ) : (
        <Button label="Back to today" variant="text" onPress={() => stepBack(0)} />
      )}
      {isAdding && <OwnTaskSheet file={file} onClose={() => setAdding(false)} />}
    </>
  );
}
