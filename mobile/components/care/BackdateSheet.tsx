import { dueAfter, plusDays, type CareStatus, type Day } from "@wagday/core";
import { dayUpTo } from "@wagday/core/schemas";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { DateTimeField } from "@/components/Field";
import { Sheet } from "@/components/Sheet";
import { formatRelative } from "@/lib/format";
import { useToday } from "@/stores/clock";

interface Props {
  status: CareStatus;
  onSave: (date: Day) => Promise<boolean>;
  onClose: () => void;
}

export function BackdateSheet({ status, onSave, onClose }: Props): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(plusDays(today, -1));
  const error = dayUpTo(today).safeParse(date).error?.issues[0]?.message;
  const next = error ? null : dueAfter(status, date);
  const submit = async (): Promise<unknown> => !error && (await onSave(date)) && onClose();
  return (
    <Sheet
      title="When was it done?"
      text="The next date counts from the latest day."
      onClose={onClose}
      actions={<Button label="Save this date" onPress={submit} />}
    >
      <DateTimeField
        mode="date"
        label="Done on"
        value={date}
        error={error}
        hint={next ? `It will then be due ${formatRelative(next, today, "on ")}.` : undefined}
        onChange={setDate}
      />
    </Sheet>
  );
}
