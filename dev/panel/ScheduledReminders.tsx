import { countOf, momentAt, type Reminder } from "@wagday/core";
import type { ReactElement } from "react";
import { IconButton } from "@/components/Button";
import { StripedRow } from "@/components/StripedRow";
import { ToggleRow } from "@/components/Toggle";
import { useClock } from "@/stores/clock";
import { refreshReminders, useReminders } from "@/stores/reminders";
import { devNotifier } from "../stand-ins/notifier";

/** The phone's schedule. A row acts as tapping that reminder, and its tick as the Done button. */
export function ScheduledReminders({ onOpen }: { onOpen: () => void }): ReactElement {
  const { scheduled, permission } = useReminders();
  const timeZone = useClock((clock) => clock.timeZone);

  function allow(isAllowed: boolean): Promise<boolean> {
    devNotifier.setPermission(isAllowed ? "granted" : "denied");
    return refreshReminders();
  }
  function tap({ target }: Reminder, isDone: boolean): void {
    onOpen();
    devNotifier.tap({ target, isDone });
  }

  return (
    <>
      <ToggleRow
        icon="bell-outline"
        label="Allow notifications"
        detail={`${countOf(scheduled.length, "reminder")} scheduled`}
        value={permission === "granted"}
        onChange={allow}
      />
      {scheduled.map((reminder) => {
        const { day, time } = momentAt(reminder.at, timeZone);
        return (
          <StripedRow
            key={reminder.id}
            stripe="outline"
            title={reminder.title}
            detail={reminder.body}
            note={`${day} ${time}`}
            onPress={() => tap(reminder, false)}
          >
            {reminder.target && (
              <IconButton
                label={`Done: ${reminder.title}, ${day} ${time}`}
                icon="check"
                onPress={() => tap(reminder, true)}
              />
            )}
          </StripedRow>
        );
      })}
    </>
  );
}
