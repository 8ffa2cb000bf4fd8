import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

type Binding<Values extends FieldValues, Name extends FieldPath<Values>> = {
  control: Control<Values>;
  name: Name;
};

type FormValueProps<Values extends FieldValues, Name extends FieldPath<Values>> = Binding<
  Values,
  Name
> & {
  children(field: {
    value: FieldPathValue<Values, Name>;
    onChange(value: FieldPathValue<Values, Name>): void;
    error: string | undefined;
  }): ReactNode;
};

/** Binds any control to a form value: `{(field) => <Stepper {...field} label=… />}`. */
export function FormValue<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: FormValueProps<Values, Name>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  });
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values, FieldPath<Values>> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
