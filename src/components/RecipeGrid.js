import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '../constants/layout.js';
import { useLayout } from '../hooks/useLayout.js';
import { GridRow, RecyclingList, splitIntoRows } from './Grid.js';
import { RecipeCard } from './RecipeCard.js';

const PREFERRED_COLUMN_WIDTH = 200;
const SHORT_COLUMN_WIDTH = 140;
const MIN_TWO_COLUMN_WIDTH = 270;

const renderCard = (recipe) => <RecipeCard recipe={recipe} />;

export function RecipeGrid({ recipes, ...listProps }) {
  const { textWidth, isShort } = useLayout();
  const columnWidth = isShort ? SHORT_COLUMN_WIDTH : PREFERRED_COLUMN_WIDTH;
  const columnCount =
    textWidth < MIN_TWO_COLUMN_WIDTH ? 1 : Math.max(2, Math.floor(textWidth / columnWidth));
  const rows = useMemo(() => splitIntoRows(recipes, columnCount), [recipes, columnCount]);
  const renderRow = useCallback(
    ({ item }) => (
      <GridRow items={item} columnCount={columnCount} renderCell={renderCard} style={styles.row} />
    ),
    [columnCount],
  );
  return <RecyclingList data={rows} renderItem={renderRow} {...listProps} />;
}

const styles = StyleSheet.create({
  row: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 12 },
});
