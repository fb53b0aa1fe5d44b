import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Label from '@/components/ui/Label';
import ClipVideo from '@/components/video/ClipVideo';

interface ReportedRecordingProps {
  kind: 'voice' | 'clip';
  url: string;
}

/** Loads only when asked, so that a long queue holds no players and makes no sound. */
export default function ReportedRecording({ kind, url }: ReportedRecordingProps): ReactNode {
  const [state, setState] = useState<'closed' | 'open' | 'failed'>('closed');
  const name = kind === 'voice' ? 'voice note' : 'clip';
  if (state === 'open') {
    return (
      <View style={styles[kind]}>
        <ClipVideo url={url} isPlaying controls onFailed={() => setState('failed')} />
      </View>
    );
  }
  return (
    <>
      <Button kind="tonal" icon="play" label={`Play the ${name}`} onPress={() => setState('open')} />
      {state === 'failed' && (
        <Label tone="danger" role="alert">
          The {name} did not play. Try again.
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  voice: { height: 120 },
  clip: { height: 200 },
});
