import { daysBetween, isShared, planDay, SLOTS, type Day, type DogFile } from "@wagday/core";
import { useDeferredValue, useState, type ReactElement } from "react";
import { TrialNote } from "@/components/billing/TrialNote";
import { Button } from "@/components/Button";
import { RemindersOff } from "@/components/care/RemindersOff";
import { OwnTaskSheet } from "@/components/task/OwnTaskSheet";
import { useUnlocked } from "@/hooks/useUnlocked";
import { useToday } from "@/stores/clock";
import { dayEntries, tally } from "./day-entries";
import { DayHeading } from "./DayHeading";
import { DogNews } from "./DogNews";
import { RestingTasks } from "./RestingTasks";
import { SlotCard } from "./SlotCard";
import { SyncStatus } from "./SyncStatus";

const ROWS_ON_SCREEN = 6;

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
  const entries = dayEntries(file, tasks, day, today);
  // The first frame draws what fits on a screen, and the next draws the rest.
  const isWhole = useDeferredValue(true, false);
  const rowsBefore = (index: number): number =>
    entries.filter(({ slot }) => SLOTS.indexOf(slot) < index).length;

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
      {SLOTS.map((slot, index) => (
        <SlotCard
          key={slot}
          slot={slot}
          entries={entries.filter((entry) => entry.slot === slot)}
          most={isWhole ? Infinity : Math.max(0, ROWS_ON_SCREEN - rowsBefore(index))}
        />
      ))}
      {day === today ? (
        isWhole && (
          <>
            <RestingTasks
              tasks={tasks.filter(({ state }) => state === "hidden" || state === "upcoming")}
              today={today}
            />
            <Button
              label="Add your own task"
              icon="plus"
              variant="text"
              onPress={unlocked(() => setAdding(true))}
            />
          </>
        )
      ) : (
        <Button label="Back to today" variant="text" onPress={() => stepBack(0)} />
      )}
      {isAdding && <OwnTaskSheet file={file} onClose={() => setAdding(false)} />}
    </>
  );
}
