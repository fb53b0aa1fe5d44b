import { useState } from 'react';
import type { z } from 'zod';
import { requestMagicLink, signIn, signUp } from '@/services/accounts-api';
import { switchToServer } from '@/services/server-choice';
import { useSession } from '@/store/session-store';
import { accountEndpoints, signInSchema, signUpSchema } from '@/types/accounts';
import { RefusalError } from '@/types/refusal';
import { serverAddressSchema } from '@/types/server-address';
import { useCheckedForm, type CheckedForm } from './use-checked-form';

export { CAN_CHOOSE_SERVER } from '@/services/device/default-server';

export type FormOf<Schema extends z.ZodObject> = CheckedForm<z.input<Schema>, z.output<Schema>>;

export const BLANK_NEWCOMER = { username: '', birthYear: undefined, ageConfirmed: false };
const linkRequestSchema = accountEndpoints.requestMagicLink.body;

export function useSignInForm(): FormOf<typeof signInSchema> {
  return useCheckedForm(signInSchema, { email: '', password: '' }, (values) =>
    signIn(values).catch((error: unknown) => {
      const isWrong = error instanceof RefusalError && error.code === 'wrong_credentials';
      throw isWrong ? new RefusalError(error.code, error.message, 'password') : error;
    }),
  );
}

export function useSignUpForm(): FormOf<typeof signUpSchema> {
  return useCheckedForm(signUpSchema, { email: '', password: '', ...BLANK_NEWCOMER }, signUp);
}

interface SentLink {
  email: string;
  delivery: 'email' | 'console';
}

export function useLinkRequestForm(email: string): FormOf<typeof linkRequestSchema> & { sent?: SentLink } {
  const [sent, setSent] = useState<SentLink>();
  const form = useCheckedForm(linkRequestSchema, { email }, async (values) =>
    setSent({ email: values.email, delivery: await requestMagicLink(values.email) }),
  );
  return { ...form, sent };
}

export function useServerForm(onSaved: () => void): FormOf<typeof serverAddressSchema> {
  const address = useSession((session) => session.serverUrl);
  return useCheckedForm(serverAddressSchema, { address }, (values) =>
    switchToServer(values.address).then(onSaved),
  );
}
