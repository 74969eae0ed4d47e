import { useNavigation } from "@react-navigation/native";
import { capitalise, compareText, countOf, type Day, type PlannedTask } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Card, CardAction } from "@/components/Card";
import { Divided, ListRow } from "@/components/ListRow";
import { memoByValue } from "@/components/memo-by-value";
import { formatRelative } from "@/lib/format";

/** The tasks that are not on today's list: those between repeats, and those the owner hid. */
export const RestingTasks = memoByValue(function RestingTasks({
  tasks,
  today,
}: {
  tasks: PlannedTask[];
  today: Day;
}): ReactElement {
  const navigation = useNavigation();
  const [showsHidden, setShowsHidden] = useState(false);
  const hidden = tasks.filter(({ state }) => state === "hidden");
  const upcoming = tasks
    .filter(({ state }) => state === "upcoming")
    .sort((a, b) => compareText(a.returnsOn!, b.returnsOn!));

  const rowOf = ({ id, title, state, record, returnsOn }: PlannedTask): ReactElement => (
    <ListRow
      key={id}
      title={title}
      value={state === "upcoming" ? capitalise(formatRelative(returnsOn!, today)) : undefined}
      onPress={() => navigation.navigate("Task", { dogId: record.dogId, taskId: id, day: today })}
    />
  );
  const reveal = (
    <CardAction
      label={countOf(hidden.length, "hidden task")}
      aria-expanded={showsHidden}
      text={countOf(hidden.length, "task")}
      icon={showsHidden ? "chevron-up" : "chevron-down"}
      onPress={() => setShowsHidden(!showsHidden)}
    />
  );
  return (
    <>
      {upcoming.length > 0 && (
        <Card icon="calendar-arrow-right" label="Coming up">
          <Divided>{upcoming.map(rowOf)}</Divided>
        </Card>
      )}
      {hidden.length > 0 && (
        <Card icon="eye-off-outline" label="Hidden" aside={reveal}>
          {showsHidden && <Divided>{hidden.map(rowOf)}</Divided>}
        </Card>
      )}
    </>
  );
});
