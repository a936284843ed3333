import * as fc from 'fast-check';

import { UNIT_LABELS } from '../../../src/constants/units.js';
import { formatAmount, formatVolume, roundMl, roundOz } from '../../../src/domain/formatAmount.js';
import { scaleLine } from '../../../src/domain/lines.js';
import { parseAmount } from '../../../src/domain/parseAmount.js';
import { createIngredient, createLine } from '../../fixtures/builders.js';
import { createFormat } from '../../fixtures/format.js';
import { assertProperty } from '../../fixtures/scenarios.js';

const SALT = createIngredient('salt', { gramsPerUnit: { pinch: 0.4 } });
const VINEGAR = createIngredient('vinegar');
const languageArbitrary = fc.constantFrom('en', 'tr');
const valueArbitrary = fc.integer({ min: 1, max: 100_000 }).map((hundredths) => hundredths / 100);

function formatScaled(value, unit, { factor = 1, ingredient = VINEGAR, ...formatOptions }) {
  const line = scaleLine(createLine(ingredient.id, value, unit), factor);
  return formatAmount(line, ingredient, createFormat(formatOptions));
}

describe('formatAmount', () => {
  test.each([
    [60, 'ml', { unit: 'oz' }, '2 oz'],
    [60, 'ml', { unit: 'oz', factor: 2 }, '4 oz'],
    [37, 'ml', { unit: 'oz' }, '1¼ oz'],
    [2, 'ml', { unit: 'oz' }, '2 ml'],
    [19.4, 'ml', {}, '19 ml'],
    [22, 'ml', {}, '20 ml'],
    [22.5, 'ml', {}, '25 ml'],
    [0.3, 'ml', {}, '0.3 ml'],
    [0.3, 'ml', { language: 'tr' }, '0,3 ml'],
    [1, 'slice', {}, '1 slice'],
    [1, 'slice', { factor: 2 }, '2 slices'],
    [1, 'slice', { factor: 2, language: 'tr' }, '2 dilim'],
    [1, 'slice', { factor: 0.5 }, '½ slice'],
    [2, 'tsp', { unit: 'oz' }, '2 tsp'],
    [2, 'tsp', { factor: 200, usesLargeUnits: true }, '2 litres'],
    [1, 'pinch', { factor: 50, ingredient: SALT }, '20 g'],
    [1, 'tsp', { factor: 50, ingredient: SALT }, '250 g'],
    [100, 'g', { factor: 12, usesLargeUnits: true }, '1.2 kg'],
    [1005, 'ml', { usesLargeUnits: true }, '1 litre'],
    [1440, 'ml', { usesLargeUnits: true, language: 'tr' }, '1,44 litre'],
    [2400, 'ml', { usesLargeUnits: true, unit: 'oz' }, '2 quarts 17 oz'],
    [null, null, { factor: 2 }, ''],
  ])('%s %s with %j is "%s"', (value, unit, options, expectedText) => {
    expect(formatScaled(value, unit, options)).toBe(expectedText);
  });

  test('rounds after scaling', () => {
    expect(formatScaled(22, 'ml', { factor: 4 })).toBe('90 ml');
  });

  test('never shows 0', () => {
    const optionsArbitrary = fc.record({
      language: languageArbitrary,
      unit: fc.constantFrom('ml', 'oz'),
      factor: fc.constantFrom(1 / 8, 1 / 3, 1, 200),
      usesLargeUnits: fc.boolean(),
    });
    const smallValueArbitrary = valueArbitrary.map((value) => value / 1000);
    const unitArbitrary = fc.oneof(fc.constant('ml'), fc.constantFrom(...UNIT_LABELS));
    assertProperty(
      fc.oneof(valueArbitrary, smallValueArbitrary),
      unitArbitrary,
      optionsArbitrary,
      (value, unit, options) => {
        expect(formatScaled(value, unit, options)).toMatch(/^(0[.,])?[1-9¼½¾][\d.,¼½¾]* /);
      },
    );
  });

  test('ml round to the nearest 5 from 20, otherwise to the nearest 1', () => {
    assertProperty(fc.integer({ min: 5, max: 600 }), (tenths) => {
      const stepMl = tenths >= 200 ? 5 : 1;
      expect(roundMl(tenths / 10) % stepMl).toBe(0);
      expect(Math.abs(roundMl(tenths / 10) - tenths / 10)).toBeLessThanOrEqual(stepMl / 2);
    });
  });

  test('ounces round to the nearest quarter', () => {
    assertProperty(valueArbitrary, (ml) => {
      expect(roundOz(ml) % 0.25).toBe(0);
      expect(Math.abs(roundOz(ml) - ml / 29.5735)).toBeLessThanOrEqual(0.125);
    });
  });
});

describe('parseAmount', () => {
  describe.each(['en', 'tr'])('in %s', (language) => {
    test.each([
      ['.5', 'oz', 14.79],
      ['0,5', 'oz', 14.79],
      ['1/2', 'oz', 14.79],
      ['½', 'oz', 14.79],
      ['1 1/2', 'oz', 44.36],
      ['1½', 'oz', 44.36],
      ['7,5', 'ml', 7.5],
      [' 7.5 ', 'ml', 7.5],
      ['30.', 'ml', 30],
      ['30,', 'ml', 30],
      ['1000', 'ml', 1000],
      ['30ML', 'oz', 30],
      ['2 fl. oz.', 'ml', 59.15],
      ['4 cl', 'slice', 40],
    ])('"%s" typed in %s stores %d ml', (text, fieldUnit, amountMl) => {
      expect(parseAmount(text, fieldUnit, language)).toEqual({
        amount: { amountMl, count: null, unitLabel: null },
      });
    });

    test.each([
      ['2-3', 'notANumber'],
      ['abc', 'notANumber'],
      ['1,2,3', 'notANumber'],
      ['1/0', 'notANumber'],
      ['.', 'notANumber'],
      ['-5', 'volumeRange'],
      ['0', 'volumeRange'],
      ['1001', 'volumeRange'],
      ['34 oz', 'volumeRange'],
      ['100 tbsp', 'volumeRange'],
      ['2 kg', 'countRange'],
      ['2 handfuls', 'unknownUnit'],
      ['', 'empty'],
      ['  ', 'empty'],
    ])('"%s" is refused as %s', (text, error) => {
      expect(parseAmount(text, 'ml', language)).toEqual({ error });
    });
  });

  test('2 typed in oz shows as 60 ml', () => {
    expect(formatVolume(parseAmount('2', 'oz', 'en').amount.amountMl, createFormat())).toBe(
      '60 ml',
    );
  });

  test.each([
    ['1,000', 'en', { amount: { amountMl: 1000 } }],
    ['1.000', 'tr', { amount: { amountMl: 1000 } }],
    ['1.000', 'en', { error: 'ambiguous' }],
    ['1,000', 'tr', { error: 'ambiguous' }],
  ])('"%s" in %s is never 1', (text, language, expectedResult) => {
    expect(parseAmount(text, 'ml', language)).toMatchObject(expectedResult);
  });

  test.each([
    ['2 TATLI KAŞIĞI', 'ml', 2, 'tsp'],
    ['3 DİLİM', 'ml', 3, 'slice'],
    ['0,5 kg', 'g', 500, 'g'],
    ['3 tane', 'g', 3, 'piece'],
    ['3 tane', 'pod', 3, 'pod'],
  ])('"%s" typed in %s stores %d %s', (text, fieldUnit, count, unitLabel) => {
    expect(parseAmount(text, fieldUnit, 'tr').amount).toEqual({ amountMl: null, count, unitLabel });
  });

  test('reads any value with either decimal mark in either language', () => {
    assertProperty(
      valueArbitrary,
      fc.constantFrom('.', ','),
      languageArbitrary,
      (value, mark, language) => {
        expect(parseAmount(String(value).replace('.', mark), 'ml', language).amount.amountMl).toBe(
          value,
        );
      },
    );
  });

  test('any text that it accepts gives an amount in range', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0019.,/ -½'), maxLength: 6 });
    assertProperty(textArbitrary, languageArbitrary, (text, language) => {
      const { amount, error } = parseAmount(text, 'oz', language);
      fc.pre(!error);
      expect(amount.amountMl).toBeGreaterThan(0);
      expect(amount.amountMl).toBeLessThanOrEqual(1000);
    });
  });
});

test('a typed quart is stored in ml', () => {
  expect(parseAmount('1 qt', 'ml', 'en')).toEqual({
    amount: { amountMl: 946.35, count: null, unitLabel: null },
  });
});
