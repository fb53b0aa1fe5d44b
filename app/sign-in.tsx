import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import EmailField from '@/components/account/EmailField';
import LinkRequestForm from '@/components/account/LinkRequestForm';
import ServerForm from '@/components/account/ServerForm';
import Wordmark from '@/components/account/Wordmark';
import Button from '@/components/ui/Button';
import FormField from '@/components/ui/FormField';
import Page from '@/components/ui/Page';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { CAN_CHOOSE_SERVER, useSignInForm } from '@/hooks/use-entry-forms';
import { useSession } from '@/store/session-store';

const METHODS = [
  { value: 'password', label: 'Password', spokenLabel: 'Use a password' },
  { value: 'link', label: 'Magic link', spokenLabel: 'Use a magic link' },
] as const;

export default function SignInPage(): ReactNode {
  const serverUrl = useSession((session) => session.serverUrl);
  const [isChoosingServer, setChoosingServer] = useState(serverUrl === '');
  const [method, setMethod] = useState<(typeof METHODS)[number]['value']>('password');
  const { form, control, submit, isSubmitting } = useSignInForm();
  if (isChoosingServer) {
    return (
      <Page title="Choose a server" place="first" layout="form" worksOffline>
        <Wordmark />
        <ServerForm onSaved={() => setChoosingServer(false)} />
        {serverUrl !== '' && <Button kind="plain" label="Cancel" onPress={() => setChoosingServer(false)} />}
      </Page>
    );
  }
  return (
    <Page title="Sign in" place="first" layout="form" worksOffline>
      <Wordmark />
      <SegmentedControl
        label="How to sign in"
        segments={METHODS}
        value={method}
        onChange={(chosen) => setMethod(chosen)}
      />
      {method === 'link' ? (
        <LinkRequestForm email={form.getValues('email')} />
      ) : (
        <>
          <EmailField control={control} onSubmitEditing={() => form.setFocus('password')} />
          <FormField
            control={control}
            name="password"
            label="Password"
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
            onSubmitEditing={submit}
          />
          <Button label="Sign in" busy={isSubmitting} onPress={submit} />
        </>
      )}
      <Button kind="tonal" label="Create an account" onPress={() => router.push('/sign-up')} />
      {CAN_CHOOSE_SERVER && (
        <Button
          kind="plain"
          icon="server"
          label={serverUrl}
          spokenLabel={`Change server, now ${serverUrl}`}
          onPress={() => setChoosingServer(true)}
        />
      )}
    </Page>
  );
}
