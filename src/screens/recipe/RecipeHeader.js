import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../components/Button.js';
import { RecipePicture } from '../../components/Pictures.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useFavouriteToggle } from '../../hooks/useFavouriteToggle.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';

const MIN_LABELLED_WIDTH = 375;

export const RecipeHeader = memo(function RecipeHeader({ recipe, isCollapsed, onMenuToggle }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const hasRoom = useLayout().textWidth >= MIN_LABELLED_WIDTH;
  const favouriteToggle = useFavouriteToggle(recipe.id);

  const openScreen = (screenName) => navigation.navigate(screenName, { id: recipe.id });
  const actions = [
    { label: t('recipe.favourite'), ...favouriteToggle },
    { label: t('recipe.editNote'), icon: 'noteEdit', onPress: () => openScreen('Note') },
    recipe.isOwn
      ? { label: t('common.edit'), icon: 'edit', onPress: () => openScreen('EditRecipe') }
      : { label: t('recipe.adapt'), icon: 'adapt', onPress: () => openScreen('EditRecipe') },
  ];

  return (
    <ScreenHeader
      title={isCollapsed ? recipe.name[language] : null}
      leading={
        isCollapsed &&
        hasRoom && <RecipePicture imageAsset={recipe.imageAsset} style={styles.picture} />
      }
    >
      {actions.map((action) =>
        hasRoom && !isCollapsed ? (
          <Button key={action.label} mode="text" style={styles.labelledAction} {...action} />
        ) : (
          <IconButton key={action.label} color="primary" {...action} />
        ),
      )}
      <IconButton icon="more" label={t('recipe.moreActions')} onPress={() => onMenuToggle(true)} />
    </ScreenHeader>
  );
});

const styles = StyleSheet.create({
  picture: { width: 36, height: 36, marginRight: 10, borderRadius: 10 },
  labelledAction: { gap: 4, paddingHorizontal: 6 },
});
