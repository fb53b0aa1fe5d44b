import type { z } from 'zod';
import { setPassword } from '@/services/accounts-api';
import { newPasswordSchema } from '@/types/accounts';
import { showNotice } from './notices';
import { useCheckedForm, type CheckedForm } from './use-checked-form';

type NewPassword = z.infer<typeof newPasswordSchema>;

export function usePasswordForm(onSaved: () => void): CheckedForm<NewPassword, NewPassword> {
  return useCheckedForm(newPasswordSchema, { currentPassword: '', password: '' }, async (values) => {
    await setPassword(values);
    onSaved();
    showNotice('Password saved. Your other devices are signed out.');
  });
}
