import { memo } from 'react';
import { View } from 'react-native';

import { AppText, Heading } from '../../components/AppText.js';
import { CanMakeBadge, PillList } from '../../components/Badges.js';
import { Icon } from '../../components/Icon.js';
import { RecipePicture } from '../../components/Pictures.js';
import { CARD_RADIUS } from '../../constants/layout.js';
import { capitaliseText } from '../../domain/lineText.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectMatch } from '../../store/selectors.js';
import { STYLE_COLORS } from '../../theme.js';

const MIN_SIDE_BY_SIDE_WIDTH = 300;

// The average advance of a headline character, used to keep a long word on one line.
const HEADLINE_CHARACTER_WIDTH = 16;
const MAX_HEADLINE_LENGTH = 24;

function formatRestTime(totalMinutes, t) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [
    hours > 0 && t('common.hours', { count: hours }),
    minutes > 0 && t('common.minutes', { count: minutes }),
  ];
  return t('recipe.restTime', { duration: parts.filter(Boolean).join(' ') });
}

function RecipeFacts({ recipe, isTiled }) {
  const styles = useStyles();
  const { t } = useLocale();
  const facts = [
    {
      icon: 'clock',
      label: t('recipe.prepTime'),
      value: t('common.minutes', { count: recipe.prepMinutes }),
      note: recipe.restMinutes > 0 && formatRestTime(recipe.restMinutes, t),
    },
    {
      icon: 'difficulty',
      label: t('facets.difficulties'),
      value: t(`difficulties.${recipe.difficulty}`),
    },
    { icon: 'glass', label: t('recipe.glass'), value: t(`glasses.${recipe.glass}`) },
  ];
  return (
    <View style={isTiled ? styles.factTiles : styles.factList}>
      {facts.map(({ icon, label, value, note }) => (
        <View key={icon} style={[styles.fact, isTiled && styles.factTile]}>
          <Icon name={icon} size={20} color="primary" />
          <View style={styles.factTexts}>
            {isTiled && (
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {label}
              </AppText>
            )}
            <AppText variant="labelLarge" style={!isTiled && styles.factValue}>
              {value}
            </AppText>
            {note && (
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {note}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

function getNameVariant(name, columnWidth) {
  const longestWordLength = Math.max(...name.split(' ').map((word) => word.length));
  const fitsHeadline =
    name.length <= MAX_HEADLINE_LENGTH &&
    longestWordLength * HEADLINE_CHARACTER_WIDTH <= columnWidth;
  return fitsHeadline ? 'headlineMedium' : 'titleLarge';
}

export const RecipeSummary = memo(function RecipeSummary({ recipe, showsOriginal }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const { isWide, isShort, textWidth } = useLayout();
  const isMakeable = useUserState((state) => selectMatch(state).makeableIds.has(recipe.id));

  const isStacked = (isWide && !isShort) || textWidth < MIN_SIDE_BY_SIDE_WIDTH;
  const name = recipe.name[language];
  // The badge follows the adaptation, whichever version is shown.
  const badgeTextKey = showsOriginal ? 'recipe.canMakeMine' : 'common.canMake';
  const equipment = recipe.equipment.map((item) => t(`equipment.${item}`)).join(', ');
  const stylePills = (
    <PillList
      values={recipe.styles}
      tints={STYLE_COLORS}
      getLabel={(style) => t(`styles.${style}`)}
      style={isStacked && styles.titlePills}
    />
  );

  return (
    <View style={styles.summary}>
      {isStacked ? (
        <>
          <View>
            <RecipePicture imageAsset={recipe.imageAsset} label={name} style={styles.fullPicture} />
            {isMakeable && <CanMakeBadge textKey={badgeTextKey} style={styles.overlaidBadge} />}
          </View>
          <View style={styles.titleRow}>
            <Heading level={1} variant="headlineMedium" style={styles.title}>
              {name}
            </Heading>
            {stylePills}
          </View>
          <RecipeFacts recipe={recipe} isTiled />
        </>
      ) : (
        <View style={styles.hero}>
          <View style={styles.half}>
            <RecipePicture imageAsset={recipe.imageAsset} label={name} style={styles.halfPicture} />
          </View>
          <View style={styles.half}>
            {isMakeable && <CanMakeBadge textKey={badgeTextKey} />}
            <Heading
              level={1}
              variant={isShort ? 'titleLarge' : getNameVariant(name, textWidth / 2 - 24)}
            >
              {name}
            </Heading>
            {stylePills}
            <RecipeFacts recipe={recipe} />
          </View>
        </View>
      )}
      {recipe.description && <AppText>{recipe.description[language]}</AppText>}
      {equipment !== '' && (
        <AppText color="onSurfaceVariant">
          <AppText variant="labelLarge">{t('recipe.equipment')}</AppText>
          {`  ${capitaliseText(equipment, language)}`}
        </AppText>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: 12 },
  hero: { flexDirection: 'row', gap: 16 },
  half: { flex: 1, gap: 8 },
  halfPicture: { width: '100%', aspectRatio: 0.78, borderRadius: 20 },
  fullPicture: { width: '100%', aspectRatio: 1.07, borderRadius: 20 },
  overlaidBadge: { position: 'absolute', top: 14, left: 14 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  title: { flexGrow: 1000 },
  // At exactly their content width, a floating-point error in Yoga can wrap the last pill.
  titlePills: { flexGrow: 1 },
  factList: { gap: 8, marginTop: 'auto', paddingVertical: 4 },
  factTiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
  factTile: {
    flexGrow: 1,
    padding: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  factTexts: { flexShrink: 1 },
  factValue: { fontWeight: '500' },
}));
