import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import FormField from '@/components/ui/FormField';
import { useServerForm } from '@/hooks/use-entry-forms';

interface ServerFormProps {
  onSaved(): void;
}

export default function ServerForm({ onSaved }: ServerFormProps): ReactNode {
  const { control, submit, isSubmitting } = useServerForm(onSaved);
  return (
    <>
      <FormField
        control={control}
        name="address"
        label="Server address"
        hint="Whoever runs your server can tell you its address."
        placeholder="https://anime.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label="Connect" busy={isSubmitting} onPress={submit} />
    </>
  );
}
