import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon.js';
import { IngredientList } from '../../components/IngredientList.js';
import { IngredientRow } from '../../components/IngredientRow.js';
import { NoIngredientFound } from '../../components/NoIngredientFound.js';
import { OwnIngredientDialog } from '../../components/OwnIngredientDialog.js';
import { Chevron } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { SearchField } from '../../components/SearchField.js';
import { GUTTER } from '../../constants/layout.js';
import { searchByName } from '../../domain/search.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useScrollReset } from '../../hooks/useScrollReset.js';
import { selectBarIds, selectChecklistIngredients } from '../../store/selectors.js';

const LibraryRow = memo(function LibraryRow({ ingredient }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const isInBar = useUserState((state) => selectBarIds(state).has(ingredient.id));
  const name = ingredient.name[language];
  return (
    <IngredientRow
      aria-label={isInBar ? `${name}, ${t('line.inBar')}` : name}
      ingredient={ingredient}
      isHighlighted={isInBar}
      trailing={
        <>
          {isInBar && <Icon name="check" size={20} color="primary" />}
          <Chevron />
        </>
      }
      onPress={() => navigation.navigate('Ingredient', { id: ingredient.id })}
    />
  );
});

const renderRow = (ingredient) => <LibraryRow ingredient={ingredient} />;

export function IngredientsScreen() {
  const { t, language } = useLocale();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [query, setQuery] = useState('');
  const [newName, setNewName] = useState(null);
  const allIngredients = useUserState(selectChecklistIngredients);
  const ingredients = useMemo(
    () => searchByName(allIngredients, query, language),
    [allIngredients, query, language],
  );
  useScrollReset(listRef, query);

  const closeDialog = () => setNewName(null);
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Ingredients')} />
      <SearchField
        label={t('ingredient.search')}
        value={query}
        style={styles.search}
        onChangeText={setQuery}
      />
      <IngredientList
        ref={listRef}
        ingredients={ingredients}
        renderIngredient={renderRow}
        ListEmptyComponent={
          <NoIngredientFound query={query} onSearch={setQuery} onCreate={setNewName} />
        }
      />
      {newName !== null && (
        <OwnIngredientDialog
          initialFields={{ name: newName }}
          onSaved={closeDialog}
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: GUTTER, marginBottom: 4 } });
