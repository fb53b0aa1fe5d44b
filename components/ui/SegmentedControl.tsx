import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import Label from './Label';
import Touchable from './Touchable';

const SLIDE = { duration: 180, useNativeDriver: Platform.OS !== 'web' };
const LETTER_WIDTH = 8;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A smaller second line. */
  caption?: string;
  spokenLabel?: string;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export default function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  const [trackWidth, setTrackWidth] = useState(0);
  const width = trackWidth / segments.length;
  // Text grows with the device's setting only while its longest word still fits a segment.
  const longestWord = Math.max(
    ...segments.flatMap(({ label: text }) => text.split(' ').map((word) => word.length)),
  );
  const largestScale = Math.max(1, Math.min(1.5, (width - SPACE.sm) / (longestWord * LETTER_WIDTH)));
  const index = segments.findIndex((segment) => segment.value === value);
  const [place] = useState(() => new Animated.Value(index));
  useEffect(() => Animated.timing(place, { ...SLIDE, toValue: index }).start(), [index, place]);
  const slide = { transform: [{ translateX: Animated.multiply(place, width) }] };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: palette.surface }, style]}
    >
      <Animated.View style={[styles.thumb, { width, backgroundColor: palette.raised }, slide]} />
      {segments.map((segment) => (
        <Touchable
          key={segment.value}
          role="radio"
          label={segment.spokenLabel ?? segment.label}
          aria-checked={segment.value === value}
          disabled={segment.disabled}
          onPress={() => onChange(segment.value)}
          style={styles.segment}
        >
          <Label
            bold
            centered
            maxFontSizeMultiplier={largestScale}
            tone={segment.value === value ? 'text' : 'muted'}
          >
            {segment.label}
          </Label>
          {segment.caption !== undefined && (
            <Label
              size="caption"
              centered
              maxFontSizeMultiplier={largestScale}
              tone={segment.value === value ? 'text' : 'muted'}
            >
              {segment.caption}
            </Label>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, overflow: 'hidden' },
  thumb: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.control },
  segment: { flex: 1, minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
});
