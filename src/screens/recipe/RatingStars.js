import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button.js';
import { Section } from '../../components/Section.js';
import { MAX_STARS } from '../../constants/limits.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectStarsByRecipeId } from '../../store/selectors.js';

const STAR_COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

/** Tapping the current rating again removes it. */
export function RatingStars({ recipeId }) {
  const { t } = useLocale();
  const { setRating } = useActions();
  const stars = useUserState((state) => selectStarsByRecipeId(state).get(recipeId) ?? 0);
  const starButtons = (
    <View role="radiogroup" aria-label={t('rating.title')} style={styles.stars}>
      {STAR_COUNTS.map((count) => (
        <IconButton
          key={count}
          role="radio"
          aria-checked={count === stars}
          label={t('rating.stars', { count })}
          icon={count <= stars ? 'star' : 'starOutline'}
          color={count <= stars ? 'primary' : 'outline'}
          size={28}
          onPress={() => setRating(recipeId, count === stars ? 0 : count)}
        />
      ))}
    </View>
  );
  return <Section title={t('rating.title')} action={starButtons} />;
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', marginHorizontal: -8 } });
