import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { RefusalError } from '@/types/refusal';
import { showError } from './notices';

export interface CheckedForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  control: Control<Input, unknown, Output>;
  submit(): void;
  isSubmitting: boolean;
  /** For a `DiscardGuard`. False during a save, which may itself leave the page. */
  hasChanges: boolean;
}

/** A form checked by the schema that the server uses. A refusal shows beside its field, and the text stays. */
export function useCheckedForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  save: (values: Output) => Promise<unknown>,
): CheckedForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, isDirty } = form.formState;
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
      // What was saved is no longer a change.
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      if (error instanceof RefusalError && error.field && error.field in form.getValues()) {
        form.setError(error.field as Path<Input>, { message: error.message });
      } else showError(error);
    }
  });
  return {
    form,
    control: form.control,
    submit: () => void (isSubmitting || submit()),
    isSubmitting,
    hasChanges: isDirty && !isSubmitting,
  };
}
