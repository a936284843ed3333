import { View } from 'react-native';

import { PILL_RADIUS } from '../constants/layout.js';
import { useLocale } from '../hooks/useLocale.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function CanMakeBadge({ textKey = 'common.canMake', style }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={[styles.badge, style]}>
      <Icon name="checkCircle" size={14} color="onPrimary" />
      <AppText variant="labelMedium" color="onPrimary">
        {t(textKey)}
      </AppText>
    </View>
  );
}

/** A row of read-only pills. `tints` maps a value to its fill. */
export function PillList({ values, getLabel, tints, style }) {
  const styles = useStyles();
  if (values.length === 0) return null;
  return (
    <View style={[styles.pills, style]}>
      {values.map((value) => (
        <View key={value} style={[styles.pill, tints && { backgroundColor: tints[value] }]}>
          <AppText variant="labelMedium" color={tints ? 'onPill' : 'onSurface'}>
            {getLabel(value)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingLeft: 6,
    paddingRight: 9,
    paddingVertical: 3,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primary,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
}));
