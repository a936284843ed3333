import { memo } from 'react';
import { View } from 'react-native';

import { IngredientThumbnail } from '../../components/Pictures.js';
import { RecipeStrip } from '../../components/RecipeStrip.js';
import { Row } from '../../components/Row.js';
import { CARD_RADIUS, GUTTER } from '../../constants/layout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

/** An ingredient to buy or make, above the `recipes` that it leads to. */
export const IngredientRecipes = memo(function IngredientRecipes({
  ingredient,
  recipes,
  action,
  ...rowProps
}) {
  const styles = useStyles();
  const name = ingredient.name[useLocale().language];
  return (
    <View style={styles.container}>
      <View style={styles.banner}>
        <Row
          leading={<IngredientThumbnail ingredient={ingredient} />}
          title={name}
          style={styles.row}
          {...rowProps}
        />
        {action}
      </View>
      {recipes && <RecipeStrip recipes={recipes} label={name} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 8 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  row: { flex: 1, paddingHorizontal: 8, paddingVertical: 8 },
}));
