import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { AvoidNotice } from '../../components/AvoidNotice.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { NotFound } from '../../components/NotFound.js';
import { OmittedNote } from '../../components/OmittedNote.js';
import { Screen, ScreenFooter, ScrollColumn } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { MAX_SERVINGS } from '../../constants/limits.js';
import { getRecipeVersion } from '../../domain/book.js';
import { parseWholeNumber } from '../../domain/draft.js';
import { resolveServingLines } from '../../domain/lines.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useUserState, useViewState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { selectMatch, selectRecipe } from '../../store/selectors.js';
import { StepIngredients } from './StepIngredients.js';
import { StepProgress } from './StepProgress.js';
import { StepTimers } from './StepTimers.js';

// The window area that one character of the largest type needs; a longer step drops a size.
const AREA_PER_DISPLAY_CHARACTER = 4200;

const MIN_AWAKE_HINT_WIDTH = 350;

function CookMode({ recipe, servings }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { isWide, textWidth, height } = useLayout();
  const match = useUserState(selectMatch);
  const removeFinishedTimers = useViewState((view) => view.removeFinishedTimers);
  const scrollRef = useRef(null);
  const [stepIndex, setStepIndex] = useState(0);
  const lines = useMemo(
    () => resolveServingLines(recipe, servings, match),
    [recipe, servings, match],
  );

  const step = recipe.steps[stepIndex];
  const stepText = step[language];
  const isLastStep = stepIndex === recipe.steps.length - 1;
  const fitsDisplayType = stepText.length * AREA_PER_DISPLAY_CHARACTER <= textWidth * height;

  useScreenAwake();
  useAnnouncement(
    `${t('cook.progress', { step: stepIndex + 1, total: recipe.steps.length })}. ${stepText}`,
  );

  function finishMixing() {
    removeFinishedTimers(recipe.id);
    navigation.popTo('Recipe', { id: recipe.id });
  }

  function goToStep(newIndex) {
    setStepIndex(newIndex);
    scrollRef.current.scrollTo({ y: 0, animated: false });
    impactAsync(ImpactFeedbackStyle.Light);
  }

  return (
    <Screen>
      <ScreenHeader isModal title={recipe.name[language]}>
        {textWidth >= MIN_AWAKE_HINT_WIDTH && (
          <View style={styles.awakeHint}>
            <Icon name="sun" size={16} color="onSurfaceVariant" />
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('cook.screenStaysOn')}
            </AppText>
          </View>
        )}
      </ScreenHeader>
      <ScrollColumn ref={scrollRef} contentStyle={isWide && styles.wideContent}>
        <StepProgress recipe={recipe} stepIndex={stepIndex} servings={servings} />
        <View style={[styles.step, isWide && styles.wideStep]}>
          <AppText
            accessibilityLiveRegion="polite"
            variant={fitsDisplayType ? 'displaySmall' : 'headlineSmall'}
          >
            {stepText}
          </AppText>
          <OmittedNote step={step} lines={lines} variant="titleMedium" />
          {stepIndex === 0 && <AvoidNotice lines={lines} />}
          <StepTimers recipe={recipe} stepIndex={stepIndex} />
          <StepIngredients step={step} steps={recipe.steps} lines={lines} servings={servings} />
        </View>
      </ScrollColumn>
      <ScreenFooter>
        <Button
          isLarge
          mode="tonal"
          icon="back"
          label={t('cook.back')}
          disabled={stepIndex === 0}
          style={styles.backButton}
          onPress={() => goToStep(stepIndex - 1)}
        />
        <Button
          isLarge
          trailingIcon={isLastStep ? 'check' : 'forward'}
          label={t(isLastStep ? 'cook.finish' : 'cook.next')}
          style={styles.nextButton}
          onPress={() => (isLastStep ? finishMixing() : goToStep(stepIndex + 1))}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function CookScreen({ route }) {
  const { id, version, servings } = route.params;
  const recipe = useUserState((state) => selectRecipe(state, id));
  if (!recipe) return <NotFound />;

  const shownRecipe = getRecipeVersion(recipe, version);
  return (
    <CookMode
      // A sync can change the step count while the screen is open.
      key={`${id}:${shownRecipe.steps.length}`}
      recipe={shownRecipe}
      servings={parseWholeNumber(String(servings), 1, MAX_SERVINGS) ?? recipe.baseServings}
    />
  );
}

const styles = StyleSheet.create({
  awakeHint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,

    paddingLeft: 8,
    paddingRight: 12,
  },
  wideContent: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 32,
    maxWidth: 1080,
    paddingHorizontal: 24,
  },
  step: { gap: 16 },
  wideStep: { flex: 3 },
  backButton: { flexGrow: 1, minHeight: 64, borderRadius: 32 },
  nextButton: { flexGrow: 2, minHeight: 64, borderRadius: 32 },
});
