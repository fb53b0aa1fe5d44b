import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon, { type IconName } from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/metrics';
import type { Playback } from '@/hooks/use-playback';
import { AUDIO_NAMES, OPENING_SEC, qualityName } from '@/rules/playback';
import type { ChoiceMenu } from './ChoiceSheet';

/** Six captions just fit this width, so they grow with the text setting only on a wider screen. */
const NARROWEST_SCREEN = 320;

interface ChoiceButtonsProps {
  playback: Playback;
  onOpen(menu: ChoiceMenu): void;
}

export default function ChoiceButtons({ playback, onOpen }: ChoiceButtonsProps): ReactNode {
  const { stream, track } = playback.choices;
  const { width } = useWindowDimensions();
  if (!stream) return null;

  function button(icon: IconName, text: string, label: string, onPress: () => void): ReactNode {
    return (
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <Icon name={icon} />
        <Label
          size="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={Math.max(1, Math.min(1.5, width / NARROWEST_SCREEN))}
        >
          {text}
        </Label>
      </Touchable>
    );
  }
  const opener = (icon: IconName, menu: ChoiceMenu, chosen: string): ReactNode =>
    button(icon, chosen, `${menu}: ${chosen}`, () => onOpen(menu));
  const { isMuted } = playback.surface;
  const muteLabel = isMuted ? 'Unmute' : 'Mute';

  return (
    <View style={styles.row}>
      {opener('translate', 'Audio', AUDIO_NAMES[stream.audio])}
      {opener('subtitles-outline', 'Subtitles', track?.label ?? 'Off')}
      {opener('tune', 'Quality', qualityName(stream.quality))}
      {button(isMuted ? 'volume-off' : 'volume-high', muteLabel, muteLabel, playback.toggleMuted)}
      {playback.canSeek &&
        button('fast-forward', `Skip ${OPENING_SEC} s`, `Skip ${OPENING_SEC} s for the opening`, () =>
          playback.seekTo(playback.positionSec + OPENING_SEC),
        )}
      {playback.episode?.next && button('skip-next', 'Next', 'Next episode', playback.playNext)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', padding: SPACE.sm, paddingTop: 0 },
  button: { flex: 1, maxWidth: 112, minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
