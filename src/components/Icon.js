import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../hooks/useTheme.js';
import { ICONS } from './icons.js';

/** `color` names a theme colour. Icons are decorative: the control around one carries the name. */
export const Icon = memo(function Icon({ name, size = 24, color = 'onSurface' }) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return <Glyph aria-hidden width={size} height={size} fill={colors[color]} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
