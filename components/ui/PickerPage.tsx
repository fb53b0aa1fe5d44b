import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MAX_WIDTH, RADIUS, SHEET_MAX_WIDTH } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import IconButton from './IconButton';
import Overlay from './Overlay';
import PageHeader from './PageHeader';

const SHEET_GAP_SHARE = 0.25;

interface PickerPageProps {
  title: string;
  onClose(): void;
  /** Before the close button. */
  actions?: ReactNode;
  /** Rises from the foot of the screen like a sheet, and leaves the page in sight above it. */
  asSheet?: boolean;
  children: ReactNode;
}

/** A full-screen chooser, for a search and a long list that a sheet would lose under the keyboard. */
export default function PickerPage({
  title,
  onClose,
  actions,
  asSheet,
  children,
}: PickerPageProps): ReactNode {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetTop = asSheet ? height * SHEET_GAP_SHARE : 0;
  const insets = {
    paddingTop: asSheet ? 0 : top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <Overlay label={title} onClose={onClose}>
      {asSheet && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
      )}
      <View
        style={[
          styles.fill,
          insets,
          asSheet && [styles.sheet, { marginTop: sheetTop }],
          { backgroundColor: palette.page },
        ]}
      >
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={sheetTop} style={styles.column}>
          <PageHeader
            title={title}
            hasBack={false}
            actions={
              <>
                {actions}
                <IconButton icon="close" label="Close" onPress={onClose} />
              </>
            }
          />
          {children}
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    width: '100%',
    maxWidth: SHEET_MAX_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  column: { flex: 1, width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
});
