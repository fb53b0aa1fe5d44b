import { z } from 'zod';
import { deleteAccount } from '@/services/sign-out';
import { showNotice } from './notices';
import { useCheckedForm, type CheckedForm } from './use-checked-form';

type Confirmation = { username: string };

/** Typing the username keeps a slip of the thumb from erasing an account. */
export function useDeletionForm(username: string): CheckedForm<Confirmation, Confirmation> {
  const isTheirs = (typed: string): boolean => typed.trim().toLowerCase() === username.toLowerCase();
  const schema = z.object({ username: z.string().refine(isTheirs, `Type ${username} exactly.`) });
  return useCheckedForm(schema, { username: '' }, async () => {
    await deleteAccount();
    showNotice('Your account is deleted.');
  });
}
