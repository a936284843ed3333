import { StyleSheet } from 'react-native';

import { RecipePicture } from '../../components/Pictures.js';
import { Row } from '../../components/Row.js';
import { THUMBNAIL_SIZE } from '../../constants/layout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useRecipeStatus } from '../../hooks/useRecipeStatus.js';

export function RecipeRow({ recipe, ...rowProps }) {
  const { language } = useLocale();
  const { text } = useRecipeStatus(recipe);
  return (
    <Row
      leading={<RecipePicture imageAsset={recipe.imageAsset} style={styles.picture} />}
      title={recipe.name[language]}
      subtitle={text}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 10 },
});
