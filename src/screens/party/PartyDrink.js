import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { Stepper } from '../../components/Stepper.js';
import { BareInput, FieldError } from '../../components/TextField.js';
import { CARD_RADIUS } from '../../constants/layout.js';
import { MAX_PARTY_GLASSES } from '../../constants/limits.js';
import { parseWholeNumber } from '../../domain/draft.js';
import { useActions } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { RecipeRow } from './RecipeRow.js';

export const PartyDrink = memo(function PartyDrink({ recipe, glasses }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { setPartyGlasses, removeFromParty } = useActions();
  const [invalidText, setInvalidText] = useState(null);
  const [glassesOnFocus, setGlassesOnFocus] = useState(glasses);
  const name = recipe.name[language];

  function handleChange(text) {
    const typedGlasses = parseWholeNumber(text, 1, MAX_PARTY_GLASSES);
    setInvalidText(typedGlasses === null ? text : null);
    // Typing 250 passes through 25, which must not stay saved.
    setPartyGlasses(recipe.id, typedGlasses ?? glassesOnFocus);
  }

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <RecipeRow
          recipe={recipe}
          style={styles.recipe}
          onPress={() => navigation.navigate('Recipe', { id: recipe.id })}
        />
        <IconButton
          icon="close"
          size={20}
          color="onSurfaceVariant"
          label={t('common.remove', { name })}
          onPress={() => removeFromParty(recipe.id, name)}
        />
      </View>
      <View style={styles.row}>
        <AppText color="onSurfaceVariant">{t('party.glasses')}</AppText>
        <Stepper
          value={glasses}
          min={1}
          max={MAX_PARTY_GLASSES}
          decreaseLabel={t('party.fewerGlasses', { name })}
          increaseLabel={t('party.moreGlasses', { name })}
          onChange={(value) => handleChange(String(value))}
        >
          <BareInput
            label={t('party.glassesOf', { name })}
            aria-invalid={invalidText !== null}
            inputMode="numeric"
            selectTextOnFocus
            value={invalidText ?? String(glasses)}
            style={styles.input}
            onFocus={() => setGlassesOnFocus(glasses)}
            onChangeText={handleChange}
          />
        </Stepper>
      </View>
      <FieldError
        message={
          invalidText !== null && t('common.wholeNumberRange', { min: 1, max: MAX_PARTY_GLASSES })
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingLeft: 12,
    paddingRight: 8,
    paddingTop: 4,
    paddingBottom: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  recipe: { flex: 1, paddingHorizontal: 0 },
  input: { width: 64, paddingHorizontal: 0, textAlign: 'center', fontWeight: '600' },
}));
