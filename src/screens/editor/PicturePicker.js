import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { Heading } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { RecipePicture } from '../../components/Pictures.js';
import { Touchable } from '../../components/Touchable.js';
import { CARD_RADIUS, GUTTER } from '../../constants/layout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

/** Picks one of the pictures of `recipes`. The one selected on opening comes first. */
export function PicturePicker({ recipes, selectedAsset, onChange }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const isSelected = (recipe) => recipe.imageAsset === selectedAsset;
  const [orderedRecipes] = useState(() => [
    ...recipes.filter(isSelected),
    ...recipes.filter((recipe) => !isSelected(recipe)),
  ]);

  const renderPicture = ({ item: recipe }) => (
    <Touchable
      role="radio"
      aria-checked={isSelected(recipe)}
      aria-label={t('editor.pictureOf', { name: recipe.name[language] })}
      onPress={() => onChange(recipe.imageAsset)}
    >
      <RecipePicture imageAsset={recipe.imageAsset} style={styles.picture} />
      {isSelected(recipe) && (
        <View style={styles.selection}>
          <View style={styles.checkMark}>
            <Icon name="checkCircle" color="primary" />
          </View>
        </View>
      )}
    </Touchable>
  );

  return (
    <View role="radiogroup" aria-label={t('editor.picture')} style={styles.picker}>
      <Heading level={3} variant="labelLarge">
        {t('editor.picture')}
      </Heading>
      <FlatList
        horizontal
        data={orderedRecipes}
        renderItem={renderPicture}
        initialNumToRender={7}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: 8 },
  list: { marginHorizontal: -GUTTER },
  content: { gap: 8, paddingHorizontal: GUTTER },
  picture: { width: 96, height: 96, borderRadius: CARD_RADIUS },
  selection: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'flex-end',
    padding: 2,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: CARD_RADIUS,
  },
  checkMark: { borderRadius: 12, backgroundColor: colors.background },
}));
