import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from './AppText.js';
import { Chip } from './Chip.js';

/** A titled set of chips. With `isExclusive`, they are radio buttons. */
export function ChipGroup({
  title,
  hint,
  values,
  selectedValues,
  getLabel,
  tints,
  onToggle,
  isExclusive,
  children,
}) {
  return (
    <View role={isExclusive ? 'radiogroup' : 'group'} aria-label={title} style={styles.group}>
      <Heading level={3} variant="labelLarge">
        {title}
      </Heading>
      {hint && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
      <View style={styles.chips}>
        {values.map((value) => (
          <Chip
            key={value}
            role={isExclusive ? 'radio' : 'checkbox'}
            value={value}
            label={getLabel(value)}
            tint={tints?.[value]}
            isSelected={selectedValues.includes(value)}
            onToggle={onToggle}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
