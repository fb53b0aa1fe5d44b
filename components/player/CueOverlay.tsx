import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/metrics';
import { VIDEO_SHADE } from '@/constants/player';
import { FONTS } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import { cuesAt, type Cue } from '@/rules/cues';

const USUAL_ASPECT = 16 / 9;
const CONTROLS_HEIGHT = { top: 64, bottom: 104 };

interface CueOverlayProps {
  cues: Cue[];
  positionSec: number;
  avoidsControls: boolean;
}

export default function CueOverlay({ cues, positionSec, avoidsControls }: CueOverlayProps): ReactNode {
  const { text } = usePalette();
  const { width, height } = useWindowDimensions();
  const pictureHeight = Math.min(height, width / USUAL_ASPECT);
  const edge = (height - pictureHeight) / 2 + SPACE.lg;
  const fontSize = Math.max(16, pictureHeight / 20);
  const showing = cuesAt(cues, positionSec);

  return (['top', 'bottom'] as const).map((side) => (
    <View
      key={side}
      testID={`cues-${side}`}
      style={[styles.stack, { [side]: Math.max(edge, avoidsControls ? CONTROLS_HEIGHT[side] : 0) }]}
    >
      {showing
        .filter((cue) => cue.top === (side === 'top'))
        .map((cue, cueIndex) => (
          <Text key={cueIndex} maxFontSizeMultiplier={1.3} style={[styles.cue, { color: text, fontSize }]}>
            {cue.spans.map((span, spanIndex) => (
              <Text key={spanIndex} style={[span.bold && styles.bold, span.italic && styles.italic]}>
                {span.text}
              </Text>
            ))}
          </Text>
        ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  cue: {
    fontFamily: FONTS.regular,
    textAlign: 'center',
    paddingHorizontal: SPACE.sm,
    backgroundColor: VIDEO_SHADE,
  },
  bold: { fontFamily: FONTS.bold },
  italic: { fontStyle: 'italic' },
});
