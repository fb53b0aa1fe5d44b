import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import DiscardDialog from './DiscardDialog';

interface DiscardGuardProps {
  what: string;
  hasChanges: boolean;
}

/** Asks before Back or a swipe closes a page that holds unsaved changes. */
export default function DiscardGuard({ what, hasChanges }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <DiscardDialog
      what={what}
      onDiscard={() => navigation.dispatch(leaving)}
      onKeep={() => setLeaving(undefined)}
    />
  );
}
