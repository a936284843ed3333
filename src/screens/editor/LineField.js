import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { ChoiceDialog, MenuDialog } from '../../components/MenuDialog.js';
import { IngredientThumbnail } from '../../components/Pictures.js';
import { Row } from '../../components/Row.js';
import { FieldError, FramedInput } from '../../components/TextField.js';
import { Touchable } from '../../components/Touchable.js';
import { TOUCH_TARGET } from '../../constants/layout.js';
import { moveItem, removeItem, replaceItem } from '../../domain/draft.js';
import {
  convertDraftLine,
  listLineUnits,
  setDraftLineText,
  UNMEASURED_UNIT,
} from '../../domain/draftLine.js';
import { formatAmount } from '../../domain/formatAmount.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useFormat } from '../../hooks/useLocale.js';
import { selectAvoidedIds } from '../../store/selectors.js';

// Widths at normal text size. With less room than this for the name, the amount wraps below it.
const MIN_NAME_WIDTH = 170;
const NUMBER_WIDTH = 54;
const UNIT_WIDTH = 62;
const FRAME_WIDTH = 2;

function AmountInput({ line, ingredient, isInvalid, onChange }) {
  const { t, language, unit: displayUnit } = useFormat();
  const { fontScale } = useLayout();
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  const name = ingredient.name[language];
  const isUnmeasured = line.unit === UNMEASURED_UNIT;
  const unitText = t(`units.${line.unit}`, { count: line.text === '1' ? 1 : 2 });

  const unitButton = (
    <Touchable
      aria-label={`${unitText}, ${t('editor.unitOf', { name })}`}
      style={[styles.unitButton, isUnmeasured ? styles.amount : { width: UNIT_WIDTH * fontScale }]}
      onPress={() => setIsChoosingUnit(true)}
    >
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.unitText}>
        {unitText}
      </AppText>
      <Icon name="chevronDown" size={14} color="onSurfaceVariant" />
    </Touchable>
  );
  return (
    <>
      {isUnmeasured ? (
        unitButton
      ) : (
        <FramedInput
          label={t('editor.amountOf', { name })}
          value={line.text}
          isInvalid={isInvalid}
          inputMode="decimal"
          selectTextOnFocus
          trailing={unitButton}
          frameStyle={styles.amount}
          style={[
            styles.input,
            { flexBasis: NUMBER_WIDTH * fontScale, width: NUMBER_WIDTH * fontScale },
          ]}
          onChangeText={(text) => onChange(setDraftLineText(line, text))}
        />
      )}
      {isChoosingUnit && (
        <ChoiceDialog
          title={t('editor.unit')}
          values={listLineUnits(ingredient, displayUnit)}
          selectedValue={line.unit}
          getLabel={(unit) => t(`units.${unit}`, { count: 2 })}
          onChange={(unit) =>
            onChange(convertDraftLine(line, unit, { unit: displayUnit, language }))
          }
          onDismiss={() => setIsChoosingUnit(false)}
        />
      )}
    </>
  );
}

export const LineField = memo(function LineField({
  line,
  ingredient,
  originalLine,
  index,
  isLast,
  error,
  onUpdate,
}) {
  const format = useFormat();
  const { t, language, unit } = format;
  const { fontScale } = useLayout();
  const isAvoided = useUserState((state) => selectAvoidedIds(state).has(ingredient.id));
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const name = ingredient.name[language];
  const controlsWidth = (NUMBER_WIDTH + UNIT_WIDTH) * fontScale + FRAME_WIDTH + TOUCH_TARGET;
  const originalAmount = originalLine && formatAmount(originalLine, ingredient, format);
  const subtitleParts = [
    isAvoided && t('line.avoided'),
    line.optional && t('line.optional'),
    originalAmount && t('editor.originalAmount', { amount: originalAmount }),
  ];

  const replaceLine = (newLine) => onUpdate((lines) => replaceItem(lines, newLine));
  const moveLine = (toIndex) => onUpdate((lines) => moveItem(lines, index, toIndex));
  const menuItems = [
    {
      icon: line.optional ? 'checkCircle' : 'circle',
      role: 'checkbox',
      'aria-checked': line.optional,
      label: t('line.optional'),
      onPress: () => replaceLine({ ...line, optional: !line.optional }),
    },
    index > 0 && { icon: 'up', label: t('editor.moveUp'), onPress: () => moveLine(index - 1) },
    !isLast && { icon: 'down', label: t('editor.moveDown'), onPress: () => moveLine(index + 1) },
  ];

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Row
          aria-label={t('editor.lineOptions', { name })}
          leading={<IngredientThumbnail ingredient={ingredient} size={44} />}
          title={name}
          subtitle={subtitleParts.filter(Boolean).join('\n') || null}
          trailing={<Icon name="more" size={16} color="onSurfaceVariant" />}
          style={[styles.ingredient, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
          onPress={() => setIsMenuOpen(true)}
        />
        <View style={[styles.controls, { flexBasis: controlsWidth }]}>
          <AmountInput
            line={line}
            ingredient={ingredient}
            isInvalid={Boolean(error)}
            onChange={replaceLine}
          />
          <IconButton
            icon="removeCircle"
            size={22}
            color="onSurfaceVariant"
            label={t('common.remove', { name })}
            onPress={() => onUpdate((lines) => removeItem(lines, line))}
          />
        </View>
      </View>
      <FieldError message={error && t(`amountErrors.${error}`, { context: unit })} />
      {isMenuOpen && (
        <MenuDialog title={name} items={menuItems} onDismiss={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { gap: 4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -10,
  },
  ingredient: {
    flexGrow: 100,
    flexShrink: 1,
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 0,
    marginRight: 4,
  },
  controls: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  amount: { flexGrow: 1, flexShrink: 1, minWidth: NUMBER_WIDTH + UNIT_WIDTH },
  input: { paddingHorizontal: 0, paddingLeft: 10, fontWeight: '600' },
  unitButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: TOUCH_TARGET,
    paddingRight: 2,
  },

  unitText: { textAlign: 'right' },
});
