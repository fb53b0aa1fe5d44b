import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Deferred from '@/components/deferred/Deferred';
import type { SheetProps } from './SheetPanel';

/** Open for as long as it is rendered. */
export default function Sheet(props: SheetProps): ReactNode {
  // A query tells its owner only of changes to fields that were read, so the content must render from the start.
  const unseen = <View style={styles.unseen}>{props.children}</View>;
  return (
    <Deferred fallback={unseen} onUnavailable={props.onClose}>
      {({ SheetPanel }) => <SheetPanel {...props} />}
    </Deferred>
  );
}

const styles = StyleSheet.create({
  unseen: { display: 'none' },
});
