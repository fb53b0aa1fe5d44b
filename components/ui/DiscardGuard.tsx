import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import ConfirmDialog from './ConfirmDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
}

/** Asks before Back or a swipe closes a page that holds unsaved changes. */
export default function DiscardGuard({ hasChanges }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
