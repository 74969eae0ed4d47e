import { daysBetween, isShared, planDay, SLOTS, type Day, type DogFile } from "@wagday/core";
import { useState, type ReactElement } from "react";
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
      ) : (
        <Button label="Back to today" variant="text" onPress={() => stepBack(0)} />
      )}
      {isAdding && <OwnTaskSheet file={file} onClose={() => setAdding(false)} />}
    </>
  );
}
