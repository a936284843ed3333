import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { IngredientThumbnail } from '../../components/Pictures.js';
import { Touchable } from '../../components/Touchable.js';
import { CARD_RADIUS, THUMBNAIL_SIZE } from '../../constants/layout.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectIngredient, selectPurchases } from '../../store/selectors.js';
import { CartToggle } from './CartToggle.js';

/** Shows the best single purchase. Each text is one line, so the height never changes. */
export function BuyNextBanner({ style }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const ingredient = useUserState((state) =>
    selectIngredient(state, selectPurchases(state)[0]?.ingredientId),
  );
  const count = useUserState((state) => selectPurchases(state)[0]?.recipes.length);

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
        <View style={styles.texts}>
          <AppText
            variant="labelMedium"
            color="onTertiaryContainer"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t('buyNext.title')}
          </AppText>
          <AppText variant="labelLarge" numberOfLines={1} adjustsFontSizeToFit>
            {ingredient?.name[language] ?? t('buyNext.prompt')}
          </AppText>
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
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
  texts: { flex: 1 },
}));
