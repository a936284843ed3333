import {
  formatCountdown,
  getRemainingSeconds,
  getStepSeconds,
  listStepLines,
  resolveSteps,
} from '../../../src/domain/steps.js';

const SOURCE_STEP = { en: 'Steep the tea.', tr: 'Çayı demleyin.', uses: ['tea'], seconds: 240 };

function resolveStep(text) {
  return resolveSteps([text], [SOURCE_STEP])[0];
}

describe('timer duration', () => {
  test.each([SOURCE_STEP.en, SOURCE_STEP.tr])('the unchanged step "%s" keeps its own', (text) => {
    expect(getStepSeconds(resolveStep(text))).toBe(240);
  });

  test.each([
    ['Shake for 15 seconds.', 15],
    ['Shake 10s', 10],
    ['Add 8 mint leaves and wait 2 mins', 120],
    ['Give it a 5-minute rest', 300],
    ['Steep 3-5 minutes', 300],
    ['Blend 1 1/2 minutes', 90],
    ['Blend 1½ min', 90],
    ['Chill 1/2 hour', 1800],
    ['15 sn çalkalayın', 15],
    ['10 SANİYE ÇALKALAYIN', 10],
    ['5 dakikada demlenir', 300],
    ['1,5 saat bekletin', 5400],
  ])('"%s" is %i seconds', (text, expectedSeconds) => {
    expect(getStepSeconds(resolveStep(text))).toBe(expectedSeconds);
  });

  test.each([
    'Stir well.',
    'Add 8 mint leaves',
    'Cut the orange into 4 sections',
    '2. Second, pour the tea',
    'Boil 2 minutes, then rest 10 minutes',
    'Wait 0 minutes',
    'Wait 1/0 minutes',
  ])('"%s" has none', (text) => {
    expect(getStepSeconds(resolveStep(text))).toBeNull();
  });
});

test.each([
  [0, 30],
  [29_001, 1],
  [30_000, 0],
  [90_000, 0],
])('at %i ms, a 30-second timer has %i seconds left', (nowMs, expectedSeconds) => {
  expect(getRemainingSeconds(30_000, nowMs)).toBe(expectedSeconds);
});

test.each([
  [5, '0:05'],
  [600, '10:00'],
  [3665, '1:01:05'],
])('%i seconds show as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

describe('lines beside a step', () => {
  const teaLine = { ingredientId: 'tea', status: 'met' };
  const substitutedLine = { ingredientId: 'milk', status: 'met', isSubstituted: true };
  const avoidedLine = { ingredientId: 'honey', status: 'avoided' };
  const lines = [teaLine, substitutedLine, avoidedLine];

  test('a catalogue step shows what it uses', () => {
    expect(listStepLines(SOURCE_STEP, lines)).toEqual([teaLine]);
  });

  test('an edited step shows what is replaced or left out', () => {
    expect(listStepLines(resolveStep('Mix.'), lines)).toEqual([substitutedLine, avoidedLine]);
  });
});
