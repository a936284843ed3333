import { resolveLine, resolveServingLines } from './lines.js';
import { getMeasuredMl } from './nutrition.js';

function isAddedLast(line) {
  return line.optional || Boolean(line.ingredient.addLast);
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Sums lines of one ingredient into one amount a unit. Mixed volume measures become ml. */
function sumAmounts(lines) {
  const volumeUnitLabels = new Set(
    lines.filter((line) => getMeasuredMl(line) !== null).map((line) => line.unitLabel),
  );
  const isSummedAsMl = (line) =>
    line.amountMl !== null || (volumeUnitLabels.size > 1 && getMeasuredMl(line) !== null);

  const amounts = [];
  const mlLines = lines.filter(isSummedAsMl);
  if (mlLines.length > 0) {
    amounts.push({ amountMl: sumValues(mlLines.map(getMeasuredMl)), count: null, unitLabel: null });
  }
  const countedLines = lines.filter((line) => line.count !== null && !isSummedAsMl(line));
  for (const unitLabel of new Set(countedLines.map((line) => line.unitLabel))) {
    const counts = countedLines
      .filter((line) => line.unitLabel === unitLabel)
      .map((line) => line.count);
    amounts.push({ amountMl: null, count: sumValues(counts), unitLabel });
  }
  return amounts;
}

/**
 * Plans a party from `partyItems` (`{ recipeId, glasses }`), ignoring removed recipes.
 * Each of `totals` is a resolved line with `amounts`; it is optional only if it is so everywhere.
 */
export function planParty(partyItems, book, match) {
  const batches = partyItems
    .filter(({ recipeId }) => book.recipesById.has(recipeId))
    .map(({ recipeId, glasses }) => {
      const recipe = book.recipesById.get(recipeId);
      const lines = resolveServingLines(recipe, glasses, match);
      return {
        recipe,
        glasses,
        lines,
        aheadLines: lines.filter((line) => !isAddedLast(line)),
        lastLines: lines.filter(isAddedLast),
      };
    });

  const allLines = batches.flatMap((batch) => batch.lines);
  const totals = [...new Set(allLines.map((line) => line.ingredientId))].map((ingredientId) => {
    const lines = allLines.filter((line) => line.ingredientId === ingredientId);
    const optional = lines.every((line) => line.optional);
    return resolveLine({ ingredientId, optional, amounts: sumAmounts(lines) }, match);
  });

  return { batches, totals, glassCount: sumValues(batches.map((batch) => batch.glasses)) };
}
