import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Avatar from '@/components/ui/Avatar';
import { GUTTER, SPACE } from '@/constants/metrics';
import { PALETTES } from '@/constants/palette';
import { VIDEO_SHADE } from '@/constants/player';
import { PaletteContext } from '@/hooks/use-palette';
import type { CallView } from '@/store/call-store';
import CallControls from './CallControls';
import CallHeading from './CallHeading';
import CallVideo from './CallVideo';

interface CallScreenProps {
  view: CallView;
}

/** Dark in every theme, like the player. */
export default function CallScreen({ view }: CallScreenProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { friend, own, theirs, theirVideo, connectedAt } = view;
  const picture = connectedAt && theirs.isCameraOn ? theirVideo : undefined;
  const band = [picture && styles.shaded, { paddingLeft: left + GUTTER, paddingRight: right + GUTTER }];
  return (
    <PaletteContext value={PALETTES.dark}>
      <StatusBar style="light" />
      {/* Takes a browser's first focus, or someone who was typing would press Decline. */}
      <View tabIndex={-1} style={styles.screen}>
        {picture && (
          <View role="img" aria-label={`${friend.username}'s camera`} style={StyleSheet.absoluteFill}>
            <CallVideo track={picture} />
          </View>
        )}
        <View style={[styles.heading, band, { paddingTop: top + SPACE.xl }]}>
          <CallHeading view={view} />
        </View>
        <View style={styles.middle}>
          {!picture && <Avatar member={friend} size={128} />}
          {own.camera && (
            <View role="img" aria-label="Your camera" style={[styles.inset, { right: right + GUTTER }]}>
              <CallVideo track={own.camera} isInset isMirrored={own.facing === 'user'} />
            </View>
          )}
        </View>
        <View style={[styles.controls, band, { paddingBottom: bottom + SPACE.xl }]}>
          <CallControls view={view} />
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.dark.page, outlineWidth: 0, outlineStyle: 'solid' },
  shaded: { backgroundColor: VIDEO_SHADE },
  heading: { gap: SPACE.xs, paddingBottom: SPACE.md },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  inset: { position: 'absolute', bottom: SPACE.md, width: 96, height: 128, overflow: 'hidden' },
  controls: { paddingTop: SPACE.lg },
});
