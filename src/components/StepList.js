import { memo } from 'react';
import { View } from 'react-native';

import { useLocale } from '../hooks/useLocale.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { OmittedNote } from './OmittedNote.js';
import { Section } from './Section.js';

export const StepList = memo(function StepList({ steps, lines }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  return (
    <Section title={t('recipe.steps')}>
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <StepNumber number={index + 1} />
          <View style={styles.text}>
            <AppText variant="bodyLarge">{step[language]}</AppText>
            <OmittedNote step={step} lines={lines} />
          </View>
        </View>
      ))}
    </Section>
  );
});

export function StepNumber({ number }) {
  const styles = useStyles();
  return (
    <View style={styles.number}>
      <AppText variant="labelMedium" color="onPrimaryContainer">
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  text: { flex: 1, paddingTop: 2 },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 5,
    borderRadius: 20,
    backgroundColor: colors.primaryContainer,
  },
}));
