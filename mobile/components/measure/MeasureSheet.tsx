import { MEASURE_NAMES, readMeasure, type Measure } from "@wagday/core";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { FieldMessage } from "@/components/Field";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { useUser } from "@/stores/records";
import { BreathNote } from "./BreathNote";
import { ShapeScale } from "./ShapeScale";

interface Props {
  type: Measure;
  onSave: (value: number) => Promise<boolean>;
  onClose: () => void;
}

export function MeasureSheet({ type, onSave, onClose }: Props): ReactElement {
  const { units } = useUser();
  const [text, setText] = useState("");
  const [hasTried, setTried] = useState(false);
  const reading = readMeasure(type, text, units);
  const error = hasTried && "problem" in reading ? reading.problem : undefined;
  const field = { value: text, onChange: setText, error };

  async function submit(): Promise<void> {
    setTried(true);
    if ("value" in reading && (await onSave(reading.value))) onClose();
  }

  return (
    <Sheet
      title={MEASURE_NAMES[type]}
      guarded={text !== ""}
      onClose={onClose}
      actions={<Button label="Save" onPress={submit} />}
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
    </Sheet>
  );
}
