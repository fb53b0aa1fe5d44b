import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import OverlayContent from './OverlayContent';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Puts a dialog or a sheet above everything, system bars included, and handles Back and Escape. */
export default function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {Platform.OS === 'web' ? children : <OverlayContent>{children}</OverlayContent>}
    </Modal>
  );
}
