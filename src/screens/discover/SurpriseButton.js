import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { pickSurprise } from '../../domain/surprise.js';
import { useUserState, useViewState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectMatch } from '../../store/selectors.js';

export function SurpriseButton({ recipes }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const match = useUserState(selectMatch);
  const previousPickId = useViewState((view) => view.previousPickId);
  const updateView = useViewState((view) => view.updateView);
  const showMessage = useViewState((view) => view.showMessage);

  function openSurprise() {
    const recipe = pickSurprise(recipes, match, previousPickId, Math.random());
    if (!recipe) {
      showMessage({ textKey: 'discover.nothingToPick' });
      return;
    }
    updateView({ previousPickId: recipe.id });
    navigation.navigate('Recipe', { id: recipe.id });
  }

  return (
    <Button
      mode="tonal"
      icon="dice"
      label={t('discover.surprise')}
      onPress={openSurprise}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
