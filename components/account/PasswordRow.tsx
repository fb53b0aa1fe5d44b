import { useState, type ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import FormField from '@/components/ui/FormField';
import MenuRow from '@/components/ui/MenuRow';
import { useAccount } from '@/hooks/use-account';
import { usePasswordForm } from '@/hooks/use-password-form';

export default function PasswordRow(): ReactNode {
  const hasPassword = useAccount((account) => account.hasPassword);
  const [isOpen, setOpen] = useState(false);
  const { form, control, submit, isSubmitting } = usePasswordForm(close);
  function close(): void {
    setOpen(false);
    form.reset();
  }
  const title = hasPassword ? 'Change password' : 'Set a password';
  const secret = { control, secureTextEntry: true, autoCapitalize: 'none' } as const;
  return (
    <>
      <MenuRow icon="key-outline" title={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          title={title}
          confirmLabel="Save"
          busy={isSubmitting}
          onConfirm={submit}
          onCancel={close}
        >
          {hasPassword && (
            <FormField
              {...secret}
              name="currentPassword"
              label="Current password"
              autoComplete="current-password"
            />
          )}
          <FormField
            {...secret}
            name="password"
            label="New password"
            hint="At least 8 characters. Saving signs out your other devices."
            autoComplete="new-password"
            onSubmitEditing={submit}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
