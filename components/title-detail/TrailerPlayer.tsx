import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import StateMessage from '@/components/ui/StateMessage';
import ClipVideo from '@/components/video/ClipVideo';
import { useIsInCall } from '@/store/call-store';

interface TrailerPlayerProps {
  url: string;
  /** Asks for a fresh URL, since the one that failed may have lapsed. */
  onRetry(): void;
}

export default function TrailerPlayer({ url, onRetry }: TrailerPlayerProps): ReactNode {
  const isFocused = useIsFocused();
  const isInCall = useIsInCall();
  const [hasFailed, setFailed] = useState(false);
  function retry(): void {
    onRetry();
    setFailed(false);
  }
  if (hasFailed)
    return (
      <StateMessage
        icon="alert-circle-outline"
        title="The trailer did not play"
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  return (
    <View style={styles.screen}>
      <ClipVideo url={url} isPlaying={isFocused && !isInCall} controls onFailed={() => setFailed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
});
