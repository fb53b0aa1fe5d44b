import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import Field, { type FieldProps } from './Field';

interface FormFieldProps<Input extends FieldValues, Output> extends FieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  /** Takes digits only, and holds a number. */
  numeric?: boolean;
}

export default function FormField<Input extends FieldValues, Output>({
  control,
  name,
  numeric,
  ...rest
}: FormFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  function change(text: string): void {
    const digits = text.replace(/\D/g, '');
    field.onChange(numeric ? (digits === '' ? null : Number(digits)) : text);
  }
  return (
    <Field
      inputMode={numeric ? 'numeric' : undefined}
      {...rest}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={change}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
