import { groupByCategory } from './ingredients.js';
import {
  describeAddedFlags,
  describeAmount,
  describeContents,
  describeReplacement,
} from './lineText.js';

function joinSections(sections) {
  return sections.map((rows) => rows.join('\n')).join('\n\n');
}

function formatLine(line, format) {
  const amountText = describeAmount(line, format);
  const name = line.ingredient.name[format.language];
  const parts = [
    amountText ? `${name}: ${amountText}` : name,
    line.optional && format.t('line.optional'),
    describeReplacement(line, format),
    describeAddedFlags(line, format),
  ];
  return `• ${parts.filter(Boolean).join(' · ')}`;
}

/** `lines` are the lines of `recipe`, resolved and scaled to `servings`. */
export function formatRecipeText(recipe, lines, servings, format) {
  const { t, language } = format;
  const title = recipe.original
    ? `${recipe.name[language]} (${t('recipe.myVersion')})`
    : recipe.name[language];
  return joinSections([
    [title, t('common.servings', { count: servings })],
    [t('recipe.ingredients'), ...lines.map((line) => formatLine(line, format))],
    [t('recipe.steps'), ...recipe.steps.map((step, index) => `${index + 1}. ${step[language]}`)],
    [describeContents(lines, format), t('contains.checkLabels')],
  ]);
}

export function formatShoppingText(ingredients, { t, language }) {
  const sections = groupByCategory(ingredients).map((group) => [
    t(`categories.${group.category}`),
    ...group.ingredients.map((ingredient) => `• ${ingredient.name[language]}`),
  ]);
  return joinSections([[t('shopping.title')], ...sections]);
}

export function formatMenuText(batches, format) {
  const { t, language } = format;
  const sections = batches.map(({ recipe, lines }) => [
    recipe.name[language],
    describeContents(lines, format),
  ]);
  return joinSections([[t('party.menuTitle')], ...sections, [t('contains.checkLabels')]]);
}
