import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../constants/layout.js';
import { groupByCategory } from '../domain/ingredients.js';
import { useLayout } from '../hooks/useLayout.js';
import { useLocale } from '../hooks/useLocale.js';
import { Heading } from './AppText.js';
import { GridRow, RecyclingList, splitIntoRows } from './Grid.js';

const MIN_COLUMN_WIDTH = 350;

const getItemType = (item) => (item.category ? 'heading' : 'row');

/** Lists `ingredients` under category headings. Both render functions must be stable. */
export function IngredientList({ ingredients, renderIngredient, renderCaption, ...listProps }) {
  const { t } = useLocale();
  const columnCount = Math.max(1, Math.floor(useLayout().textWidth / MIN_COLUMN_WIDTH));
  const items = useMemo(
    () =>
      groupByCategory(ingredients).flatMap((group) => [
        group,
        ...splitIntoRows(group.ingredients, columnCount),
      ]),
    [ingredients, columnCount],
  );

  const renderItem = useCallback(
    ({ item }) =>
      getItemType(item) === 'heading' ? (
        <View style={styles.heading}>
          <Heading variant="labelLarge">{t(`categories.${item.category}`)}</Heading>
          {renderCaption?.(item.ingredients)}
        </View>
      ) : (
        <GridRow
          items={item}
          columnCount={columnCount}
          renderCell={renderIngredient}
          style={styles.row}
        />
      ),
    [t, columnCount, renderIngredient, renderCaption],
  );

  return (
    <RecyclingList data={items} renderItem={renderItem} getItemType={getItemType} {...listProps} />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 6,
  },
  row: { gap: 2, paddingBottom: 2 },
});
