import { useNavigation } from '@react-navigation/native';
import { createContext, memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPreparableOption } from '../domain/homemade.js';
import { scaleLine } from '../domain/lines.js';
import {
  describeAddedFlags,
  describeAmount,
  describeReplacement,
  getInlineName,
} from '../domain/lineText.js';
import { useUserState } from '../hooks/useApp.js';
import { useLayout } from '../hooks/useLayout.js';
import { useFormat } from '../hooks/useLocale.js';
import { selectMatch, selectPreparableIds, selectShoppingIds } from '../store/selectors.js';
import { AppText } from './AppText.js';
import { DeferredTail } from './Deferred.js';
import { Icon } from './Icon.js';
import { IngredientThumbnail } from './Pictures.js';
import { Row, RowGroup } from './Row.js';

const MIN_AMOUNT_COLUMN_WIDTH = 375;
const MIN_AMOUNT_BESIDE_NAME_WIDTH = 280;

/** A narrower row gives the width to its notes, and then to its name. */
function getAmountPosition(textWidth) {
  if (textWidth >= MIN_AMOUNT_COLUMN_WIDTH) return 'column';
  return textWidth >= MIN_AMOUNT_BESIDE_NAME_WIDTH ? 'besideName' : 'below';
}

function selectPreparableIngredient(state, line) {
  if (line.status !== 'missing') return undefined;
  const { requirementsById, ingredientsById } = selectMatch(state);
  const requirement = requirementsById.get(line.ingredientId);
  return (
    requirement &&
    ingredientsById.get(findPreparableOption(requirement, selectPreparableIds(state)))
  );
}

function getStockTextKey(line, isOnShoppingList) {
  if (line.status === 'met')
    return line.ingredient.alwaysOnHand ? 'line.alwaysOnHand' : 'line.inBar';
  return isOnShoppingList ? 'line.onShoppingList' : 'line.notInBar';
}

function StatusIcon({ line }) {
  if (line.status === 'avoided') return <Icon name="avoid" color="error" />;
  if (line.status === 'missing') return <Icon name="circle" color="outline" />;
  return <Icon name={line.isSubstituted ? 'checkCircleOutline' : 'checkCircle'} color="primary" />;
}

function LineNote({ icon, color, text }) {
  if (!text) return null;
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="bodySmall" color={color}>
        {text}
      </AppText>
    </View>
  );
}

// A context, so that changing the servings redraws the amounts and not their rows.
const ScaleContext = createContext(1);

function LineAmount({ line, usesLargeUnits, ...textProps }) {
  const format = useFormat();
  const scaledLine = scaleLine(line, useContext(ScaleContext));
  return (
    <AppText {...textProps}>{describeAmount(scaledLine, { ...format, usesLargeUnits })}</AppText>
  );
}

/** Shows a resolved line. It opens its ingredient, except with `isLarge`, the Cook Mode form. */
const LineRow = memo(function LineRow({ line, isLarge, isInset = true, usesLargeUnits }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { t, language } = format;
  const amountPosition = getAmountPosition(useLayout().textWidth);
  const preparableIngredient = useUserState((state) => selectPreparableIngredient(state, line));
  const isOnShoppingList = useUserState((state) =>
    selectShoppingIds(state).has(line.usedIngredient?.id),
  );

  const isAvoided = line.status === 'avoided';
  const showsStock = line.status === 'missing' || (line.status === 'met' && !line.isSubstituted);
  const subtitleParts = [
    line.optional && t('line.optional'),
    showsStock && t(getStockTextKey(line, isOnShoppingList)),
  ];
  const amount = (
    <LineAmount
      line={line}
      usesLargeUnits={usesLargeUnits}
      variant={isLarge ? 'titleLarge' : 'labelLarge'}
      style={amountPosition !== 'below' && styles.amount}
    />
  );
  const openIngredient = () =>
    preparableIngredient
      ? navigation.push('Homemade', { id: preparableIngredient.id })
      : navigation.push('Ingredient', { id: line.ingredientId });

  return (
    <Row
      isInset={isInset}
      isHighlighted={line.status === 'met'}
      leading={<IngredientThumbnail ingredient={line.ingredient} />}
      title={line.ingredient.name[language]}
      subtitle={subtitleParts.filter(Boolean).join(' · ') || null}
      value={amountPosition === 'besideName' && amount}
      trailing={
        <>
          {amountPosition === 'column' && amount}
          {!isLarge && <StatusIcon line={line} />}
        </>
      }
      onPress={isLarge ? undefined : openIngredient}
    >
      <LineNote
        icon={isAvoided ? 'avoid' : 'swap'}
        color={isAvoided ? 'error' : 'primary'}
        text={describeReplacement(line, format)}
      />
      <LineNote icon="alert" color="error" text={describeAddedFlags(line, format)} />
      {preparableIngredient && !isLarge && (
        <LineNote
          icon="pot"
          color="tertiary"
          text={t('line.makeItYourself', { name: getInlineName(preparableIngredient, language) })}
        />
      )}
      {amountPosition === 'below' && amount}
    </Row>
  );
});

/** Rows after the first `initialCount` mount once the screen has painted. */
export function LineList({
  lines,
  label,
  scale = 1,
  initialCount = lines.length,
  style,
  ...rowProps
}) {
  const rows = lines.map((line, index) => <LineRow key={index} line={line} {...rowProps} />);
  return (
    <RowGroup role="group" aria-label={label} style={style}>
      <ScaleContext value={scale}>
        <DeferredTail items={rows} initialCount={initialCount} />
      </ScaleContext>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 4 },
  amount: { maxWidth: '40%', textAlign: 'right' },
});
