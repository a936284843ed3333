import { useEffect } from 'react';
import { View } from 'react-native';

/** Recycled rows are out of order in the DOM. The reading order keeps Tab following the list. */
export function ListCell({ ref, index, style, ...props }) {
  useEffect(() => {
    ref.current.parentElement.style.setProperty('reading-flow', 'source-order');
  }, [ref]);
  return <View ref={ref} style={[style, { readingOrder: String(index) }]} {...props} />;
}
