import { formatAmount } from './formatAmount.js';
import { getContents } from './lines.js';

// Wording of resolved lines, shared by the screens and by shared text.
// `format` is `{ t, language, unit }`.

/** Ingredient names that start with one of these keep their capital inside a sentence. */
const PROPER_NOUN_PATTERN =
  /^(Earl|Turkish|Türk|Worcestershire|Hindistan|Italian|İtalyan|Antep|Frenk|Seville)/;

export function getInlineName(ingredient, language) {
  const name = ingredient.name[language];
  if (ingredient.isOwn || PROPER_NOUN_PATTERN.test(name)) return name;
  return name[0].toLocaleLowerCase(language) + name.slice(1);
}

export function joinInlineNames(ingredients, language) {
  return ingredients.map((ingredient) => getInlineName(ingredient, language)).join(', ');
}

export function capitaliseText(text, language) {
  return text.charAt(0).toLocaleUpperCase(language) + text.slice(1);
}

export function joinFlags(flags, t) {
  return flags.map((flag) => t(`flags.${flag}`)).join(', ');
}

/** Says what to use in place of a resolved line, or null if it is used as written. */
export function describeReplacement(line, { t, language }) {
  if (line.status === 'avoided') return t(line.optional ? 'line.leaveOut' : 'line.avoided');
  if (!line.isSubstituted) return null;
  return t(line.isSwap ? 'line.swap' : 'line.substituted', {
    name: getInlineName(line.usedIngredient, language),
  });
}

export function describeAddedFlags(line, { t }) {
  return line.addedFlags.length > 0
    ? t('line.adds', { flags: joinFlags(line.addedFlags, t) })
    : null;
}

/** Formats the amount of a resolved line, or the several `amounts` of a party total. */
export function describeAmount(line, format) {
  return (line.amounts ?? [line])
    .map((amount) => formatAmount(amount, line.ingredient, format))
    .join(' + ');
}

/** Formats the "Contains" line. */
export function describeContents(resolvedLines, { t, language }) {
  const { flags, unknownIngredients } = getContents(resolvedLines);
  const sentences = [];
  if (flags.length > 0) {
    sentences.push(
      t('contains.list', {
        flags: joinFlags(
          flags.map(({ flag }) => flag),
          t,
        ),
      }),
    );
  }
  if (unknownIngredients.length > 0) {
    sentences.push(t('contains.unknown', { names: joinInlineNames(unknownIngredients, language) }));
  }
  return sentences.join('. ') || t('contains.nothing');
}
