import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { splitIntoRows } from '../../components/Grid.js';
import { IngredientThumbnail } from '../../components/Pictures.js';
import { CheckMark } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Touchable } from '../../components/Touchable.js';
import { GUTTER } from '../../constants/layout.js';
import { useActions, useApp, useUserState, useViewState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectBarIds, selectBasicIds, selectIngredient } from '../../store/selectors.js';

// With this many ingredients, the bar no longer needs the offer.
const STOCKED_BAR_SIZE = 8;
const TILES_PER_COLUMN = 2;
const MIN_COLUMN_WIDTH = 130;

/** The offer starts with an empty bar. No tick starts or ends it, so nothing moves under a finger. */
function useIsOffered() {
  const { getState } = useApp();
  const offersBasics = useViewState((view) => view.offersBasics);
  const updateView = useViewState((view) => view.updateView);

  useFocusEffect(
    useCallback(() => {
      const barSize = selectBarIds(getState()).size;
      if (barSize === 0 || barSize >= STOCKED_BAR_SIZE) updateView({ offersBasics: barSize === 0 });
    }, [getState, updateView]),
  );
  return offersBasics;
}

const BasicTile = memo(function BasicTile({ id }) {
  const styles = useStyles();
  const { language } = useLocale();
  const { setInBar } = useActions();
  const ingredient = useUserState((state) => selectIngredient(state, id));
  const isInBar = useUserState((state) => selectBarIds(state).has(id));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isInBar}
      style={[styles.tile, isInBar && styles.ownedTile]}
      onPress={() => setInBar([id], !isInBar)}
    >
      <IngredientThumbnail ingredient={ingredient} size={38} />
      <AppText variant="labelLarge" style={styles.name}>
        {ingredient.name[language]}
      </AppText>
      <CheckMark isChecked={isInBar} />
    </Touchable>
  );
});

export function KitchenBasics() {
  const styles = useStyles();
  const { t } = useLocale();
  const { width } = useLayout();
  const basicIds = useUserState(selectBasicIds);
  if (!useIsOffered()) return null;

  const renderColumn = ({ item: ids }) => (
    <View style={styles.column}>
      {ids.map((id) => (
        <BasicTile key={id} id={id} />
      ))}
    </View>
  );
  return (
    <Section title={t('bar.basics')} caption={t('bar.basicsHint')} style={styles.section}>
      <FlatList
        horizontal
        role="group"
        aria-label={t('bar.basics')}
        data={splitIntoRows(basicIds, TILES_PER_COLUMN)}
        renderItem={renderColumn}
        initialNumToRender={Math.ceil(width / MIN_COLUMN_WIDTH)}
        keyboardShouldPersistTaps="handled"
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { paddingVertical: 6 },
  list: { marginHorizontal: -GUTTER },
  content: { gap: 8, paddingHorizontal: GUTTER },
  column: { gap: 8 },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 5,
    paddingRight: 8,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  ownedTile: { backgroundColor: colors.secondaryContainer },
  name: { flexGrow: 1, fontWeight: '500' },
}));
