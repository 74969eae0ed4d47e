import { careCalendar, monthOf, type Day } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card, CardAction } from "@/components/Card";
import { CareList } from "@/components/care/CareList";
import { CareRow } from "@/components/care/CareRow";
import { CareSheet } from "@/components/care/CareSheet";
import { MonthGrid } from "@/components/care/MonthGrid";
import { RemindersOff } from "@/components/care/RemindersOff";
import { DogSwitcher } from "@/components/dog/DogSwitcher";
import { NoDog } from "@/components/dog/NoDog";
import { Pills } from "@/components/Pills";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useSelectedFile } from "@/hooks/useDog";
import { useStored } from "@/hooks/useStored";
import { useUnlocked } from "@/hooks/useUnlocked";
import { readMonth } from "@/lib/db/dog-files";
import { formatDay } from "@/lib/format";
import { useToday } from "@/stores/clock";
import { selectDog } from "@/stores/preferences";
import { useRecords } from "@/stores/records";

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const everyDog = useRecords((records) => records.files);
  const selectedDog = useSelectedFile();
  const unlocked = useUnlocked();
  const [wantsAll, setWantsAll] = useState(false);
  const [isAdding, setAdding] = useState(false);
  // Null follows today past midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const day = picked ?? today;
  const showsAll = wantsAll && everyDog.length > 1;
  const files = everyDog.filter((file) => showsAll || file === selectedDog);
  const logged = useStored(
    readMonth,
    files.map(({ dog }) => dog.id),
    monthOf(day),
    ["careLog"],
  );

  if (!selectedDog) {
    return (
      <Screen underTabBar>
        <NoDog title="Add your dog to plan their care." />
      </Screen>
    );
  }

  const calendars = files.map((file) => ({
    file,
    on: careCalendar(
      file,
      today,
      logged?.find(({ dog }) => dog.id === file.dog.id),
    ),
  }));
  const rows = calendars.flatMap(({ file, on }) =>
    on(day).map((entry) => (
      <CareRow key={entry.item.id} file={file} entry={entry} namesDog={showsAll} />
    )),
  );
  const header = (
    <DogSwitcher all={{ selected: showsAll, onChange: setWantsAll }}>
      <Button label="Add care" icon="plus" size="pill" onPress={unlocked(() => setAdding(true))} />
    </DogSwitcher>
  );
  return (
    <Screen underTabBar header={header}>
      <RemindersOff />
      <MonthGrid
        today={today}
        selected={day}
        entriesOn={(each) => calendars.flatMap(({ on }) => on(each))}
        onSelect={(next) => setPicked(next === today ? null : next)}
      />
      <Card
        holdsRows={rows.length > 0}
        icon="calendar-check-outline"
        label={(day === today ? "Today, " : "") + formatDay(day, "long")}
        aside={
          day !== today && (
            <CardAction
              label="Back to today"
              text="Today"
              icon="arrow-u-left-top"
              onPress={() => setPicked(null)}
            />
          )
        }
      >
        {rows.length > 0 ? (
          rows
        ) : (
          <Text variant="cardBody" color="textSoft">
            Nothing on this day. Use Add care to plan something.
          </Text>
        )}
      </Card>
      {!showsAll && <CareList file={selectedDog} today={today} />}
      {isAdding && (
        <CareSheet file={selectedDog} startsOn={day} onClose={() => setAdding(false)}>
          {showsAll && (
            <Pills
              label="Dog"
              options={files.map((_, index) => index)}
              nameOf={(index) => files[index]!.dog.name}
              value={files.indexOf(selectedDog)}
              onChange={(index) => selectDog(files[index]!.dog.id)}
            />
          )}
        </CareSheet>
      )}
    </Screen>
  );
}
