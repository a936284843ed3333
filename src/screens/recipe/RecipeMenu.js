import { useNavigation } from '@react-navigation/native';

import { MenuDialog } from '../../components/MenuDialog.js';
import { resolveServingLines } from '../../domain/lines.js';
import { formatRecipeText } from '../../domain/shareText.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useLocale.js';
import { useShareText } from '../../hooks/useShareText.js';
import { selectMatch } from '../../store/selectors.js';

export function RecipeMenu({ recipe, shownRecipe, servings, onDismiss }) {
  const format = useFormat();
  const { t, language } = format;
  const navigation = useNavigation();
  const shareText = useShareText();
  const { addToParty, deleteOwnRecipe } = useActions();
  const match = useUserState(selectMatch);

  function shareRecipe() {
    const lines = resolveServingLines(shownRecipe, servings, match);
    shareText(formatRecipeText(shownRecipe, lines, servings, format));
  }

  function copyRecipe() {
    navigation.navigate('NewRecipe', {
      from: recipe.id,
      version: shownRecipe === recipe ? 'mine' : 'original',
    });
  }

  function planRecipe() {
    addToParty(recipe.id);
    navigation.navigate('Party');
  }

  function deleteRecipe() {
    navigation.goBack();
    deleteOwnRecipe(recipe.id);
  }

  const items = [
    { icon: 'share', label: t('recipe.share'), onPress: shareRecipe },
    { icon: 'copy', label: t('recipe.copy'), onPress: copyRecipe },
    { icon: 'party', label: t('recipe.addToParty'), onPress: planRecipe },
    recipe.isOwn && {
      icon: 'delete',
      color: 'error',
      label: t('recipe.delete'),
      onPress: deleteRecipe,
    },
  ];
  return <MenuDialog title={recipe.name[language]} items={items} onDismiss={onDismiss} />;
}
