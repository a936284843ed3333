import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { RecipeStrip, useStripHeight } from '../../components/RecipeStrip.js';
import { Section } from '../../components/Section.js';
import { CARD_RADIUS, GUTTER } from '../../constants/layout.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectMakeableRecipes } from '../../store/selectors.js';
import { BarLinks } from './BarLinks.js';
import { BuyNextBanner } from './BuyNextBanner.js';
import { KitchenBasics } from './KitchenBasics.js';
import { useShallow } from 'zustand/react/shallow';

function MakeableNow() {
  const styles = useStyles();
  const { t } = useLocale();
  const height = useStripHeight();
  const recipes = useUserState(useShallow(selectMakeableRecipes));
  return (
    <Section title={t('bar.makeableNow')}>
      {recipes.length > 0 ? (
        <RecipeStrip recipes={recipes} label={t('bar.makeableNow')} />
      ) : (
        <View style={[styles.emptyStrip, { height }]}>
          <Icon name="glass" size={32} color="primary" />
          <AppText color="onSurfaceVariant" style={styles.emptyText}>
            {t('bar.nothingMakeable')}
          </AppText>
        </View>
      )}
    </Section>
  );
}

/** What stands above the checklist. A tick never changes its height, so rows stay under the finger. */
export const BarOverview = memo(function BarOverview() {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <View style={styles.overview}>
      <MakeableNow />
      <KitchenBasics />
      <View style={[styles.links, isWide && styles.wideLinks]}>
        <BuyNextBanner style={isWide && styles.half} />
        <BarLinks style={isWide && styles.half} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  overview: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  emptyStrip: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  emptyText: { textAlign: 'center' },
  links: { gap: 8 },
  wideLinks: { flexDirection: 'row' },
  half: { flex: 1 },
}));
