import { View } from 'react-native';

import { AppText, Heading, LiveText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { CARD_RADIUS } from '../../constants/layout.js';
import { omitRemovedLines } from '../../domain/book.js';
import { formatNutrient } from '../../domain/formatAmount.js';
import { computeNutrition } from '../../domain/nutrition.js';
import { canAdjustTaste, MAX_TASTE_LEVEL, setTasteLevel, TASTES } from '../../domain/taste.js';
import { useUserState } from '../../hooks/useApp.js';
import { useFormat, useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectBook } from '../../store/selectors.js';

const COMPARED_NUTRIENTS = ['sugarG', 'kcal'];

function TasteRow({ taste, level, onChange }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={styles.row}>
      <Button
        mode="accent"
        label={t(`taste.less.${taste}`)}
        disabled={level <= -MAX_TASTE_LEVEL}
        style={styles.column}
        onPress={() => onChange(level - 1)}
      />
      <AppText variant="labelLarge" style={styles.level}>
        {level > 0 ? `+${level}` : String(level).replace('-', '−')}
      </AppText>
      <Button
        mode="accent"
        label={t(`taste.more.${taste}`)}
        disabled={level >= MAX_TASTE_LEVEL}
        style={styles.column}
        onPress={() => onChange(level + 1)}
      />
    </View>
  );
}

/** "To my taste", with the sugar and energy of `editedRecipe` beside those of `baseRecipe`. */
export function TasteControls({ draft, editedRecipe, baseRecipe, onChange }) {
  const styles = useStyles();
  const format = useFormat();
  const { t, language } = format;
  const { ingredientsById } = useUserState(selectBook);
  if (draft.lines.length === 0) return null;

  const [nutrition, baseNutrition] = [editedRecipe, baseRecipe].map((recipe) =>
    computeNutrition(
      { ...recipe, ingredients: omitRemovedLines(recipe.ingredients, ingredientsById) },
      ingredientsById,
    ),
  );
  const adjustableTastes = TASTES.filter((taste) =>
    canAdjustTaste(draft, taste, ingredientsById, language),
  );

  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Heading variant="titleSmall">
          {t(adjustableTastes.length > 0 ? 'taste.title' : 'nutrition.title')}
        </Heading>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('nutrition.perServing')}
        </AppText>
      </View>
      {adjustableTastes.map((taste) => (
        <TasteRow
          key={taste}
          taste={taste}
          level={draft.tasteLevels[taste]}
          onChange={(level) =>
            onChange(setTasteLevel(draft, taste, level, ingredientsById, format))
          }
        />
      ))}
      <View style={styles.figures}>
        {COMPARED_NUTRIENTS.map((nutrient) => (
          <View key={nutrient} style={[styles.column, styles.figure]}>
            <LiveText variant="labelLarge">{`${t(`nutrients.${nutrient}`)} ${formatNutrient(nutrition, nutrient, language)}`}</LiveText>
            {baseRecipe.ingredients.length > 0 && (
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('editor.originalAmount', {
                  amount: formatNutrient(baseNutrition, nutrient, language),
                })}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {!nutrition.isComplete && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('nutrition.incomplete')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10, padding: 14, borderRadius: CARD_RADIUS, backgroundColor: colors.surface },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  level: { minWidth: 36, textAlign: 'center' },
  column: { flex: 1 },
  figures: { flexDirection: 'row', gap: 36 },
  figure: { alignItems: 'center' },
}));
