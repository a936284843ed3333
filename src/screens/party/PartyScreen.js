import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen, ScreenFooter, ScrollColumn } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Section } from '../../components/Section.js';
import { UnitSwitch } from '../../components/UnitSwitch.js';
import { formatMenuText } from '../../domain/shareText.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useShareText } from '../../hooks/useShareText.js';
import { selectPartyPlan } from '../../store/selectors.js';
import { DrinkPicker } from './DrinkPicker.js';
import { PartyAmounts } from './PartyAmounts.js';
import { PartyDrink } from './PartyDrink.js';

export function PartyScreen() {
  const locale = useLocale();
  const { t } = locale;
  const shareText = useShareText();
  const [isPicking, setIsPicking] = useState(false);
  const plan = useUserState(selectPartyPlan);
  // A changed glass count paints first; the long lists of amounts follow.
  const deferredPlan = useDeferredValue(plan);
  const hasDrinks = plan.batches.length > 0;
  const addDrinkProps = {
    icon: 'add',
    label: t('party.addDrink'),
    onPress: () => setIsPicking(true),
  };

  return (
    <Screen>
      <ScreenHeader title={t('party.title')}>
        <View style={styles.unitSwitch}>{hasDrinks && <UnitSwitch />}</View>
      </ScreenHeader>
      <ScrollColumn>
        {hasDrinks ? (
          <>
            <Section
              title={t('party.drinks')}
              caption={t('party.glassCount', { count: plan.glassCount })}
            >
              {plan.batches.map(({ recipe, glasses }) => (
                <PartyDrink key={recipe.id} recipe={recipe} glasses={glasses} />
              ))}
              <Button mode="tonal" {...addDrinkProps} />
            </Section>
            <PartyAmounts plan={deferredPlan} />
          </>
        ) : (
          <EmptyState icon="party" title={t('party.emptyTitle')} text={t('party.emptyText')} />
        )}
      </ScrollColumn>
      <ScreenFooter>
        {hasDrinks ? (
          <Button
            isLarge
            icon="share"
            label={t('party.shareMenu')}
            style={styles.mainButton}
            onPress={() => shareText(formatMenuText(plan.batches, locale))}
          />
        ) : (
          <Button isLarge style={styles.mainButton} {...addDrinkProps} />
        )}
      </ScreenFooter>
      {isPicking && <DrinkPicker batches={plan.batches} onDismiss={() => setIsPicking(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  unitSwitch: { marginRight: 12 },
  mainButton: { flexGrow: 1 },
});
