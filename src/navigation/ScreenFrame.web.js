import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

// Under a card, the covered screen gets `display: none`; FlashList then measures every row as zero
// high and mounts them all. Under a transparent modal it keeps its layout, and this frame hides it.
export const PUSHED_PRESENTATION = 'transparentModal';

const SHEET_ROUTE_NAME = 'Filters';

/** Hides a covered screen from sight, keyboard and screen readers, and restores its focus. */
export function ScreenFrame({ route, children }) {
  const navigation = useNavigation();
  const frameRef = useRef(null);
  const lastFocusedRef = useRef(null);
  const isCurrent = useNavigationState((state) => state.routes[state.index].key === route.key);
  const isUnderSheet = useNavigationState(
    (state) => state.routes[state.index].name === SHEET_ROUTE_NAME,
  );
  const isInStack = useNavigationState((state) => state.type === 'stack');

  useEffect(() => {
    if (!isCurrent || !isInStack || frameRef.current.contains(document.activeElement)) return;
    (lastFocusedRef.current ?? frameRef.current).focus({ preventScroll: true });
  }, [isCurrent, isInStack]);

  function closeSheetOnEscape({ key, target }) {
    // A dialog opened from the sheet lies outside the frame and handles Escape itself.
    if (key === 'Escape' && route.name === SHEET_ROUTE_NAME && frameRef.current.contains(target))
      navigation.goBack();
  }

  return (
    <View
      ref={frameRef}
      tabIndex={-1}
      inert={!isCurrent}
      style={[styles.frame, !isCurrent && !isUnderSheet && styles.hidden]}
      onKeyDown={closeSheetOnEscape}
      onFocus={(event) => {
        lastFocusedRef.current = event.target;
      }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, contain: 'strict', outlineStyle: 'none' },
  // This keeps the layout and the scroll position, while the browser skips all work on the screen.
  hidden: { contentVisibility: 'hidden' },
});
