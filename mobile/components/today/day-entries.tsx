import {
  careCalendar,
  dosesOn,
  slotOf,
  type Day,
  type DogFile,
  type PlannedTask,
  type Slot,
} from "@wagday/core";
import type { ReactElement } from "react";
import { CareRow } from "@/components/care/CareRow";
import { DoseRow } from "@/components/medicine/DoseRow";
import { TaskRow } from "./TaskRow";

/** One line of the day. */
export interface DayEntry {
  slot: Slot;
  state: "open" | "done" | "skipped";
  row: ReactElement;
}

export function tally(entries: DayEntry[]): { done: number; total: number } {
  return {
    done: entries.filter(({ state }) => state === "done").length,
    total: entries.filter(({ state }) => state !== "skipped").length,
  };
}

/** The day's tasks, doses and care, each with its row. */
export function dayEntries(file: DogFile, tasks: PlannedTask[], day: Day, today: Day): DayEntry[] {
  const household = { dog: file.dog, owner: file.owner };
  const entries = tasks.flatMap((task): DayEntry[] =>
    task.state === "hidden" || task.state === "upcoming"
      ? []
      : [
          {
            slot: task.record.slot,
            state: task.state,
            row: <TaskRow key={task.id} file={household} task={task} day={day} />,
          },
        ],
  );
  for (const dose of dosesOn(file, day)) {
    const row = <DoseRow key={dose.medicine.id + dose.time} file={household} dose={dose} />;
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
  return entries;
}
