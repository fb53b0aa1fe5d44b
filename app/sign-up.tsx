import type { ReactNode } from 'react';
import EmailField from '@/components/account/EmailField';
import NewcomerFields from '@/components/account/NewcomerFields';
import Button from '@/components/ui/Button';
import FormField from '@/components/ui/FormField';
import Page from '@/components/ui/Page';
import { useSignUpForm } from '@/hooks/use-entry-forms';

export default function SignUpPage(): ReactNode {
  const { form, control, submit, isSubmitting } = useSignUpForm();
  return (
    <Page title="Create an account" layout="form" worksOffline>
      <EmailField control={control} onSubmitEditing={() => form.setFocus('password')} />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        onSubmitEditing={() => form.setFocus('username')}
      />
      <NewcomerFields control={control} />
      <Button label="Sign up" busy={isSubmitting} onPress={submit} />
    </Page>
  );
}
