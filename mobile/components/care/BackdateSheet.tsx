import { plusDays, type Day } from "@wagday/core";
import { dayUpTo } from "@wagday/core/schemas";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { DateTimeField } from "@/components/Field";
import { Sheet } from "@/components/Sheet";
import { useToday } from "@/stores/clock";

interface Props {
  onSave: (date: Day) => Promise<boolean>;
  onClose: () => void;
}

export function BackdateSheet({ onSave, onClose }: Props): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(plusDays(today, -1));
  const error = dayUpTo(today).safeParse(date).error?.issues[0]?.message;
  const submit = async (): Promise<unknown> => !error && (await onSave(date)) && onClose();
  return (
    <Sheet
      title="When was it done?"
      text="The next date counts from the latest day."
      onClose={onClose}
      actions={<Button label="Save this date" onPress={submit} />}
    >
      <DateTimeField mode="date" label="Done on" value={date} error={error} onChange={setDate} />
    </Sheet>
  );
}
