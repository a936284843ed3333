import { View } from 'react-native';

import { CARD_RADIUS } from '../constants/layout.js';
import { useAlertAnnouncement } from '../hooks/useAnnouncement.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';

const CONTENT_COLORS = {
  info: 'onSurface',
  hint: 'onTertiaryContainer',
  warning: 'onErrorContainer',
};

/** A message in a tinted card. `actions` is a list of `{ label, onPress }`. Warnings are announced. */
export function Notice({ tone = 'info', icon, text, actions = [], style }) {
  const styles = useStyles();
  const isWarning = tone === 'warning';
  const color = CONTENT_COLORS[tone];
  useAlertAnnouncement(isWarning && text);
  return (
    <View style={[styles.notice, styles[tone], style]}>
      <View role={isWarning ? 'alert' : 'status'} style={styles.message}>
        <Icon name={icon ?? (isWarning ? 'alert' : 'info')} size={20} color={color} />
        <AppText color={color}>{text}</AppText>
      </View>
      {actions.map((action) => (
        <Button
          key={action.label}
          mode="text"
          color={tone === 'info' ? 'primary' : color}
          {...action}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 6,
    borderRadius: CARD_RADIUS,
  },
  // No `flexShrink`: Yoga sets `flexBasis` to 0 on a sole flexible child that grows and shrinks.
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 190,
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
  info: { backgroundColor: colors.surfaceVariant },
  hint: { backgroundColor: colors.tertiaryContainer },
  warning: { backgroundColor: colors.errorContainer },
}));
