import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip.js';
import { Notice } from '../../components/Notice.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { GUTTER } from '../../constants/layout.js';
import { STYLES } from '../../constants/vocabulary.js';
import { useUserState, useViewState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectBarIds } from '../../store/selectors.js';
import { STYLE_COLORS } from '../../theme.js';
import { ResultsBar } from './ResultsBar.js';
import { SurpriseButton } from './SurpriseButton.js';

const SEGMENTS = ['all', 'favourites'];
const SEGMENTS_WIDTH = 156;

const StyleChips = memo(function StyleChips() {
  const { t } = useLocale();
  const selectedStyles = useViewState((view) => view.filters.styles);
  const toggleStyle = useViewState((view) => view.toggleStyle);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('facets.styles')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {STYLES.map((style) => (
        <Chip
          key={style}
          value={style}
          label={t(`styles.${style}`)}
          tint={STYLE_COLORS[style]}
          isSelected={selectedStyles.includes(style)}
          onToggle={toggleStyle}
        />
      ))}
    </ScrollView>
  );
});

const SegmentSwitch = memo(function SegmentSwitch() {
  const { t } = useLocale();
  const { fontScale } = useLayout();
  const segment = useViewState((view) => view.segment);
  const updateView = useViewState((view) => view.updateView);
  return (
    <SegmentedControl
      isFullWidth
      label={t('discover.show')}
      values={SEGMENTS}
      selectedValue={segment}
      getLabel={(value) => t(`segments.${value}`)}
      onChange={(value) => updateView({ segment: value })}
      style={[styles.segments, { flexBasis: SEGMENTS_WIDTH * fontScale }]}
    />
  );
});

function AvoidedNotice({ count }) {
  const { t } = useLocale();
  const showsAvoided = useViewState((view) => view.showsAvoided);
  const updateView = useViewState((view) => view.updateView);
  const action = {
    label: t(showsAvoided ? 'discover.hideAvoided' : 'discover.showAvoided'),
    onPress: () => updateView({ showsAvoided: !showsAvoided }),
  };
  const text = t(showsAvoided ? 'discover.avoidedShown' : 'discover.avoidedHidden', { count });
  return <Notice icon="avoid" text={text} actions={[action]} style={styles.notice} />;
}

const EmptyBarHint = memo(function EmptyBarHint() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isBarEmpty = useUserState((state) => selectBarIds(state).size === 0);
  const isBrowsingAll = useViewState((view) => view.query === '' && view.segment === 'all');
  if (!isBarEmpty || !isBrowsingAll) return null;
  const action = { label: t('discover.startBar'), onPress: () => navigation.navigate('Bar') };
  return (
    <Notice
      tone="hint"
      icon="barOutline"
      text={t('discover.emptyBarHint')}
      actions={[action]}
      style={styles.notice}
    />
  );
});

export function DiscoverHeader({ recipes, avoidedCount }) {
  const { isWide } = useLayout();
  return (
    <View style={styles.header}>
      <View style={[styles.controls, isWide && styles.wideControls]}>
        <StyleChips />
        <View style={[styles.row, isWide && styles.wideRow]}>
          <SegmentSwitch />
          <SurpriseButton recipes={recipes} />
        </View>
      </View>
      <ResultsBar count={recipes.length} />
      {avoidedCount > 0 && <AvoidedNotice count={avoidedCount} />}
      {recipes.length > 0 && <EmptyBarHint />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER },
  controls: { gap: 4 },
  wideControls: { flexDirection: 'row', gap: 24, paddingTop: 6 },
  chipScroller: { marginHorizontal: -GUTTER },
  chips: { gap: 6, paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  wideRow: { width: '45%' },
  segments: { flexGrow: 3 },
  notice: { marginBottom: 12 },
});
