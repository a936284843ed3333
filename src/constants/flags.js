// Values of an ingredient's `contains` array.

/** The fourteen allergens of EU regulation 1169/2011. */
export const ALLERGEN_FLAGS = [
  'milk',
  'tree-nuts',
  'peanut',
  'gluten',
  'soy',
  'sesame',
  'egg',
  'fish',
  'celery',
  'mustard',
  'sulphites',
  'crustaceans',
  'molluscs',
  'lupin',
];

export const CAUTION_FLAGS = [
  'caffeine',
  'quinine',
  'grapefruit',
  'honey',
  'liquorice',
  'hibiscus',
  'sage',
  'trace-alcohol',
];

/** An animal product that no other flag implies, such as gelatine. */
export const ANIMAL_FLAG = 'animal';
export const ANIMAL_DERIVED_FLAGS = ['milk', 'egg', 'fish', 'crustaceans', 'molluscs', 'honey'];

export const CONTAINS_FLAGS = [...ALLERGEN_FLAGS, ...CAUTION_FLAGS, ANIMAL_FLAG];

/** Only a preset's flags are stored, never its key. */
export const AVOID_PRESETS = {
  pregnancy: ['caffeine', 'quinine', 'liquorice', 'hibiscus', 'sage', 'trace-alcohol'],
  noImitationSpirits: ['trace-alcohol'],
};
