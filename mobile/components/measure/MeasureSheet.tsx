import {
  currentWeight,
  looksLikeOtherUnit,
  MEASURE_NAMES,
  readMeasure,
  weightIn,
  type Day,
  type DogFile,
  type Measure,
  type Measurement,
} from "@wagday/core";
import { dayUpTo } from "@wagday/core/schemas";
import { useState, type ReactElement } from "react";
import { DateTimeField, FieldMessage } from "@/components/Field";
import { EntrySheet } from "@/components/health/EntrySheet";
import { TextField } from "@/components/TextField";
import { useToday } from "@/stores/clock";
import { correctMeasurement } from "@/stores/measurements";
import { useUser } from "@/stores/records";
import { logValue } from "@/stores/routine";
import { BreathNote } from "./BreathNote";
import { ShapeScale } from "./ShapeScale";
import { unitQuestion } from "./unit-question";

interface Props {
  file: DogFile;
  type: Measure;
  /** Fixes the day, which the owner otherwise chooses. */
  day?: Day;
  /** The entry to correct. */
  entry?: Measurement;
  onClose: () => void;
}

export function MeasureSheet({ file, type, day, entry, onClose }: Props): ReactElement {
  const today = useToday();
  const { units } = useUser();
  const shown = entry ? String(type === "weight" ? weightIn(entry.value, units) : entry.value) : "";
  const [text, setText] = useState(shown);
  const [date, setDate] = useState(entry?.date ?? day ?? today);
  const [step, setStep] = useState<"typing" | "tried" | "asking">("typing");

  // Text that is left alone keeps its exact value.
  const reading = entry && text === shown ? { value: entry.value } : readMeasure(type, text, units);
  const error = step !== "typing" && "problem" in reading ? reading.problem : undefined;
  const dateError = dayUpTo(today).safeParse(date).error?.issues[0]?.message;
  const lastKg = currentWeight(file).weightKg;

  async function store(value: number): Promise<void> {
    if (
      await (entry
        ? correctMeasurement(entry, { date, value })
        : logValue(file, { type, date, value }))
    )
      onClose();
  }
  async function submit(): Promise<void> {
    setStep("tried");
    if ("problem" in reading || dateError) return;
    if (type === "weight" && !entry && looksLikeOtherUnit(reading.value, lastKg)) setStep("asking");
    else await store(reading.value);
  }

  const field = { value: text, onChange: setText, error };
  return (
    <EntrySheet
      title={MEASURE_NAMES[type]}
      noun="entry"
      isDirty={text !== shown}
      onSave={submit}
      question={
        step === "asking" &&
        unitQuestion({
          units,
          typed: text,
          lastKg,
          onAnswer: store,
          onClose: () => setStep("tried"),
        })
      }
      onDelete={entry && (() => correctMeasurement(entry, null))}
      onClose={onClose}
    >
      {type === "weight" && (
        <TextField {...field} label="Weight" inputMode="decimal" trailing={units} />
      )}
      {type === "breaths" && <TextField {...field} label="Breaths a minute" inputMode="numeric" />}
      {type === "breaths" && "value" in reading && <BreathNote perMinute={reading.value} />}
      {type === "shape" && (
        <ShapeScale value={Number(text)} onChange={(score) => setText(String(score))} />
      )}
      {type === "shape" && <FieldMessage error={error} />}
      {!day && (
        <DateTimeField mode="date" label="Date" value={date} error={dateError} onChange={setDate} />
      )}
    </EntrySheet>
  );
}
