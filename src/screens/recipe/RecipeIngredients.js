import { StyleSheet, View } from 'react-native';

import { AddMissingButton } from '../../components/AddMissingButton.js';
import { LineList } from '../../components/LineList.js';
import { Section } from '../../components/Section.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { ServingsStepper } from '../../components/Stepper.js';
import { UnitSwitch } from '../../components/UnitSwitch.js';
import { GUTTER } from '../../constants/layout.js';
import { listMissingIngredients } from '../../domain/lines.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';

const FIRST_SCREEN_LINE_COUNT = 4;
const VERSION_TEXT_KEYS = { original: 'recipe.original', mine: 'recipe.myVersion' };

/** `version` is null for a recipe without an adaptation. */
export function RecipeIngredients({
  lines,
  baseServings,
  version,
  servings,
  onVersionChange,
  onServingsChange,
}) {
  const { t } = useLocale();
  const { isWide } = useLayout();

  const versionSwitch = version && (
    <SegmentedControl
      label={t('recipe.version')}
      values={Object.keys(VERSION_TEXT_KEYS)}
      selectedValue={version}
      getLabel={(value) => t(VERSION_TEXT_KEYS[value])}
      onChange={onVersionChange}
    />
  );
  return (
    <Section title={t('recipe.ingredients')} action={versionSwitch}>
      <View style={styles.controls}>
        <ServingsStepper servings={servings} onChange={onServingsChange} />
        <UnitSwitch />
      </View>
      <LineList
        lines={lines}
        scale={servings / baseServings}
        label={t('recipe.ingredients')}
        initialCount={isWide ? undefined : FIRST_SCREEN_LINE_COUNT}
        isInset={isWide}
        style={!isWide && styles.fullBleedRows}
      />
      <AddMissingButton ingredients={listMissingIngredients(lines)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  fullBleedRows: { marginHorizontal: -GUTTER, borderRadius: 0 },
});
