import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FORM_MAX_WIDTH } from '@/constants/metrics';
import { actOnCall, type CallView } from '@/store/call-store';
import CallButton from './CallButton';

interface CallControlsProps {
  view: CallView;
}

export default function CallControls({ view: { phase, kind, own } }: CallControlsProps): ReactNode {
  const leave = (): void => actOnCall('leave');
  if (phase === 'incoming')
    return (
      <View style={styles.row}>
        <CallButton icon="phone-hangup" label="Decline" fill="dangerFilled" onPress={leave} />
        <CallButton
          icon={kind === 'video' ? 'video' : 'phone'}
          label="Accept"
          fill="filled"
          onPress={() => actOnCall('accept')}
        />
      </View>
    );
  return (
    <View style={styles.row}>
      <CallButton
        icon={own.isMuted ? 'microphone-off' : 'microphone'}
        label={own.isMuted ? 'Unmute' : 'Mute'}
        fill={own.isMuted ? 'filled' : 'raised'}
        onPress={() => actOnCall('toggleMuted')}
      />
      <CallButton
        icon={own.camera ? 'video' : 'video-off'}
        label={own.camera ? 'Stop camera' : 'Start camera'}
        onPress={() => actOnCall('toggleCamera')}
      />
      <CallButton
        icon="camera-flip-outline"
        label="Flip camera"
        disabled={!own.camera}
        onPress={() => actOnCall('flipCamera')}
      />
      <CallButton icon="phone-hangup" label="Hang up" fill="dangerFilled" onPress={leave} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
});
