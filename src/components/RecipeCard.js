import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { CARD_RADIUS, TOUCH_TARGET } from '../constants/layout.js';
import { useUserState } from '../hooks/useApp.js';
import { useFavouriteToggle } from '../hooks/useFavouriteToggle.js';
import { useLocale } from '../hooks/useLocale.js';
import { useRecipeStatus } from '../hooks/useRecipeStatus.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { selectStarsByRecipeId } from '../store/selectors.js';
import { AppText } from './AppText.js';
import { CanMakeBadge } from './Badges.js';
import { Icon } from './Icon.js';
import { RecipePicture } from './Pictures.js';
import { Touchable } from './Touchable.js';

const HeartIcon = memo(function HeartIcon({ name }) {
  const styles = useStyles();
  return (
    <View style={styles.heart}>
      <Icon name={name} size={20} color={name === 'heart' ? 'primary' : 'onSurface'} />
    </View>
  );
});

function CardHeart({ recipeId, name }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { icon, ...toggleProps } = useFavouriteToggle(recipeId);
  return (
    <Touchable
      aria-label={`${t('recipe.favourite')}: ${name}`}
      style={styles.heartTarget}
      {...toggleProps}
    >
      <HeartIcon name={icon} />
    </Touchable>
  );
}

export const RecipeCard = memo(function RecipeCard({ recipe }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const { status, label, detail, text: statusText } = useRecipeStatus(recipe);
  const stars = useUserState((state) => selectStarsByRecipeId(state).get(recipe.id));

  const name = recipe.name[language];
  const facts = `${t('common.minutes', { count: recipe.prepMinutes })} · ${t(`difficulties.${recipe.difficulty}`)}`;
  const spokenParts = [name, facts, stars && t('rating.stars', { count: stars }), statusText];
  const statusColor = status === 'avoided' ? 'error' : 'onSurfaceVariant';

  return (
    <>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        style={[styles.card, status === 'makeable' && styles.makeableCard]}
        onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
      >
        <RecipePicture imageAsset={recipe.imageAsset} style={styles.picture} />
        <View style={styles.texts}>
          <AppText variant="titleSmall">{name}</AppText>
          <View style={styles.facts}>
            <Icon name="clock" size={14} color="onSurfaceVariant" />
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {stars ? `${facts} · ★\u00A0${stars}` : facts}
            </AppText>
          </View>
          {status === 'makeable' ? (
            <CanMakeBadge style={styles.badge} />
          ) : (
            <AppText variant="bodySmall" color={statusColor} style={styles.status}>
              <AppText variant="labelMedium" color={statusColor}>
                {label}
              </AppText>{' '}
              {detail}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={[styles.picture, styles.heartLayer]}>
        <CardHeart recipeId={recipe.id} name={name} />
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  makeableCard: { backgroundColor: colors.secondaryContainer },
  picture: { width: '100%', aspectRatio: 1.03 },
  texts: { flexGrow: 1, gap: 2, paddingHorizontal: 10, paddingTop: 8, paddingBottom: 9 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 4, marginBottom: 3 },
  badge: { marginTop: 'auto' },
  status: { marginTop: 'auto', paddingVertical: 3 },
  heartLayer: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 2,
    pointerEvents: 'box-none',
  },
  heartTarget: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 6 },
  heart: { padding: 6, borderRadius: 16, backgroundColor: colors.background },
}));
