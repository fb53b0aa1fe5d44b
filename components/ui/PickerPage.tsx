import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MAX_WIDTH } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import IconButton from './IconButton';
import PageHeader from './PageHeader';

interface PickerPageProps {
  title: string;
  onClose(): void;
  /** Before the close button. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A full-screen chooser, for a search and a long list that a sheet would lose under the keyboard. */
export default function PickerPage({ title, onClose, actions, children }: PickerPageProps): ReactNode {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.fill, insets, { backgroundColor: palette.page }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
});
