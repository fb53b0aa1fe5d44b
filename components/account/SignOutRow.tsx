import { useState, type ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import MenuRow from '@/components/ui/MenuRow';
import { useSignOut } from '@/hooks/use-sign-out';

export default function SignOutRow(): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const signOut = useSignOut();
  return (
    <>
      <MenuRow icon="logout" title="Sign out" destructive onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title="Sign out of this device?"
          detail="This removes your downloads, the offline copies of your library and chats, your reminders, and any progress or messages not yet sent from this device. Everything that reached the server stays in your account."
          confirmLabel="Sign out"
          destructive
          busy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
