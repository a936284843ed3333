import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CARD_RADIUS, GUTTER } from '../constants/layout.js';
import { useLayout } from '../hooks/useLayout.js';
import { useLocale } from '../hooks/useLocale.js';
import { AppText } from './AppText.js';
import { RecipePicture } from './Pictures.js';
import { Touchable } from './Touchable.js';

const PICTURE_SIZE = 104;
const TILE_GAP = 10;
const NAME_MARGIN = 5;

// Room for two lines of a name, or three in smaller type for a longer name.
const NAME_HEIGHT = 39;
const MAX_TWO_LINE_NAME_LENGTH = 22;

const RecipeTile = memo(function RecipeTile({ recipe, width }) {
  const navigation = useNavigation();
  const name = recipe.name[useLocale().language];
  const isNameLong = name.length > MAX_TWO_LINE_NAME_LENGTH;
  return (
    <Touchable
      aria-label={name}
      style={[styles.tile, { width }]}
      onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
    >
      <RecipePicture imageAsset={recipe.imageAsset} style={styles.picture} />
      <AppText
        numberOfLines={isNameLong ? 3 : 2}
        style={[styles.name, isNameLong && styles.longName]}
      >
        {name}
      </AppText>
    </Touchable>
  );
});

/** The height of a strip, which does not depend on its recipes. */
export function useStripHeight() {
  return PICTURE_SIZE + NAME_MARGIN + Math.ceil(NAME_HEIGHT * useLayout().fontScale);
}

/** A horizontal list of recipes that extends into the gutters of its parent. */
export function RecipeStrip({ recipes, label }) {
  const { width, fontScale } = useLayout();
  const height = useStripHeight();
  const tileWidth = PICTURE_SIZE * Math.max(1, fontScale);
  const stride = tileWidth + TILE_GAP;
  const renderTile = useCallback(
    ({ item }) => <RecipeTile recipe={item} width={tileWidth} />,
    [tileWidth],
  );
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={label}
      data={recipes}
      renderItem={renderTile}
      getItemLayout={(data, index) => ({ index, length: stride, offset: GUTTER + index * stride })}
      initialNumToRender={Math.ceil(width / stride)}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { height }]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { paddingLeft: GUTTER, paddingRight: GUTTER - TILE_GAP },
  tile: { marginRight: TILE_GAP },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: CARD_RADIUS },
  name: { marginTop: NAME_MARGIN, fontSize: 13, lineHeight: 17, fontWeight: '500' },
  longName: { fontSize: 12, lineHeight: 13 },
});
