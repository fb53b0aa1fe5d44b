import type { ReactNode } from 'react';
import { StyleSheet, View, type ColorValue } from 'react-native';
import Icon, { type IconName } from '@/components/ui/Icon';
import Lettering from '@/components/ui/Lettering';
import { TYPE_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

interface TabIconProps {
  icon: IconName;
  color: ColorValue;
  count: number;
}

/** The tab bar's own badge clips its number when text is large. */
export default function TabIcon({ icon, color, count }: TabIconProps): ReactNode {
  const backgroundColor = usePalette().filled;
  return (
    <View>
      <Icon name={icon} color={color} />
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor, width: count > 9 ? 28 : 18 }]}>
          <Lettering text={count > 99 ? '99+' : String(count)} size={TYPE_SCALE.caption.fontSize} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    left: 14,
    height: 18,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
