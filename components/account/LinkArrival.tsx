import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Label from '@/components/ui/Label';
import QueryView from '@/components/ui/QueryView';
import Spinner from '@/components/ui/Spinner';
import StateMessage from '@/components/ui/StateMessage';
import { useLinkOutcome, useNewcomerForm } from '@/hooks/use-magic-link';
import NewcomerFields from './NewcomerFields';

interface LinkArrivalProps {
  token: string;
}

export default function LinkArrival({ token }: LinkArrivalProps): ReactNode {
  const outcome = useLinkOutcome(token);
  const { control, submit, isSubmitting } = useNewcomerForm(token);
  if (outcome.data === 'newcomer') {
    return (
      <>
        <Label tone="muted">Your address is confirmed. Add these details to finish signing up.</Label>
        <NewcomerFields control={control} />
        <Button label="Sign up" busy={isSubmitting} onPress={submit} />
      </>
    );
  }
  const back = { label: 'Back to Sign in', onPress: () => router.replace('/sign-in') };
  if (typeof outcome.data === 'object') {
    return (
      <StateMessage
        icon="account-lock-outline"
        title="You cannot sign in"
        detail={outcome.data.suspension}
        action={back}
      />
    );
  }
  if (outcome.data === 'expired') {
    return (
      <StateMessage
        icon="link-variant-off"
        title="This link no longer works"
        detail="It has expired or was already used. Ask for a new one."
        action={back}
      />
    );
  }
  return <QueryView query={outcome}>{() => <Spinner />}</QueryView>;
}
