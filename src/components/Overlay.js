import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { StateScope } from './StateScope.js';

const SetOverlayCountContext = createContext(null);

/** Draws the overlays of a screen above it, and meanwhile hides the screen from screen readers. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** A portal, not a native modal: iOS cannot present a share sheet while a modal is closing. */
export function Overlay({ children }) {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
  return (
    <Portal>
      <StateScope>{children}</StateScope>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
