import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import FormField from '@/components/ui/FormField';

interface EmailFieldProps<Input extends { email: string }, Output> {
  control: Control<Input, unknown, Output>;
  onSubmitEditing(): void;
}

export default function EmailField<Input extends { email: string }, Output>(
  field: EmailFieldProps<Input, Output>,
): ReactNode {
  return (
    <FormField
      {...field}
      name={'email' as Path<Input>}
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
