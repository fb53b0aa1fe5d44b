import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './Overlay';
import OverlayContent from './OverlayContent';

/** Not a Modal: iOS drops one that opens beside another, or while another closes, as a menu's dialog does. */
export default function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View
        aria-label={label}
        onAccessibilityEscape={onClose}
        // A touch must not bubble to the row that opened the overlay.
        onStartShouldSetResponder={() => true}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <OverlayContent>{children}</OverlayContent>
      </View>
    </FullWindowOverlay>
  );
}
