import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from '../../components/AppText.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { Section } from '../../components/Section.js';
import { ServingsStepper } from '../../components/Stepper.js';
import { TextField } from '../../components/TextField.js';
import { MAX_PREP_MINUTES, MAX_REST_MINUTES } from '../../constants/limits.js';
import { DIFFICULTIES, GLASSES, STYLES, TEMPERATURES } from '../../constants/vocabulary.js';
import { getPictureForGlass, listRecipesInGlass } from '../../domain/pictures.js';
import { toggleValue } from '../../domain/filters.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectCatalogue } from '../../store/selectors.js';
import { STYLE_COLORS } from '../../theme.js';
import { PicturePicker } from './PicturePicker.js';

/** The fields that only an own recipe has. */
export const DetailFields = memo(function DetailFields({
  details,
  prepError,
  restError,
  onUpdate,
}) {
  const { t } = useLocale();
  const catalogueRecipes = useUserState(selectCatalogue).recipes;

  const getChoiceProps = (facet, values, field) => ({
    isExclusive: true,
    title: t(`facets.${facet}`),
    values,
    selectedValues: [details[field]],
    getLabel: (value) => t(`${facet}.${value}`),
    onToggle: (value) => onUpdate({ [field]: value }),
  });

  return (
    <Section title={t('editor.details')} style={styles.section}>
      <View style={styles.servings}>
        <Heading level={3} variant="labelLarge">
          {t('editor.servings')}
        </Heading>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('editor.servingsHint')}
        </AppText>
        <ServingsStepper
          servings={details.baseServings}
          onChange={(baseServings) => onUpdate({ baseServings })}
        />
      </View>
      <View style={styles.times}>
        <TextField
          label={t('editor.prepMinutes')}
          inputMode="numeric"
          value={details.prepMinutes}
          error={prepError && t('common.wholeNumberRange', { min: 1, max: MAX_PREP_MINUTES })}
          style={styles.time}
          onChangeText={(prepMinutes) => onUpdate({ prepMinutes })}
        />
        <TextField
          label={t('editor.restMinutes')}
          inputMode="numeric"
          value={details.restMinutes}
          error={restError && t('common.wholeNumberRange', { min: 0, max: MAX_REST_MINUTES })}
          style={styles.time}
          onChangeText={(restMinutes) => onUpdate({ restMinutes })}
        />
      </View>
      <ChipGroup
        title={t('facets.styles')}
        values={STYLES}
        tints={STYLE_COLORS}
        selectedValues={details.styles}
        getLabel={(style) => t(`styles.${style}`)}
        onToggle={(style) => onUpdate({ styles: toggleValue(details.styles, style) })}
      />
      <ChipGroup {...getChoiceProps('temperatures', TEMPERATURES, 'temperature')} />
      <ChipGroup {...getChoiceProps('difficulties', DIFFICULTIES, 'difficulty')} />
      <ChipGroup
        {...getChoiceProps('glasses', GLASSES, 'glass')}
        onToggle={(glass) =>
          onUpdate({
            glass,
            imageAsset: getPictureForGlass(catalogueRecipes, glass, details.imageAsset),
          })
        }
      />
      <PicturePicker
        key={details.glass}
        recipes={listRecipesInGlass(catalogueRecipes, details.glass)}
        selectedAsset={details.imageAsset}
        onChange={(imageAsset) => onUpdate({ imageAsset })}
      />
    </Section>
  );
});

const styles = StyleSheet.create({
  section: { gap: 14 },
  servings: { alignItems: 'flex-start', gap: 4 },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  time: { flexGrow: 1, flexBasis: 130 },
});
