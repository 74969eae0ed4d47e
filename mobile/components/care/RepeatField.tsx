import { capitalise, countOf, describeRepeat, type IntervalAdvice } from "@wagday/core";
import type { ReactElement } from "react";
import { Pills } from "@/components/Pills";
import { TextField } from "@/components/TextField";

interface Props {
  advice: IntervalAdvice;
  /** Days as typed, or null for no repeat. */
  value: string | null;
  error?: string;
  onChange: (value: string | null) => void;
}

export const RepeatField = ({ advice, value, error, onChange }: Props): ReactElement => (
  <>
    <TextField
      label="Repeat every"
      inputMode="numeric"
      trailing="days"
      value={value ?? ""}
      error={error}
      hint={advice.why}
      onChange={onChange}
    />
    <Pills
      label="Usual repeats"
      options={[...advice.usual.map(String), null]}
      nameOf={(days) => (days ? countOf(Number(days), "day") : capitalise(describeRepeat(null)))}
      value={value}
      onChange={onChange}
    />
  </>
);
