import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { Deferred, DeferredTail } from '../../components/Deferred.js';
import { IngredientChips } from '../../components/IngredientChips.js';
import { ScreenFooter, ScrollColumn } from '../../components/Screen.js';
import {
  DIFFICULTIES,
  GLASSES,
  MOODS,
  OCCASIONS,
  SEASONS,
  TEMPERATURES,
} from '../../constants/vocabulary.js';
import { CONDITIONS, EMPTY_FILTERS, toggleFilterValue } from '../../domain/filters.js';
import { useViewState } from '../../hooks/useApp.js';
import { useDiscoverRecipes } from '../../hooks/useDiscoverRecipes.js';
import { useLocale } from '../../hooks/useLocale.js';
import { BottomSheet } from './BottomSheet.js';
import { PrepTimeSlider } from './PrepTimeSlider.js';

const VALUES_BY_FACET = {
  conditions: CONDITIONS,
  temperatures: TEMPERATURES,
  moods: MOODS,
  seasons: SEASONS,
  occasions: OCCASIONS,
  glasses: GLASSES,
  difficulties: DIFFICULTIES,
};

const FIRST_SCREEN_FACET_COUNT = 5;

const FacetChips = memo(function FacetChips({ facet, selectedValues, onToggle }) {
  const { t } = useLocale();
  const handleToggle = useCallback((value) => onToggle(facet, value), [facet, onToggle]);
  return (
    <ChipGroup
      title={t(`facets.${facet}`)}
      values={VALUES_BY_FACET[facet]}
      selectedValues={selectedValues}
      getLabel={(value) => t(`${facet}.${value}`)}
      onToggle={handleToggle}
    />
  );
});

export function FilterSheet({ navigation }) {
  const { t } = useLocale();
  const updateView = useViewState((view) => view.updateView);
  const [filters, setFilters] = useState(useViewState((view) => view.filters));
  const { recipes } = useDiscoverRecipes(filters);

  const toggleValue = useCallback(
    (facet, value) => setFilters((current) => toggleFilterValue(current, facet, value)),
    [],
  );
  const setMaxPrepMinutes = useCallback(
    (maxPrepMinutes) => setFilters((current) => ({ ...current, maxPrepMinutes })),
    [],
  );

  function applyFilters() {
    updateView({ filters });
    navigation.goBack();
  }

  const facetGroups = Object.keys(VALUES_BY_FACET).map((facet) => (
    <FacetChips key={facet} facet={facet} selectedValues={filters[facet]} onToggle={toggleValue} />
  ));
  return (
    <BottomSheet title={t('filters.title')} onDismiss={navigation.goBack}>
      <ScrollColumn contentStyle={styles.content}>
        <DeferredTail items={facetGroups} initialCount={FIRST_SCREEN_FACET_COUNT} />
        <Deferred>
          <PrepTimeSlider minutes={filters.maxPrepMinutes} onChange={setMaxPrepMinutes} />
          <IngredientChips
            title={t('facets.ingredientIds')}
            hint={t('filters.ingredientsHint')}
            ingredientIds={filters.ingredientIds}
            onToggle={(id) => toggleValue('ingredientIds', id)}
          />
        </Deferred>
      </ScrollColumn>
      <ScreenFooter>
        <Button
          isLarge
          mode="outlined"
          label={t('common.reset')}
          style={styles.reset}
          onPress={() => setFilters(EMPTY_FILTERS)}
        />
        <Button
          isLarge
          label={t('filters.apply', { count: recipes.length })}
          style={styles.apply}
          onPress={applyFilters}
        />
      </ScreenFooter>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
  reset: { flexGrow: 1 },
  apply: { flexGrow: 3 },
});
