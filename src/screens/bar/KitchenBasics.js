import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup.js';
import { useActions, useApp, useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectBarIds, selectBasicIds, selectBook } from '../../store/selectors.js';

// With this many ingredients, the bar no longer needs the offer.
const STOCKED_BAR_SIZE = 8;

/** The offer starts with an empty bar. It ends only out of view, so that nothing moves under a tick. */
function useIsOffered(barSize) {
  const app = useApp();
  const [isOffered, setIsOffered] = useState(barSize === 0);
  if (barSize === 0 && !isOffered) setIsOffered(true);

  useFocusEffect(
    useCallback(() => {
      return function endOfferOnBlur() {
        if (selectBarIds(app.getState()).size >= STOCKED_BAR_SIZE) setIsOffered(false);
      };
    }, [app]),
  );
  return isOffered;
}

export function KitchenBasics() {
  const { t, language } = useLocale();
  const { setInBar } = useActions();
  const { ingredientsById } = useUserState(selectBook);
  const barIds = useUserState(selectBarIds);
  const basicIds = useUserState(selectBasicIds);
  const handleToggle = useCallback((id, isInBar) => setInBar([id], isInBar), [setInBar]);
  if (!useIsOffered(barIds.size)) return null;

  return (
    <View style={styles.basics}>
      <ChipGroup
        title={t('bar.basics')}
        hint={t('bar.basicsHint')}
        values={basicIds}
        selectedValues={[...barIds]}
        getLabel={(id) => ingredientsById.get(id).name[language]}
        onToggle={handleToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({ basics: { paddingVertical: 6 } });
