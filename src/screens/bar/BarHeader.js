import { memo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { TabHeader } from '../../components/ScreenHeader.js';
import { CARD_RADIUS, GUTTER } from '../../constants/layout.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useApp, useUserState, useViewState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectBarIds, selectMatch } from '../../store/selectors.js';

const MIN_SIDE_BY_SIDE_WIDTH = 350;

function CountTile({ selectCount, textKey }) {
  const styles = useStyles();
  const { t } = useLocale();
  const count = useUserState(selectCount);
  const label = t(textKey, { count });
  useAnnouncement(`${count} ${label}`);
  const isSideBySide = useLayout().textWidth >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${count} ${label}`}
      style={[styles.tile, isSideBySide && styles.sideBySideTile]}
    >
      <AppText variant="headlineMedium" color="primary" style={styles.count}>
        {count}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {label}
      </AppText>
    </View>
  );
}

const selectOwnedCount = (state) => selectBarIds(state).size;
const selectMakeableCount = (state) => selectMatch(state).makeableIds.size;

export const BarHeader = memo(function BarHeader() {
  const styles = useStyles();
  const { t } = useLocale();
  const { actions, getState } = useApp();
  const updateView = useViewState((view) => view.updateView);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const isBarEmpty = useUserState((state) => selectOwnedCount(state) === 0);

  function clearBar() {
    setIsConfirmingClear(false);
    actions.setInBar([...selectBarIds(getState())], false);
    updateView({ offersBasics: true });
  }

  return (
    <View>
      <TabHeader title={t('tabs.Bar')}>
        <Button
          mode="text"
          label={t('bar.clear')}
          disabled={isBarEmpty}
          onPress={() => setIsConfirmingClear(true)}
        />
      </TabHeader>
      <View style={styles.tiles}>
        <CountTile selectCount={selectOwnedCount} textKey="bar.ownedCount" />
        <CountTile selectCount={selectMakeableCount} textKey="bar.makeableCount" />
      </View>
      {isConfirmingClear && (
        <ConfirmDialog
          title={t('bar.clearTitle')}
          text={t('bar.clearText')}
          confirmLabel={t('bar.clear')}
          onConfirm={clearBar}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingBottom: 8 },
  tile: {
    flex: 1,
    minHeight: 58,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.secondaryContainer,
  },
  sideBySideTile: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  count: { flexShrink: 0 },
}));
