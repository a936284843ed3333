import {
  MAX_NAME_LENGTH,
  MAX_PREP_MINUTES,
  MAX_REST_MINUTES,
  MAX_STEP_LENGTH,
} from '../constants/limits.js';
import { createDraftLine, parseDraftLine } from './draftLine.js';
import { getPictureForGlass } from './pictures.js';

// A draft is what the editor holds: `lines` and `steps`; for an own recipe, `name` and `details`.

export const EMPTY_RECIPE = {
  name: { en: '', tr: '' },
  styles: [],
  glass: 'highball',
  temperature: 'cold',
  prepMinutes: 5,
  restMinutes: 0,
  difficulty: 'easy',
  baseServings: 1,
  ingredients: [],
  steps: [{ en: '', tr: '' }],
  sourceRecipeId: null,
  isOwn: true,
};

export function createDraft(recipe, format) {
  return {
    lines: recipe.ingredients.map((line, index) => ({
      key: index,
      ...createDraftLine(line, format),
    })),
    steps: recipe.steps.map((step, index) => ({ key: index, text: step[format.language] })),
    tasteLevels: { sweet: 0, sour: 0 },
    details: null,
  };
}

export function createOwnRecipeDraft(recipe, catalogueRecipes, format) {
  const { styles, glass, temperature, difficulty, baseServings } = recipe;
  return {
    ...createDraft(recipe, format),
    name: recipe.name[format.language],
    details: {
      styles,
      glass,
      temperature,
      difficulty,
      baseServings,
      prepMinutes: String(recipe.prepMinutes),
      restMinutes: String(recipe.restMinutes),
      imageAsset: getPictureForGlass(catalogueRecipes, glass, recipe.imageAsset),
      sourceRecipeId: recipe.isOwn ? recipe.sourceRecipeId : recipe.id,
    },
  };
}

/** Appends a draft line or step with a `key` that no other has. */
export function appendItem(items, newItem) {
  return [...items, { ...newItem, key: Math.max(-1, ...items.map((item) => item.key)) + 1 }];
}

export function replaceItem(items, newItem) {
  return items.map((item) => (item.key === newItem.key ? newItem : item));
}

export function removeItem(items, removedItem) {
  return items.filter((item) => item.key !== removedItem.key);
}

export function moveItem(items, fromIndex, toIndex) {
  const movedItems = items.filter((item, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems;
}

/** Returns 'empty', 'tooLong' or null for `text`, ignoring surrounding white space. */
export function validateText(text, maxLength) {
  const { length } = text.trim();
  if (length === 0) return 'empty';
  return length > maxLength ? 'tooLong' : null;
}

/** Returns the whole number in `text` if it lies from `min` to `max`, otherwise null. */
export function parseWholeNumber(text, min, max) {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return value >= min && value <= max ? value : null;
}

function parseDetails({ name, details }) {
  const prepMinutes = parseWholeNumber(details.prepMinutes, 1, MAX_PREP_MINUTES);
  const restMinutes = parseWholeNumber(details.restMinutes.trim() || '0', 0, MAX_REST_MINUTES);
  return {
    fields: { ...details, name: name.trim(), prepMinutes, restMinutes },
    errors: {
      name: validateText(name, MAX_NAME_LENGTH),
      prepMinutes: prepMinutes === null ? 'range' : null,
      restMinutes: restMinutes === null ? 'range' : null,
    },
  };
}

/** Returns the record `fields` of `draft` (valid lines only) and an error code for each field. */
export function parseDraft(draft, language) {
  const parsedLines = draft.lines.map((draftLine) => parseDraftLine(draftLine, language));
  const details = draft.details && parseDetails(draft);
  const errors = {
    ...details?.errors,
    lineCount: draft.lines.length === 0 ? 'empty' : null,
    stepCount: draft.steps.length === 0 ? 'empty' : null,
    lines: parsedLines.map(({ error }) => error ?? null),
    steps: draft.steps.map(({ text }) => validateText(text, MAX_STEP_LENGTH)),
  };
  return {
    fields: {
      ...details?.fields,
      ingredients: parsedLines.map(({ line }) => line).filter(Boolean),
      steps: draft.steps.map(({ text }) => text.trim()),
    },
    errors,
    errorCount: Object.values(errors).flat().filter(Boolean).length,
  };
}
