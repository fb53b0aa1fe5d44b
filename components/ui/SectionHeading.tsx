import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import Icon from './Icon';
import Label from './Label';
import Touchable from './Touchable';

interface SectionHeadingProps {
  title: string;
  /** Shows "All →". */
  onSeeAll?(): void;
}

export default function SectionHeading({ title, onSeeAll }: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Label role="heading" aria-level={2} size="shelf" style={styles.title}>
        {title}
      </Label>
      {onSeeAll && (
        <Touchable label={`All: ${title}`} onPress={() => onSeeAll()} style={styles.all}>
          <Label bold tone="accentText">
            All
          </Label>
          <Icon name="arrow-right" size={16} tone="accentText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    marginTop: SPACE.sm,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
  all: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.lg,
  },
});
