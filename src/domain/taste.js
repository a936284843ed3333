import { roundToDecimals } from '../i18n/numbers.js';
import { createDraftLine, parseDraftLine } from './draftLine.js';
import { scaleLine } from './lines.js';

export const TASTES = ['sweet', 'sour'];
export const MAX_TASTE_LEVEL = 3;
const PERCENT_PER_TASTE_LEVEL = 25;

// Enough to remove floating-point error, so that a step up and a step down cancel exactly.
const AMOUNT_DECIMAL_COUNT = 6;

function getLevelPercent(level) {
  return 100 + level * PERCENT_PER_TASTE_LEVEL;
}

/** Returns the parsed line if `taste` moves it: it is required, measured and of that taste. */
function parseAdjustableLine(draftLine, taste, ingredientsById, language) {
  if (draftLine.optional || ingredientsById.get(draftLine.ingredientId)?.taste !== taste)
    return null;
  // `amount` is not validated, so that a level that exceeded the maximum can be reversed.
  const line = draftLine.amount
    ? { ...draftLine, ...draftLine.amount }
    : parseDraftLine(draftLine, language).line;
  return line && (line.amountMl ?? line.count) !== null ? line : null;
}

export function canAdjustTaste(draft, taste, ingredientsById, language) {
  return draft.lines.some((draftLine) =>
    parseAdjustableLine(draftLine, taste, ingredientsById, language),
  );
}

/** "To my taste": moves every line of `taste` from the draft's current level to `level`. */
export function setTasteLevel(draft, taste, level, ingredientsById, format) {
  const factor = getLevelPercent(level) / getLevelPercent(draft.tasteLevels[taste]);
  const lines = draft.lines.map((draftLine) => {
    const line = parseAdjustableLine(draftLine, taste, ingredientsById, format.language);
    if (!line) return draftLine;
    const scaledLine = scaleLine(line, factor);
    const field = line.amountMl !== null ? 'amountMl' : 'count';
    const roundedLine = {
      ...line,
      [field]: roundToDecimals(scaledLine[field], AMOUNT_DECIMAL_COUNT),
    };
    return { ...draftLine, ...createDraftLine(roundedLine, format) };
  });
  return { ...draft, lines, tasteLevels: { ...draft.tasteLevels, [taste]: level } };
}
