export const DISPLAY_UNITS = ['ml', 'oz'];
export const ML_PER_OZ = 29.5735;

export const UNIT_LABELS = [
  'g',
  'tsp',
  'tbsp',
  'dash',
  'pinch',
  'piece',
  'slice',
  'wedge',
  'strip',
  'leaf',
  'sprig',
  'stick',
  'stalk',
  'pod',
  'bag',
  'scoop',
];

/** Volume of the unit labels that measure volume. */
export const ML_PER_UNIT_LABEL = { tsp: 5, tbsp: 15, dash: 1 };
