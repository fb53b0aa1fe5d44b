import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Label from '@/components/ui/Label';
import { useLinkRequestForm } from '@/hooks/use-entry-forms';
import EmailField from './EmailField';

interface LinkRequestFormProps {
  /** What was already typed in the password form. */
  email: string;
}

export default function LinkRequestForm({ email }: LinkRequestFormProps): ReactNode {
  const { control, submit, isSubmitting, sent } = useLinkRequestForm(email);
  return (
    <>
      <EmailField control={control} onSubmitEditing={submit} />
      {sent ? (
        <Label role="alert" bold>
          {sent.delivery === 'email'
            ? `A link is on its way to ${sent.email}. Open it on this device.`
            : 'This server sends no mail, so the link is printed on its console.'}
        </Label>
      ) : (
        <Label tone="muted">
          A link signs you in without a password, also if you are new or forgot yours.
        </Label>
      )}
      <Button label={sent ? 'Send another link' : 'Send me a link'} busy={isSubmitting} onPress={submit} />
    </>
  );
}
