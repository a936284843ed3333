import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { IngredientThumbnail } from '../../components/Pictures.js';
import { Touchable } from '../../components/Touchable.js';
import { CARD_RADIUS, THUMBNAIL_SIZE } from '../../constants/layout.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectBarIds, selectIngredient, selectPurchases } from '../../store/selectors.js';
import { CartToggle } from './CartToggle.js';

const TEXTS_HEIGHT = 52;
const MIN_SINGLE_LINE_WIDTH = 300;

/** An empty bar gains little from any one purchase, so it is pointed to the best three instead. */
function selectTopPurchase(state) {
  return selectBarIds(state).size > 0 ? selectPurchases(state)[0] : undefined;
}

/** Shows the best single purchase. Its height does not depend on the texts. */
export function BuyNextBanner({ style }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { textWidth, fontScale } = useLayout();
  const lineCount = textWidth >= MIN_SINGLE_LINE_WIDTH ? 1 : 2;
  const ingredient = useUserState((state) =>
    selectIngredient(state, selectTopPurchase(state)?.ingredientId),
  );
  const count = useUserState((state) => selectTopPurchase(state)?.recipes.length);

  return (
    <View style={[styles.banner, style]}>
      <Touchable style={styles.link} onPress={() => navigation.navigate('BuyNext')}>
        {ingredient ? (
          <IngredientThumbnail ingredient={ingredient} />
        ) : (
          <View style={styles.iconFrame}>
            <Icon name="cart" size={28} color="onTertiaryContainer" />
          </View>
        )}
        <View style={[styles.texts, { minHeight: TEXTS_HEIGHT * fontScale * lineCount }]}>
          <AppText variant="labelMedium" color="onTertiaryContainer" numberOfLines={lineCount}>
            {t('buyNext.title')}
          </AppText>
          <AppText variant="labelLarge" numberOfLines={lineCount}>
            {ingredient?.name[language] ?? t('buyNext.prompt')}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={lineCount}>
            {ingredient ? t('buyNext.unlocks', { count }) : t('buyNext.promptHint')}
          </AppText>
        </View>
        {!ingredient && <Icon name="chevronRight" color="onTertiaryContainer" />}
      </Touchable>
      {ingredient && <CartToggle ingredient={ingredient} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.tertiaryContainer,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 8 },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
  },
  texts: { flex: 1, justifyContent: 'center' },
}));
