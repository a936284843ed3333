import { Modal } from 'react-native';

/** In a browser, Modal supplies the dialog role, the focus trap and the Escape key. */
export function Overlay({ label, onDismiss, children }) {
  return (
    <Modal visible transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

export function OverlayHost({ children }) {
  return children;
}
