import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type UseFormSetError,
} from 'react-hook-form';
import { getFieldErrors } from '../api/error-messages';
import { TextField } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Parsed> extends Omit<
  ComponentProps<typeof TextField>,
  'value'
> {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Shows a server refusal beside the fields that it names. */
export function showFieldErrors<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
): void {
  for (const [name, message] of Object.entries(getFieldErrors(error))) {
    setError(name as Path<Values>, { message }, { shouldFocus: true });
  }
}
