import type { Day } from "@wagday/core";
import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { DateTimeField } from "./Field";
import { ToggleRow } from "./Toggle";

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  question: string;
  detail: string;
  /** Where the date starts when it is switched on. */
  initial: Day;
}

/** A form's date that may be null: a switch, and the date beneath it while that is on. */
export function OptionalDay<V extends FieldValues, O>({
  control,
  name,
  label,
  question,
  detail,
  initial,
}: Props<V, O>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <>
      <ToggleRow
        icon="calendar-end-outline"
        label={question}
        detail={detail}
        value={value !== null}
        onChange={(on) => onChange(on ? initial : null)}
      />
      {value !== null && (
        <DateTimeField
          mode="date"
          label={label}
          value={value}
          error={fieldState.error?.message}
          onChange={onChange}
        />
      )}
    </>
  );
}
