import { capitalise, SLOTS, type ClockTime, type Slot } from "@wagday/core";
import { Fragment, type ReactElement } from "react";
import { RemindersOff } from "@/components/care/RemindersOff";
import { DateTimeField, FieldMessage } from "@/components/Field";
import { Share, Wrap } from "@/components/Layout";
import { Notice } from "@/components/Notice";
import { Screen, TitleBar } from "@/components/Screen";
import { Text } from "@/components/Text";
import { SLOT_ICONS } from "@/components/today/SlotCard";
import { ToggleRow } from "@/components/Toggle";
import { quietHoursNote } from "@/lib/forms/care-form";
import { services } from "@/lib/services";
import { useUser } from "@/stores/records";
import { askToRemind } from "@/stores/reminders";
import { saveSettings } from "@/stores/saving";

const FIRST_TIMES: Record<Slot, ClockTime> = {
  morning: "08:00",
  midday: "12:30",
  evening: "18:00",
};

async function setNudge(slot: Slot, time: ClockTime | null): Promise<void> {
  if ((await saveSettings({ [`${slot}Nudge`]: time })) && time) await askToRemind();
}

export function NotificationTimesScreen(): ReactElement {
  const user = useUser();
  const { openAlarmSettings } = services.notifier;
  return (
    <Screen header={<TitleBar title="Notification times" />}>
      <RemindersOff />
      <Text role="heading" variant="cardTitle">
        Quiet hours
      </Text>
      <Wrap>
        <Share least={135}>
          <DateTimeField
            mode="time"
            label="Quiet from"
            value={user.quietHoursStart}
            onChange={(quietHoursStart) => saveSettings({ quietHoursStart })}
          />
        </Share>
        <Share least={135}>
          <DateTimeField
            mode="time"
            label="Quiet until"
            value={user.quietHoursEnd}
            onChange={(quietHoursEnd) => saveSettings({ quietHoursEnd })}
          />
        </Share>
      </Wrap>
      <FieldMessage hint="Calendar reminders wait until these end. Doses of a medicine in the journal keep their time. For no quiet hours, set both the same." />
      <Text role="heading" variant="cardTitle">
        Routine nudges
      </Text>
      {SLOTS.map((slot) => {
        const time = user[`${slot}Nudge`];
        return (
          <Fragment key={slot}>
            <ToggleRow
              icon={SLOT_ICONS[slot]}
              label={`${capitalise(slot)} nudge`}
              detail="Only if something is left to do."
              value={!!time}
              onChange={(on) => setNudge(slot, on ? FIRST_TIMES[slot] : null)}
            />
            {time && (
              <DateTimeField
                mode="time"
                label={`${capitalise(slot)} time`}
                value={time}
                hint={quietHoursNote(time, user)}
                onChange={(next) => setNudge(slot, next)}
              />
            )}
          </Fragment>
        );
      })}
      <Notice
        icon="clock-outline"
        action={
          openAlarmSettings && { label: "Allow alarms and reminders", onPress: openAlarmSettings }
        }
      >
        A phone can deliver a reminder late, most of all while it is saving battery.
      </Notice>
    </Screen>
  );
}
