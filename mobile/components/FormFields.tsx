import type { ComponentProps, ReactElement } from "react";
import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { DateTimeField, Labelled, type FieldProps } from "./Field";
import { Pills } from "./Pills";
import { Segments, type ChoiceProps } from "./Segments";
import { TextField, type TextFieldProps } from "./TextField";
import { ToggleRow } from "./Toggle";

/** A control's own props, with its value, changes and error taken from a form. */
type Bound<Values extends FieldValues, Output, Props> = Omit<
  Props,
  "value" | "onChange" | "error"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export const FormText = <V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<V, O, TextFieldProps>): ReactElement => (
  <Controller
    control={control}
    name={name}
    render={({ field: { ref, value, onChange }, fieldState }) => (
      <TextField
        {...props}
        ref={ref}
        value={value ?? ""}
        onChange={onChange}
        error={fieldState.error?.message}
      />
    )}
  />
);

export const FormDateTime = <V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<V, O, ComponentProps<typeof DateTimeField>>): ReactElement => (
  <Controller
    control={control}
    name={name}
    render={({ field: { value, onChange }, fieldState }) => (
      <DateTimeField
        {...props}
        value={value}
        onChange={onChange}
        error={fieldState.error?.message}
      />
    )}
  />
);

export const FormToggle = <V extends FieldValues, O>({
  control,
  name,
  ...props
}: Bound<V, O, ComponentProps<typeof ToggleRow>>): ReactElement => (
  <Controller
    control={control}
    name={name}
    render={({ field: { value, onChange } }) => (
      <ToggleRow {...props} value={value} onChange={onChange} />
    )}
  />
);

export function FormChoice<V extends FieldValues, O, T>({
  control,
  name,
  hint,
  wraps,
  ...props
}: Bound<V, O, ChoiceProps<T> & FieldProps & { wraps?: boolean }>): ReactElement {
  const Choice = wraps ? Pills : Segments;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState }) => (
        <Labelled label={props.label} hint={hint} error={fieldState.error?.message}>
          <Choice {...props} value={value} onChange={onChange} />
        </Labelled>
      )}
    />
  );
}
