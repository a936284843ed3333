import { View } from 'react-native';

import { CARD_RADIUS, GUTTER } from '../constants/layout.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A list row: `leading`, a title over `subtitle` beside `value`, `children` below, then `trailing`. */
export function Row({
  leading,
  title,
  titleColor,
  subtitle,
  value,
  trailing,
  isHighlighted,
  isInset,
  onPress,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[
        styles.row,
        isInset && styles.insetRow,
        isHighlighted && styles.highlightedRow,
        style,
      ]}
      {...props}
    >
      {leading}
      <View style={styles.texts}>
        <View style={styles.mainLine}>
          <View style={styles.texts}>
            <AppText variant="titleSmall" color={titleColor} style={styles.title}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {subtitle}
              </AppText>
            )}
          </View>
          {value}
        </View>
        {children}
      </View>
      {trailing}
    </Container>
  );
}

/** Rounds a stack of inset rows into one card. */
export function RowGroup({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...props} />;
}

export function CheckMark({ isChecked }) {
  return (
    <Icon name={isChecked ? 'checkCircle' : 'circle'} color={isChecked ? 'primary' : 'outline'} />
  );
}

export function Chevron() {
  return <Icon name="chevronRight" color="onSurfaceVariant" />;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 62,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  insetRow: { paddingHorizontal: 12, backgroundColor: colors.surface },
  highlightedRow: { backgroundColor: colors.secondaryContainer },
  mainLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  title: { fontWeight: '500' },
  group: { gap: 2, borderRadius: CARD_RADIUS, overflow: 'hidden' },
}));
