import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FORM_MAX_WIDTH, GUTTER, LIST_END_SPACE, PAGE_MAX_WIDTH, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { useConnection } from '@/store/connection-store';
import ConnectionBanner from './ConnectionBanner';
import NeedsConnection from './NeedsConnection';
import PageHeader from './PageHeader';

interface PageProps {
  title: string;
  /** A tab has no back button and sits above the tab bar; a `first` page only has no back button. */
  place?: 'pushed' | 'tab' | 'first';
  /** `fill` suits a list that scrolls itself; `form` scrolls, with gutters and gaps. */
  layout?: 'fill' | 'scroll' | 'form';
  actions?: ReactNode;
  worksOffline?: boolean;
  /** Stays usable beneath "This needs a connection". */
  offlineFooter?: ReactNode;
  children: ReactNode;
}

export default function Page({
  title,
  place = 'pushed',
  layout = 'fill',
  actions,
  worksOffline,
  offlineFooter,
  children,
}: PageProps): ReactNode {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isClosed = useConnection((connection) => !connection.isOnline && !worksOffline);
  // An iOS scroll view makes the room itself, and also brings the focused field into it.
  const scrollsClearOfKeyboard = Platform.OS === 'ios' && layout !== 'fill';
  const insets = {
    paddingTop: top,
    paddingBottom: place === 'tab' ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.fill, insets, { backgroundColor: palette.page }]}>
      <ConnectionBanner />
      {/* Android draws edge to edge and no longer resizes the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" enabled={!scrollsClearOfKeyboard} style={styles.column}>
        <PageHeader title={title} hasBack={place === 'pushed'} actions={actions} />
        {isClosed && <NeedsConnection />}
        {isClosed && offlineFooter}
        {/* Hidden rather than removed, so that typed text outlasts a drop in the connection. */}
        <View style={isClosed ? styles.hidden : styles.fill}>
          {layout === 'fill' ? (
            children
          ) : (
            <ScrollView
              automaticallyAdjustKeyboardInsets
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.scroll, layout === 'form' && styles.form]}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  column: { flex: 1, width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
  scroll: { flexGrow: 1, paddingBottom: LIST_END_SPACE },
  form: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.sm,
    gap: SPACE.lg,
  },
});
