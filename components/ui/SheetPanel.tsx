import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SHEET_MAX_WIDTH, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import IconButton from './IconButton';
import Label from './Label';
import Overlay from './Overlay';

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Use Sheet, which keeps this and its libraries out of the app's start. */
export default function SheetPanel({ title, onClose, children }: SheetProps): ReactNode {
  const palette = usePalette();
  const { bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const marginHorizontal = Math.max(0, (width - SHEET_MAX_WIDTH) / 2);
  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: palette.scrim }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          onClose={onClose}
          maxDynamicContentSize={height * 0.85}
          handleComponent={null}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: palette.page, marginHorizontal }]}
        >
          <BottomSheetScrollView
            contentContainerStyle={{
              paddingBottom: bottom + SPACE.sm,
              paddingLeft: Math.max(0, left - marginHorizontal),
              paddingRight: Math.max(0, right - marginHorizontal),
            }}
          >
            <View style={styles.header}>
              <Label role="heading" size="shelf" style={styles.title}>
                {title}
              </Label>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flex: 1, minWidth: 0 },
  sheet: { borderTopLeftRadius: RADIUS.dialog, borderTopRightRadius: RADIUS.dialog },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: GUTTER },
});
