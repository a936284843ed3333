import { useState } from 'react';
import { View } from 'react-native';

import { AddMissingButton } from '../../components/AddMissingButton.js';
import { AppText, Heading } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { RecyclingList } from '../../components/Grid.js';
import { Icon } from '../../components/Icon.js';
import { IngredientThumbnail } from '../../components/Pictures.js';
import { RecipeStrip } from '../../components/RecipeStrip.js';
import { ReadableColumn, Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Section } from '../../components/Section.js';
import { CARD_RADIUS, GUTTER } from '../../constants/layout.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectBestBasket, selectBook, selectPurchases } from '../../store/selectors.js';
import { CartToggle } from './CartToggle.js';
import { IngredientRecipes } from './IngredientRecipes.js';

function BestBasket({ ingredients, recipes }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  return (
    <Section
      title={t('buyNext.together')}
      caption={t('buyNext.unlocks', { count: recipes.length })}
    >
      <View role="group" aria-label={t('buyNext.together')} style={styles.basket}>
        <View style={styles.basketItems}>
          {ingredients.map((ingredient) => (
            <View key={ingredient.id} style={styles.basketItem}>
              <IngredientThumbnail ingredient={ingredient} />
              <AppText variant="titleSmall">{ingredient.name[language]}</AppText>
            </View>
          ))}
        </View>
        <AddMissingButton mode="filled" ingredients={ingredients} label={t('shopping.addAll')} />
      </View>
      <RecipeStrip recipes={recipes} label={t('buyNext.unlocks', { count: recipes.length })} />
    </Section>
  );
}

export function BuyNextScreen() {
  const styles = useStyles();
  const { t } = useLocale();
  const { ingredientsById } = useUserState(selectBook);
  const purchases = useUserState(selectPurchases);
  const basket = useUserState(selectBestBasket);
  const [expandedId, setExpandedId] = useState(null);
  const hasBasket = basket.ingredientIds.length > 1;

  function renderPurchase({ item: { ingredientId, recipes } }) {
    const ingredient = ingredientsById.get(ingredientId);
    const isExpanded = ingredientId === expandedId;
    return (
      <IngredientRecipes
        aria-expanded={isExpanded}
        ingredient={ingredient}
        recipes={isExpanded ? recipes : null}
        subtitle={t('buyNext.unlocks', { count: recipes.length })}
        trailing={<Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} color="onSurfaceVariant" />}
        action={<CartToggle ingredient={ingredient} />}
        onPress={() => setExpandedId(isExpanded ? null : ingredientId)}
      />
    );
  }

  const listHeader = (
    <View style={styles.header}>
      {hasBasket && (
        <BestBasket
          ingredients={basket.ingredientIds.map((id) => ingredientsById.get(id))}
          recipes={basket.recipes}
        />
      )}
      {purchases.length > 0 && <Heading>{t('buyNext.single')}</Heading>}
    </View>
  );
  return (
    <Screen>
      <ScreenHeader title={t('buyNext.title')} />
      <ReadableColumn>
        <RecyclingList
          data={purchases}
          renderItem={renderPurchase}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            hasBasket ? null : (
              <EmptyState
                icon="cartCheck"
                title={t('buyNext.emptyTitle')}
                text={t('buyNext.emptyText')}
              />
            )
          }
        />
      </ReadableColumn>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 10 },
  basket: {
    gap: 12,
    padding: 14,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.tertiaryContainer,
  },
  basketItems: { gap: 8 },
  basketItem: { flexDirection: 'row', alignItems: 'center', gap: 12 },
}));
