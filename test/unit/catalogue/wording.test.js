import { listContentProblems } from './fixtures.js';

function listStepProblems(language, text) {
  return listContentProblems(({ recipe }) => (recipe.steps[1][language] = text));
}

test.each([
  ['en', 'Add 30 ml of water.', '30 ml'],
  ['en', 'Add ½ cup of water.', '½ cup'],
  ['en', 'Steep 2 bags for 4 minutes.', '2 bags'],
  ['en', 'Add two teaspoons of sugar.', 'two teaspoons'],
  ['en', 'Squeeze half a lemon.', 'half a lemon'],
  ['tr', 'Üzerine 30 ml su ekleyin.', '30 ml'],
  ['tr', 'İki yemek kaşığı şeker ekleyin.', 'iki yemek kaşığı'],
  ['tr', 'Üç dilim limon ekleyin.', 'üç dilim'],
])('reports the amount in (%s) "%s"', (language, text, amount) => {
  expect(listStepProblems(language, text)).toEqual([
    `recipe lemonade: step 2 (${language}) states the amount "${amount}"`,
  ]);
});

test.each([
  ['en', 'Steep at 80°C for 3 to 4 minutes.'],
  ['en', 'Put a slice in each heat-safe glass.'],
  ['tr', '80 derecede 3-4 dakika demleyin.'],
  ['tr', 'Uzun bir kaşıkla karıştırın.'],
])('accepts (%s) "%s"', (language, text) => {
  expect(listStepProblems(language, text)).toEqual([]);
});

test.each([
  ['en', 'It is safe in pregnancy.', 'safe'],
  ['en', 'A true 0.0% drink.', '0.0%'],
  ['tr', 'Çok sağlıklı bir içecek.', 'sağlıklı'],
])('reports the claim in (%s) "%s"', (language, text, claim) => {
  const problems = listContentProblems(({ recipe }) => (recipe.description[language] = text));
  expect(problems).toEqual([
    `recipe lemonade: text (${language}) makes the health or alcohol claim "${claim}"`,
  ]);
});
