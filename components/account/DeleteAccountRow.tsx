import { useState, type ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import FormField from '@/components/ui/FormField';
import MenuRow from '@/components/ui/MenuRow';
import { useAccount } from '@/hooks/use-account';
import { useDeletionForm } from '@/hooks/use-deletion-form';

export default function DeleteAccountRow(): ReactNode {
  const username = useAccount((account) => account.username);
  const [isAsking, setAsking] = useState(false);
  const { form, control, submit, isSubmitting } = useDeletionForm(username);
  function close(): void {
    setAsking(false);
    form.reset();
  }
  return (
    <>
      <MenuRow
        icon="account-remove-outline"
        title="Delete account"
        destructive
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Delete your account?"
          detail="This erases your library, progress, friends, chats, posts, reels and downloads, and signs you out everywhere. A clan that you own passes to another member. It cannot be undone."
          confirmLabel="Delete"
          destructive
          busy={isSubmitting}
          onConfirm={submit}
          onCancel={close}
        >
          <FormField
            control={control}
            name="username"
            label="Your username"
            hint={`Type ${username} to confirm.`}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
