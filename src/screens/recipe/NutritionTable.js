import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { Section } from '../../components/Section.js';
import { formatNutrient, formatVolume } from '../../domain/formatAmount.js';
import { computeOptionalCaffeineMg } from '../../domain/nutrition.js';
import { useUserState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectBook } from '../../store/selectors.js';

// Row by row, two to a row.
const NUTRIENT_ORDER = ['kcal', 'proteinG', 'carbsG', 'fatG', 'sugarG', 'sodiumMg', 'caffeineMg'];

/** `lines` are the resolved lines of `recipe`. */
export const NutritionTable = memo(function NutritionTable({ recipe, lines }) {
  const styles = useStyles();
  const format = useFormat();
  const { t, language } = format;
  const book = useUserState(selectBook);
  const nutrition = book.getNutrition(recipe);
  const optionalCaffeineMg = Math.round(computeOptionalCaffeineMg(recipe, book.ingredientsById));

  const cells = [
    ...NUTRIENT_ORDER.map((nutrient) => [
      t(`nutrients.${nutrient}`),
      formatNutrient(nutrition, nutrient, language),
    ]),
    [
      t('nutrition.volume'),
      nutrition.volumeMl > 0 ? formatVolume(nutrition.volumeMl, format) : '–',
    ],
  ];
  const hasSubstitute = lines.some((line) => line.isSubstituted && !line.optional);

  return (
    <Section
      title={t('nutrition.title')}
      caption={t(hasSubstitute ? 'nutrition.perServingAsWritten' : 'nutrition.perServing')}
    >
      {!nutrition.isComplete && <Notice text={t('nutrition.incomplete')} />}
      <View role="list" style={styles.table}>
        {cells.map(([label, value]) => (
          <View key={label} accessible role="listitem" style={styles.cell}>
            <AppText color="onSurfaceVariant">{label}</AppText>
            <AppText variant="labelLarge">{value}</AppText>
          </View>
        ))}
      </View>
      {optionalCaffeineMg > 0 && (
        <AppText>{t('nutrition.optionalCaffeine', { count: optionalCaffeineMg })}</AppText>
      )}
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('nutrition.method')}
      </AppText>
    </Section>
  );
});

const useStyles = createThemedStyles((colors) => ({
  table: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginTop: -6 },
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'space-between',
    columnGap: 4,
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
}));
