import { StyleSheet } from 'react-native';

import { AvoidNotice } from '../../components/AvoidNotice.js';
import { Button } from '../../components/Button.js';
import { LineList } from '../../components/LineList.js';
import { NotFound } from '../../components/NotFound.js';
import { Notice } from '../../components/Notice.js';
import { Screen, ScreenFooter, ScrollColumn } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Section } from '../../components/Section.js';
import { StepList } from '../../components/StepList.js';
import { UnitSwitch } from '../../components/UnitSwitch.js';
import { resolveLines } from '../../domain/lines.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectIngredient, selectMatch } from '../../store/selectors.js';

export function HomemadeScreen({ route, navigation }) {
  const { t, language } = useLocale();
  const { moveToBar } = useActions();
  const ingredient = useUserState((state) => selectIngredient(state, route.params.id));
  const match = useUserState(selectMatch);
  if (!ingredient?.homemade) return <NotFound />;

  const { homemade } = ingredient;
  const name = ingredient.name[language];
  const lines = resolveLines(homemade.ingredients, match);

  function finishSyrup() {
    moveToBar(ingredient.id, name);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={name} subtitle={t('homemade.title')} />
      <ScrollColumn>
        <AvoidNotice lines={lines} />
        <Section title={t('recipe.ingredients')} action={<UnitSwitch />}>
          <LineList lines={lines} />
        </Section>
        <StepList steps={homemade.steps} lines={lines} />
        <Notice
          tone="hint"
          icon="clock"
          text={t('homemade.keeps', { count: homemade.keepsDays })}
        />
      </ScrollColumn>
      <ScreenFooter>
        <Button
          isLarge
          icon="check"
          label={t('homemade.madeIt')}
          style={styles.button}
          onPress={finishSyrup}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
