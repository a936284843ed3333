import { Portal } from 'react-native-paper';

/** A portal, not a native modal: iOS cannot present a share sheet while a modal is closing. */
export function Overlay({ children }) {
  return <Portal>{children}</Portal>;
}
