import { computeBalance } from '../../../scripts/catalogue/balance.js';
import { indexById } from '../../../src/domain/book.js';
import { createIngredient, createLine, createRecipe } from './fixtures.js';

function computeJuiceBalance({ amountMl = 200, acidPercent = 0, ...nutrients }) {
  const juice = createIngredient('juice', { en: 'Juice', tr: 'Meyve suyu' }, { acidPercent });
  Object.assign(juice.nutrition, nutrients);
  const recipe = createRecipe({ ingredients: [createLine('juice', { amountMl })] });
  return computeBalance(recipe, indexById([juice]));
}

test('computes concentrations and the amounts of one serving', () => {
  expect(computeJuiceBalance({ sugarG: 10, acidPercent: 1, caffeineMg: 20 })).toEqual({
    sugarPer100Ml: 10,
    acidPer100Ml: 1,
    sugarG: 20,
    caffeineMg: 40,
    volumeMl: 200,
    outliers: [],
  });
});

test.each([
  ['sweet', { sugarG: 17 }],
  ['acidic', { sugarG: 14, acidPercent: 2 }],
  ['tart', { sugarG: 2, acidPercent: 1 }],
  ['high-sugar', { sugarG: 12, amountMl: 400 }],
  ['high-caffeine', { caffeineMg: 110 }],
  ['small', { amountMl: 50 }],
])('marks the outlier "%s"', (outlier, juiceProperties) => {
  expect(computeJuiceBalance(juiceProperties).outliers).toEqual([outlier]);
});
