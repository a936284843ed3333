import { useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { IngredientList } from '../../components/IngredientList.js';
import { IngredientRow } from '../../components/IngredientRow.js';
import { NoIngredientFound } from '../../components/NoIngredientFound.js';
import { CheckMark } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { GUTTER } from '../../constants/layout.js';
import { searchByName } from '../../domain/search.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectBarIds, selectChecklistIngredients } from '../../store/selectors.js';
import { BarHeader } from './BarHeader.js';
import { BarOverview } from './BarOverview.js';

// From this window height at normal text size, the counts stay in view while the list scrolls.
const MIN_PINNED_HEADER_HEIGHT = 700;

const ChecklistRow = memo(function ChecklistRow({ ingredient }) {
  const { setInBar } = useActions();
  const isInBar = useUserState((state) => selectBarIds(state).has(ingredient.id));
  return (
    <IngredientRow
      role="checkbox"
      aria-checked={isInBar}
      ingredient={ingredient}
      isHighlighted={isInBar}
      trailing={<CheckMark isChecked={isInBar} />}
      onPress={() => setInBar([ingredient.id], !isInBar)}
    />
  );
});

function OwnedCount({ ingredients }) {
  const { t } = useLocale();
  const owned = useUserState((state) => {
    const barIds = selectBarIds(state);
    return ingredients.filter(({ id }) => barIds.has(id)).length;
  });
  return (
    <AppText variant="bodySmall" color="onSurfaceVariant">
      {t('bar.ownedOfTotal', { owned, total: ingredients.length })}
    </AppText>
  );
}

const renderRow = (ingredient) => <ChecklistRow ingredient={ingredient} />;
const renderOwnedCount = (ingredients) => <OwnedCount ingredients={ingredients} />;

export function BarScreen() {
  const { t, language } = useLocale();
  const { height, fontScale } = useLayout();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const overviewHeightRef = useRef(0);
  const [query, setQuery] = useState('');
  const allIngredients = useUserState(selectChecklistIngredients);
  const ingredients = useMemo(
    () => searchByName(allIngredients, query, language),
    [allIngredients, query, language],
  );
  const isHeaderPinned = height / fontScale >= MIN_PINNED_HEADER_HEIGHT;

  // The field moves to the top so that its results are not under the keyboard.
  const scrollToSearch = () =>
    listRef.current.scrollToOffset({ offset: overviewHeightRef.current, animated: false });

  const listHeader = (
    <View>
      <View
        onLayout={(event) => {
          overviewHeightRef.current = event.nativeEvent.layout.height;
        }}
      >
        {!isHeaderPinned && <BarHeader />}
        <BarOverview />
      </View>
      <SearchField
        label={t('ingredient.search')}
        value={query}
        style={styles.search}
        onChangeText={setQuery}
        onFocus={scrollToSearch}
      />
    </View>
  );

  return (
    <Screen isTab>
      {isHeaderPinned && <BarHeader />}
      <IngredientList
        ref={listRef}
        ingredients={ingredients}
        renderIngredient={renderRow}
        renderCaption={renderOwnedCount}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<NoIngredientFound query={query} onSearch={setQuery} />}
        // Without this space, a short result list would pull the field back down.
        ListFooterComponent={query === '' ? null : <View style={{ height }} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: GUTTER, marginTop: 4 } });
