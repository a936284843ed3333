import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from './ListCell';

// Filtering replaces the data, and anchoring to an old row would scroll the new results away.
const NO_SCROLL_ANCHORING = { disabled: true };

// Rows beyond the window are redrawn on each keystroke too, so a list at its top draws almost none.
const DRAW_DISTANCE_AT_TOP = 10;
const DRAW_DISTANCE_SCROLLED = 300;

/** Splits `items` into rows of `columnCount`. */
export function splitIntoRows(items, columnCount) {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Lays out one row of equal columns. Keys are column indexes, so a recycled row reuses its cells. */
export function GridRow({ items, columnCount, renderCell, style }) {
  return (
    <View style={[styles.row, style]}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {columnIndex < items.length && renderCell(items[columnIndex])}
        </View>
      ))}
    </View>
  );
}

/** FlashList with the settings that every long list here shares. */
export function RecyclingList(props) {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={isScrolled ? DRAW_DISTANCE_SCROLLED : DRAW_DISTANCE_AT_TOP}
      onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  content: { paddingBottom: 12 },
});
