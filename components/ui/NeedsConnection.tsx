import { router } from 'expo-router';
import type { ReactNode } from 'react';
import StateMessage from './StateMessage';

export default function NeedsConnection(): ReactNode {
  return (
    <StateMessage
      icon="wifi-off"
      title="This needs a connection"
      detail="Downloads and your library work offline."
      action={{ label: 'Open Downloads', onPress: () => router.navigate('/downloads') }}
    />
  );
}
