import * as fc from 'fast-check';
import * as v from 'valibot';

import { catalogue } from '../../../src/data/catalogue.js';
import { indexById } from '../../../src/domain/book.js';
import {
  appendItem,
  createDraft,
  createOwnRecipeDraft,
  moveItem,
  parseDraft,
} from '../../../src/domain/draft.js';
import {
  createEmptyDraftLine,
  parseDraftLine,
  setDraftLineText,
  setDraftLineUnit,
} from '../../../src/domain/draftLine.js';
import { RECORD_KINDS } from '../../../src/domain/records/kinds.js';
import { canAdjustTaste, setTasteLevel } from '../../../src/domain/taste.js';
import { createGarnish, createLine, createRecipe, listIds } from '../../fixtures/builders.js';
import { createFormat } from '../../fixtures/format.js';
import { assertProperty } from '../../fixtures/scenarios.js';

const ingredientsById = indexById(catalogue.ingredients);

const formatArbitrary = fc
  .record({ language: fc.constantFrom('en', 'tr'), unit: fc.constantFrom('ml', 'oz') })
  .map(createFormat);

const linesArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom('sugar', 'lemon-juice', 'milk'),
      fc.integer({ min: 1, max: 100_000 }),
      fc.constantFrom('ml', 'g'),
    )
    .map(([id, hundredths, unit]) => createLine(id, hundredths / 100, unit)),
  { minLength: 1 },
);

function createLinesDraft(lines, format = createFormat()) {
  return createDraft(createRecipe('drink', lines), format);
}

function getSavedLines(draft, language = 'en') {
  return parseDraft(draft, language).fields.ingredients;
}

describe('lines', () => {
  test('untouched fields keep their stored values exactly', () => {
    assertProperty(linesArbitrary, formatArbitrary, (lines, format) => {
      expect(getSavedLines(createLinesDraft(lines, format), format.language)).toEqual(lines);
    });
  });

  test.each([
    [{ language: 'tr' }, '22,5'],
    [{ unit: 'oz' }, '0.76'],
  ])('with %j, 22.5 ml is shown without display rounding', (formatOptions, expectedText) => {
    const draft = createLinesDraft([createLine('milk', 22.5, 'ml')], createFormat(formatOptions));
    expect(draft.lines[0].text).toBe(expectedText);
  });

  test('a line without an amount can be saved', () => {
    expect(getSavedLines(createLinesDraft([createLine('ice')]))).toEqual([createLine('ice')]);
  });

  test('changing the unit keeps the number', () => {
    const [draftLine] = createLinesDraft([createLine('honey', 2, 'tsp')]).lines;
    expect(parseDraftLine(setDraftLineUnit(draftLine, 'tbsp'), 'en').line).toEqual(
      createLine('honey', 2, 'tbsp'),
    );
  });

  test('an emptied field has an error on its own line only', () => {
    const draft = createLinesDraft([createLine('milk', 200, 'ml'), createLine('honey', 2, 'tsp')]);
    const lines = [setDraftLineText(draft.lines[0], ''), draft.lines[1]];
    expect(parseDraft({ ...draft, lines }, 'en')).toMatchObject({
      errors: { lines: ['empty', null] },
      errorCount: 1,
    });
  });

  test('a new line starts in the most common unit of its ingredient', () => {
    const lines = [
      createLine('mint', 1, 'sprig'),
      createLine('mint', 8, 'leaf'),
      createLine('mint', 6, 'leaf'),
    ];
    expect(createEmptyDraftLine('mint', [createRecipe('drink', lines)], 'ml').unit).toBe('leaf');
  });

  test('an appended item gets an unused key', () => {
    expect(appendItem([{ key: 2 }, { key: 0 }], {}).at(-1).key).toBe(3);
  });

  test('an item moves to the target index', () => {
    expect(moveItem(['a', 'b', 'c'], 0, 1)).toEqual(['b', 'a', 'c']);
  });
});

describe('validation', () => {
  const draft = createOwnRecipeDraft(catalogue.recipes[0], catalogue.recipes, createFormat());

  test.each([
    ['no lines', { lines: [] }, { lineCount: 'empty' }],
    ['no steps', { steps: [] }, { stepCount: 'empty' }],
    ['a blank step', { steps: [{ text: ' \n' }] }, { steps: ['empty'] }],
    ['a step of 501 characters', { steps: [{ text: 'a'.repeat(501) }] }, { steps: ['tooLong'] }],
    ['a blank name', { name: ' ' }, { name: 'empty' }],
    ['a name of 81 characters', { name: 'a'.repeat(81) }, { name: 'tooLong' }],
    [
      '61 prep minutes',
      { details: { ...draft.details, prepMinutes: '61' } },
      { prepMinutes: 'range' },
    ],
    [
      'fractional waiting',
      { details: { ...draft.details, restMinutes: '1.5' } },
      { restMinutes: 'range' },
    ],
  ])('refuses %s', (_, edits, errors) => {
    expect(parseDraft({ ...draft, ...edits }, 'en')).toMatchObject({ errors, errorCount: 1 });
  });

  test('accepts texts at their maximum length', () => {
    const edits = { name: 'a'.repeat(80), steps: [{ text: 'a'.repeat(500) }] };
    expect(parseDraft({ ...draft, ...edits }, 'en').errorCount).toBe(0);
  });

  test.each(['en', 'tr'])('an unedited copy of every recipe can be stored in %s', (language) => {
    function isCopyStorable(recipe) {
      const copy = createOwnRecipeDraft(recipe, catalogue.recipes, createFormat({ language }));
      const { fields, errorCount } = parseDraft(copy, language);
      const record = {
        ...fields,
        id: 'copy',
        updatedAt: new Date(0).toISOString(),
        deleted: false,
      };
      return errorCount === 0 && v.is(RECORD_KINDS.ownRecipes.schema, record);
    }
    expect(listIds(catalogue.recipes.filter((recipe) => !isCopyStorable(recipe)))).toEqual([]);
  });
});

describe('To my taste', () => {
  const draft = createLinesDraft([
    createLine('simple-syrup', 20, 'ml'),
    createLine('lemon-juice', 40, 'ml'),
    createLine('water', 100, 'ml'),
    createGarnish('lemon-juice', 8, 'ml'),
  ]);

  test.each([
    ['sweet', -1, [15, 40, 100, 8]],
    ['sour', 2, [20, 60, 100, 8]],
  ])('%s at level %i moves only its required lines', (taste, level, expectedAmounts) => {
    const lines = getSavedLines(
      setTasteLevel(draft, taste, level, ingredientsById, createFormat()),
    );
    expect(lines.map((line) => line.amountMl)).toEqual(expectedAmounts);
  });

  test('is not offered for an unmeasured sweetener', () => {
    expect(
      canAdjustTaste(createLinesDraft([createLine('sugar')]), 'sweet', ingredientsById, 'en'),
    ).toBe(false);
  });

  test('any sequence of levels that ends at 0 restores the amounts exactly', () => {
    const levelsArbitrary = fc.array(fc.integer({ min: -3, max: 3 }));
    assertProperty(linesArbitrary, levelsArbitrary, formatArbitrary, (lines, levels, format) => {
      let adjustedDraft = createLinesDraft(lines, format);
      for (const level of [...levels, 0]) {
        adjustedDraft = setTasteLevel(adjustedDraft, 'sweet', level, ingredientsById, format);
      }
      expect(getSavedLines(adjustedDraft, format.language)).toEqual(lines);
    });
  });
});
