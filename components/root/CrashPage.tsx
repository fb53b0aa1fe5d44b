import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import StateMessage from '@/components/ui/StateMessage';
import { useCrashReport } from '@/hooks/use-crash-report';
import { usePalette } from '@/hooks/use-palette';

export default function CrashPage({ error, retry }: ErrorBoundaryProps): ReactNode {
  useCrashReport(error);
  return (
    <View style={[styles.page, { backgroundColor: usePalette().page }]}>
      <StateMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        detail="Your place and your downloads are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
