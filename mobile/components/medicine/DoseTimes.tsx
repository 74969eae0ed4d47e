import { LIMITS, type ClockTime } from "@wagday/core";
import type { ReactElement } from "react";
import { Button, IconButton } from "@/components/Button";
import { DateTimeField, FieldMessage } from "@/components/Field";
import { Row, Share } from "@/components/Layout";

const SPARE_TIMES = ["08:00", "20:00", "14:00", "11:00", "17:00", "23:00"];

interface Props {
  value: ClockTime[];
  error?: string;
  onChange: (times: ClockTime[]) => void;
}

export const DoseTimes = ({ value: times, error, onChange }: Props): ReactElement => (
  <>
    {times.map((time, index) => (
      <Row key={index}>
        <Share>
          <DateTimeField
            mode="time"
            label={`Time ${index + 1}`}
            value={time}
            onChange={(next) => onChange(times.map((old, at) => (at === index ? next : old)))}
          />
        </Share>
        {times.length > 1 && (
          <IconButton
            label={`Remove time ${index + 1}`}
            icon="close"
            onPress={() => onChange(times.filter((_, at) => at !== index))}
          />
        )}
      </Row>
    ))}
    <FieldMessage error={error} hint="Dose reminders keep their time, even in your quiet hours." />
    {times.length < LIMITS.dosesPerDay && (
      <Button
        label="Add a time"
        icon="plus"
        variant="text"
        onPress={() => onChange([...times, SPARE_TIMES.find((time) => !times.includes(time))!])}
      />
    )}
  </>
);
