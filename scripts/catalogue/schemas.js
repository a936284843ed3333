import * as v from 'valibot';
import { CONTAINS_FLAGS } from '../../src/constants/flags.js';
import {
  MAX_AMOUNT_ML,
  MAX_COUNT,
  MAX_NAME_LENGTH,
  MAX_PREP_MINUTES,
  MAX_SERVINGS,
} from '../../src/constants/limits.js';
import { UNIT_LABELS } from '../../src/constants/units.js';
import * as vocabulary from '../../src/constants/vocabulary.js';
import { NUTRIENTS } from '../../src/domain/nutrition.js';

const MIN_RECIPE_STEP_COUNT = 3;
const MAX_RECIPE_STEP_COUNT = 6;
// Cook Mode shows a step in 34-point type.
const MAX_RECIPE_STEP_LENGTH = 170;

const Id = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id'));
const Text = v.pipe(v.string(), v.trim(), v.nonEmpty('Expected a non-empty text'));
const Color = v.pipe(v.string(), v.hexColor());
const PositiveNumber = v.pipe(v.number(), v.gtValue(0));
const NonNegativeNumber = v.pipe(v.number(), v.minValue(0));
const Ratio = v.pipe(NonNegativeNumber, v.maxValue(1));
const OptionalTrue = v.optional(v.literal(true));

function createIntegerSchema(min, max = Infinity) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

function createUniqueArraySchema(itemSchema, minLength = 0) {
  return v.pipe(
    v.array(itemSchema),
    v.minLength(minLength),
    v.check((items) => new Set(items).size === items.length, 'Expected no duplicate values'),
  );
}

function createTranslationSchema(maxLength = Infinity) {
  return v.strictObject(
    v.entriesFromList(vocabulary.LANGUAGES, v.pipe(Text, v.maxLength(maxLength))),
  );
}

const Translation = createTranslationSchema();
const Name = createTranslationSchema(MAX_NAME_LENGTH);
const Ids = createUniqueArraySchema(Id);

const Line = v.pipe(
  v.strictObject({
    ingredientId: Id,
    amountMl: v.nullable(v.pipe(PositiveNumber, v.maxValue(MAX_AMOUNT_ML))),
    count: v.nullable(v.pipe(PositiveNumber, v.maxValue(MAX_COUNT))),
    unitLabel: v.nullable(v.picklist(UNIT_LABELS)),
    optional: v.boolean(),
    yieldRatio: v.optional(Ratio),
  }),
  v.check(
    (line) => line.amountMl === null || line.count === null,
    'Expected amountMl or count, not both',
  ),
  v.check(
    (line) => (line.count === null) === (line.unitLabel === null),
    'Expected count and unitLabel together',
  ),
);
const Lines = v.pipe(v.array(Line), v.nonEmpty());

const Step = v.strictObject({
  ...createTranslationSchema(MAX_RECIPE_STEP_LENGTH).entries,
  uses: Ids,
  seconds: v.optional(createIntegerSchema(1)),
});

const Look = v.strictObject({
  color: Color,
  bottomColor: v.optional(Color),
  topColor: v.optional(Color),
  clarity: v.picklist(['clear', 'cloudy', 'opaque']),
  ice: v.picklist(['none', 'few', 'cubes', 'large', 'crushed', 'frozen']),
  foam: v.optional(v.picklist(['thin', 'thick'])),
  rim: v.optional(Id),
  straw: OptionalTrue,
  floating: v.optional(Ids),
});

export const RecipeSchema = v.strictObject({
  id: Id,
  name: Name,
  description: Translation,
  imageAsset: Text,
  styles: createUniqueArraySchema(v.picklist(vocabulary.STYLES)),
  moods: createUniqueArraySchema(v.picklist(vocabulary.MOODS), 1),
  seasons: createUniqueArraySchema(v.picklist(vocabulary.SEASONS), 1),
  occasions: createUniqueArraySchema(v.picklist(vocabulary.OCCASIONS), 1),
  glass: v.picklist(vocabulary.GLASSES),
  equipment: createUniqueArraySchema(v.picklist(vocabulary.EQUIPMENT)),
  temperature: v.picklist(vocabulary.TEMPERATURES),
  madeToOrder: v.optional(v.literal(true)),
  prepMinutes: createIntegerSchema(1, MAX_PREP_MINUTES),
  restMinutes: createIntegerSchema(0),
  difficulty: v.picklist(vocabulary.DIFFICULTIES),
  baseServings: createIntegerSchema(1, MAX_SERVINGS),
  ingredients: Lines,
  steps: v.pipe(
    v.array(Step),
    v.minLength(MIN_RECIPE_STEP_COUNT),
    v.maxLength(MAX_RECIPE_STEP_COUNT),
  ),
  tipIds: Ids,
  look: Look,
});

const Nutrition = v.pipe(
  v.strictObject({
    ...v.entriesFromList(NUTRIENTS, NonNegativeNumber),
    usda: v.optional(v.pipe(v.string(), v.digits(), v.length(5))),
    estimate: v.optional(Text),
  }),
  v.check(({ usda, estimate }) => Boolean(usda ?? estimate), 'Expected usda or estimate'),
);

const Homemade = v.strictObject({
  ingredients: Lines,
  steps: v.pipe(v.array(Translation), v.minLength(2), v.maxLength(4)),
  keepsDays: createIntegerSchema(1),
});

export const IngredientSchema = v.strictObject({
  id: Id,
  name: Name,
  category: v.picklist(vocabulary.INGREDIENT_CATEGORIES),
  description: Translation,
  flavourTags: createUniqueArraySchema(v.picklist(vocabulary.FLAVOUR_TAGS), 1),
  substituteIds: Ids,
  sourceIds: v.optional(Ids),
  contains: createUniqueArraySchema(v.picklist(CONTAINS_FLAGS)),
  nutrition: Nutrition,
  gramsPerMl: PositiveNumber,
  gramsPerUnit: v.record(v.picklist(UNIT_LABELS), PositiveNumber),
  acidPercent: v.pipe(NonNegativeNumber, v.maxValue(100)),
  yieldRatio: v.optional(Ratio),
  taste: v.optional(v.picklist(['sweet', 'sour'])),
  alwaysOnHand: OptionalTrue,
  basic: OptionalTrue,
  carbonated: OptionalTrue,
  addLast: OptionalTrue,
  homemade: v.optional(Homemade),
});

export const TipSchema = v.strictObject({
  id: Id,
  category: v.picklist(vocabulary.TIP_CATEGORIES),
  title: Name,
  body: Translation,
  recipeIds: createUniqueArraySchema(Id, 1),
});
