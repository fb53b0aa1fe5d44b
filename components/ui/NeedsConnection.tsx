import { router } from 'expo-router';
import type { ReactNode } from 'react';
import StateMessage from './StateMessage';

export default function NeedsConnection(): ReactNode {
  return (
    <StateMessage
      icon="wifi-off"
      title="This needs a connection"
      detail="Your library opens offline."
      action={{ label: 'Open Library', onPress: () => router.navigate('/library') }}
    />
  );
}
