import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { AppText, Heading } from '../../components/AppText.js';
import { RecyclingList } from '../../components/Grid.js';
import { Icon } from '../../components/Icon.js';
import { RecipeStrip } from '../../components/RecipeStrip.js';
import { Row } from '../../components/Row.js';
import { ReadableColumn, Screen } from '../../components/Screen.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { CARD_RADIUS, GUTTER } from '../../constants/layout.js';
import { TIP_CATEGORIES } from '../../constants/vocabulary.js';
import { toggleValue } from '../../domain/filters.js';
import { isRecipeAvoided } from '../../domain/makeable.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectBook, selectCatalogue, selectMatch } from '../../store/selectors.js';

const CATEGORY_ICONS = {
  technique: 'tipsOutline',
  garnish: 'leaf',
  ingredients: 'ingredientsOutline',
  equipment: 'blender',
};

function TipBody({ tip }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { recipesById } = useUserState(selectBook);
  const match = useUserState(selectMatch);
  const recipes = tip.recipeIds
    .filter((id) => !isRecipeAvoided(match, id))
    .map((id) => recipesById.get(id));
  return (
    <View style={styles.body}>
      <AppText variant="bodyLarge">{tip.body[language]}</AppText>
      {recipes.length > 0 && (
        <>
          <AppText variant="labelLarge" color="onTertiaryContainer">
            {t('tips.tryItIn')}
          </AppText>
          <RecipeStrip recipes={recipes} label={t('tips.tryItIn')} />
        </>
      )}
    </View>
  );
}

const TipRow = memo(function TipRow({ tip, isExpanded, onToggle }) {
  const styles = useStyles();
  const { language } = useLocale();
  return (
    <View style={[styles.card, isExpanded && styles.expandedCard]}>
      <Row
        aria-expanded={isExpanded}
        leading={
          <View style={styles.iconFrame}>
            <Icon name={CATEGORY_ICONS[tip.category]} size={20} color="onTertiaryContainer" />
          </View>
        }
        title={tip.title[language]}
        trailing={<Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} color="onSurfaceVariant" />}
        style={styles.row}
        onPress={() => onToggle(tip.id)}
      />
      {isExpanded && <TipBody tip={tip} />}
    </View>
  );
});

const getItemType = (item) => (item.id ? 'tip' : 'heading');

export function TipsScreen() {
  const styles = useStyles();
  const { t } = useLocale();
  const { tips } = useUserState(selectCatalogue);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [expandedIds, setExpandedIds] = useState([]);
  const toggleTip = useCallback((id) => setExpandedIds((ids) => toggleValue(ids, id)), []);
  const items = useMemo(
    () =>
      TIP_CATEGORIES.flatMap((category) => [
        { category },
        ...tips.filter((tip) => tip.category === category),
      ]),
    [tips],
  );

  const renderItem = ({ item }) =>
    getItemType(item) === 'tip' ? (
      <TipRow tip={item} isExpanded={expandedIds.includes(item.id)} onToggle={toggleTip} />
    ) : (
      <Heading style={styles.heading}>{t(`tipCategories.${item.category}`)}</Heading>
    );

  return (
    <Screen isTab>
      <ReadableColumn>
        <TabHeader title={t('tabs.Tips')} />
        <RecyclingList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          getItemType={getItemType}
        />
      </ReadableColumn>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 10 },
  card: {
    marginHorizontal: GUTTER,
    marginBottom: 8,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  expandedCard: { backgroundColor: colors.tertiaryContainer },
  row: { minHeight: 56, paddingHorizontal: 10, borderRadius: CARD_RADIUS, outlineOffset: -2 },
  iconFrame: { padding: 8, borderRadius: 10, backgroundColor: colors.tertiaryContainer },
  body: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 12 },
}));
