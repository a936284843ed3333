import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHORT_LAYOUT_HEIGHT, WIDE_LAYOUT_WIDTH } from '../constants/layout.js';

/** `textWidth` is the usable width divided by the font scale: large text needs a narrow layout. */
export function useLayout() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const textWidth = width / Math.max(1, window.fontScale);
  return {
    width,
    height: window.height,
    fontScale: window.fontScale,
    textWidth,
    isShort: window.height < SHORT_LAYOUT_HEIGHT,
    isWide: textWidth >= WIDE_LAYOUT_WIDTH,
  };
}
