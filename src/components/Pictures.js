import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';

import { ingredientImages, recipeImages } from '../../assets/images/index.js';
import { THUMBNAIL_SIZE } from '../constants/layout.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { Icon } from './Icon.js';

/** Without a `label`, the picture is decorative. `style` sets its size and corners. */
export const RecipePicture = memo(function RecipePicture({ imageAsset, label = '', style }) {
  const styles = useStyles();
  return (
    <Image
      source={recipeImages[imageAsset]}
      recyclingKey={imageAsset}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit="cover"
      style={[styles.recipePicture, style]}
    />
  );
});

export const IngredientThumbnail = memo(function IngredientThumbnail({
  ingredient,
  size = THUMBNAIL_SIZE,
}) {
  const styles = useStyles();
  const sizeStyle = { width: size, height: size, borderRadius: size / 5 };
  if (ingredient.isOwn) {
    return (
      <View style={[styles.ownThumbnail, sizeStyle]}>
        <Icon name="ingredientsOutline" size={size / 2} color="onPrimaryContainer" />
      </View>
    );
  }
  return (
    <Image
      source={ingredientImages[ingredient.id]}
      recyclingKey={ingredient.id}
      accessibilityLabel=""
      style={[styles.thumbnail, sizeStyle]}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  recipePicture: { backgroundColor: colors.surfaceVariant },
  // The tint of a thumbnail is translucent, so that one file serves both themes.
  thumbnail: { backgroundColor: colors.background },
  ownThumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
