import {
  capitalise,
  CARE_NAMES,
  describeRepeat,
  isTreatment,
  lateHeartwormAdvice,
  momentAt,
  type CareStatus,
} from "@wagday/core";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { formatClock, formatRelative } from "@/lib/format";
import { useClock } from "@/stores/clock";
import { useReminders } from "@/stores/reminders";
import { CARE_ICONS } from "./CareTypeTiles";
import { RemindersOff } from "./RemindersOff";

/** When the item is due, and the reminder that this phone really holds for it. */
export function CareSummary({
  status,
  dogName,
}: {
  status: CareStatus;
  dogName: string;
}): ReactElement {
  const { item, nextDue, lastLogs } = status;
  const { day: today, timeZone } = useClock();
  const remindAt = useReminders(
    ({ scheduled }) =>
      scheduled.find(({ target }) => target?.type === "care" && target.careItemId === item.id)?.at,
  );
  const reminder = remindAt ? momentAt(remindAt, timeZone) : null;
  const advice = lateHeartwormAdvice(status, today);
  const when =
    nextDue &&
    (nextDue < today
      ? `since ${formatRelative(nextDue, today)}`
      : formatRelative(nextDue, today, "on "));
  return (
    <>
      <Card
        icon={CARE_ICONS[item.type]}
        label={`${item.type === "custom" ? "Care" : CARE_NAMES[item.type]} for ${dogName}`}
      >
        <Text variant="title">{when ? `Due ${when}` : "All done"}</Text>
        <Text variant="cardBody" color="textSoft">
          {capitalise(describeRepeat(item.intervalDays))}, at {formatClock(item.time)}.
          {reminder &&
            `\nReminder set for ${formatRelative(reminder.day, today)}, ${formatClock(reminder.time)}.`}
          {!item.remind && "\nNo reminder."}
        </Text>
      </Card>
      {advice && (
        <Notice tone="warm" icon="stethoscope" title="About a late dose">
          {advice}
        </Notice>
      )}
      {isTreatment(item.type) && lastLogs[0] && nextDue && nextDue > today && (
        <Notice icon="pill">
          Last given {formatRelative(lastLogs[0].date, today, "on ")}, so it isn’t due yet. Never
          double up.
        </Notice>
      )}
      {item.remind && <RemindersOff />}
    </>
  );
}
