import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvoidNotice } from '../../components/AvoidNotice.js';
import { Button } from '../../components/Button.js';
import { ContainsLine } from '../../components/ContainsLine.js';
import { Deferred } from '../../components/Deferred.js';
import { Screen, ScreenFooter, ScrollColumn } from '../../components/Screen.js';
import { StepList } from '../../components/StepList.js';
import { getRecipeVersion } from '../../domain/book.js';
import { resolveLines } from '../../domain/lines.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectLiveRecord, selectMatch } from '../../store/selectors.js';
import { NutritionTable } from './NutritionTable.js';
import { RecipeExtras } from './RecipeExtras.js';
import { RecipeHeader } from './RecipeHeader.js';
import { RecipeIngredients } from './RecipeIngredients.js';
import { RecipeMenu } from './RecipeMenu.js';
import { RecipeSummary } from './RecipeSummary.js';

// The scroll offset at which the name has left the screen and moves into the header.
const COLLAPSE_OFFSET = 120;

/** Returns the version shown and its setter. Saving an adaptation selects My version again. */
function useShownVersion(recipeId) {
  const adaptation = useUserState((state) => selectLiveRecord(state, 'adaptations', recipeId));
  const [hiddenAdaptation, setHiddenAdaptation] = useState(null);
  const version = adaptation && adaptation === hiddenAdaptation ? 'original' : 'mine';
  return [
    version,
    (newVersion) => setHiddenAdaptation(newVersion === 'original' ? adaptation : null),
  ];
}

export function RecipeDetail({ recipe }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const match = useUserState(selectMatch);
  const [version, setVersion] = useShownVersion(recipe.id);
  const [chosenServings, setChosenServings] = useState(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  const shownRecipe = getRecipeVersion(recipe, version);
  const servings = chosenServings ?? recipe.baseServings;
  const lines = useMemo(() => resolveLines(shownRecipe.ingredients, match), [shownRecipe, match]);

  const header = (
    <>
      <RecipeHeader
        recipe={recipe}
        isCollapsed={isScrolled && !isWide}
        onMenuToggle={setIsMenuOpen}
      />
      {isMenuOpen && (
        <RecipeMenu
          recipe={recipe}
          shownRecipe={shownRecipe}
          servings={servings}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
  const summary = (
    <View>
      <RecipeSummary recipe={recipe} showsOriginal={version === 'original'} />
      <ContainsLine lines={lines} />
    </View>
  );
  const method = (
    <>
      <RecipeIngredients
        lines={lines}
        baseServings={recipe.baseServings}
        version={recipe.original ? version : null}
        servings={servings}
        onVersionChange={setVersion}
        onServingsChange={setChosenServings}
      />
      <Deferred>
        <StepList steps={shownRecipe.steps} lines={lines} />
      </Deferred>
    </>
  );
  const nutrition = <NutritionTable recipe={shownRecipe} lines={lines} />;
  const footer = (
    <ScreenFooter>
      <Button
        isLarge
        icon="play"
        label={t('recipe.startMixing')}
        style={styles.fill}
        onPress={() => navigation.navigate('Cook', { id: recipe.id, servings, version })}
      />
    </ScreenFooter>
  );

  if (isWide) {
    return (
      <Screen>
        {header}
        <View style={styles.columns}>
          <View style={styles.sideColumn}>
            <ScrollColumn contentStyle={styles.sideContent}>
              {summary}
              {nutrition}
            </ScrollColumn>
          </View>
          <View style={styles.mainColumn}>
            <ScrollColumn>
              <AvoidNotice lines={lines} />
              {method}
              <Deferred>
                <RecipeExtras recipe={recipe} />
              </Deferred>
            </ScrollColumn>
            {footer}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen>
      {header}
      <ScrollColumn
        contentStyle={styles.content}
        scrollEventThrottle={50}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        <AvoidNotice lines={lines} />
        {summary}
        {method}
        <Deferred>
          {nutrition}
          <RecipeExtras recipe={recipe} />
        </Deferred>
      </ScrollColumn>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 16 },
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1180,
    paddingHorizontal: 8,
  },
  sideColumn: { flex: 5 },
  sideContent: { gap: 8 },
  mainColumn: { flex: 7 },
});
