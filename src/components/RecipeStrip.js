import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CARD_RADIUS, GUTTER } from '../constants/layout.js';
import { useLayout } from '../hooks/useLayout.js';
import { useLocale } from '../hooks/useLocale.js';
import { AppText } from './AppText.js';
import { RecipePicture } from './Pictures.js';
import { Touchable } from './Touchable.js';

const TILE_WIDTH = 104;
const TILE_GAP = 10;
const TILE_STRIDE = TILE_WIDTH + TILE_GAP;
const NAME_MARGIN = 5;
const NAME_LINE_HEIGHT = 17;
const NAME_LINE_COUNT = 2;

const RecipeTile = memo(function RecipeTile({ recipe }) {
  const navigation = useNavigation();
  const name = recipe.name[useLocale().language];
  return (
    <Touchable
      aria-label={name}
      style={styles.tile}
      onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
    >
      <RecipePicture imageAsset={recipe.imageAsset} style={styles.picture} />
      <AppText numberOfLines={NAME_LINE_COUNT} style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
});

const renderTile = ({ item }) => <RecipeTile recipe={item} />;
const getTileLayout = (recipes, index) => ({
  index,
  length: TILE_STRIDE,
  offset: GUTTER + index * TILE_STRIDE,
});

/** The height of a strip, which does not depend on its recipes. */
export function useStripHeight() {
  return (
    TILE_WIDTH + NAME_MARGIN + Math.ceil(NAME_LINE_COUNT * NAME_LINE_HEIGHT * useLayout().fontScale)
  );
}

/** A horizontal list of recipes that extends into the gutters of its parent. */
export function RecipeStrip({ recipes, label }) {
  const { width } = useLayout();
  const height = useStripHeight();
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={label}
      data={recipes}
      renderItem={renderTile}
      getItemLayout={getTileLayout}
      initialNumToRender={Math.ceil(width / TILE_STRIDE)}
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
  tile: { width: TILE_WIDTH, marginRight: TILE_GAP },
  picture: { width: TILE_WIDTH, height: TILE_WIDTH, borderRadius: CARD_RADIUS },
  name: { marginTop: NAME_MARGIN, fontSize: 13, lineHeight: NAME_LINE_HEIGHT, fontWeight: '500' },
});
