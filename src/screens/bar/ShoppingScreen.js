import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button, IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IngredientList } from '../../components/IngredientList.js';
import { IngredientPicker } from '../../components/IngredientPicker.js';
import { IngredientRow } from '../../components/IngredientRow.js';
import { CheckMark } from '../../components/Row.js';
import { Screen, ScreenFooter } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { GUTTER } from '../../constants/layout.js';
import { formatShoppingText } from '../../domain/shareText.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useShareText } from '../../hooks/useShareText.js';
import { selectShoppingIds, selectSortedIngredients } from '../../store/selectors.js';

function ShoppingRow({ ingredient }) {
  const { t, language } = useLocale();
  const { moveToBar, setOnShoppingList } = useActions();
  const name = ingredient.name[language];
  return (
    <View style={styles.row}>
      <IngredientRow
        role="checkbox"
        aria-checked={false}
        ingredient={ingredient}
        trailing={<CheckMark isChecked={false} />}
        style={styles.item}
        onPress={() => moveToBar(ingredient.id, name)}
      />
      <IconButton
        icon="close"
        size={20}
        color="onSurfaceVariant"
        label={t('common.remove', { name })}
        onPress={() => setOnShoppingList([ingredient.id], false)}
      />
    </View>
  );
}

const renderRow = (ingredient) => <ShoppingRow ingredient={ingredient} />;

export function ShoppingScreen({ navigation }) {
  const locale = useLocale();
  const { t } = locale;
  const shareText = useShareText();
  const { setOnShoppingList } = useActions();
  const [isPicking, setIsPicking] = useState(false);
  const shoppingIds = useUserState(selectShoppingIds);
  const allIngredients = useUserState(selectSortedIngredients);
  const ingredients = useMemo(
    () => allIngredients.filter(({ id }) => shoppingIds.has(id)),
    [allIngredients, shoppingIds],
  );
  const hasItems = ingredients.length > 0;

  return (
    <Screen>
      <ScreenHeader title={t('shopping.title')}>
        {hasItems && (
          <IconButton
            icon="share"
            color="primary"
            label={t('shopping.share')}
            onPress={() => shareText(formatShoppingText(ingredients, locale))}
          />
        )}
      </ScreenHeader>
      <IngredientList
        ingredients={ingredients}
        renderIngredient={renderRow}
        ListHeaderComponent={
          hasItems ? (
            <AppText color="onSurfaceVariant" style={styles.hint}>
              {t('shopping.hint')}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="cart" title={t('shopping.emptyTitle')} text={t('shopping.emptyText')}>
            <Button
              label={t('shopping.seeBuyNext')}
              onPress={() => navigation.navigate('BuyNext')}
            />
          </EmptyState>
        }
      />
      <ScreenFooter>
        <Button
          isLarge
          mode="outlined"
          icon="add"
          label={t('editor.addIngredient')}
          style={styles.button}
          onPress={() => setIsPicking(true)}
        />
      </ScreenFooter>
      {isPicking && (
        <IngredientPicker
          excludedIds={[...shoppingIds]}
          onPick={(id) => setOnShoppingList([id], true)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  item: { flex: 1, paddingRight: 10 },
  hint: { paddingHorizontal: GUTTER },
  button: { flexGrow: 1 },
});
