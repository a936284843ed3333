// Closed value lists of the catalogue. Array order is display order.

export const LANGUAGES = ['en', 'tr'];
export const APPEARANCES = ['system', 'light', 'dark'];
export const STYLES = ['classic', 'tropical', 'creamy', 'citrus', 'fizzy'];
export const MOODS = ['refreshing', 'calm', 'energetic', 'cheerful', 'cosy', 'elegant'];
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'];
export const OCCASIONS = [
  'breakfast',
  'dinner',
  'party',
  'picnic',
  'celebration',
  'at-home',
  'iftar',
];
export const DIFFICULTIES = ['easy', 'medium', 'hard'];
export const TEMPERATURES = ['cold', 'hot'];
export const TIP_CATEGORIES = ['technique', 'garnish', 'ingredients', 'equipment'];

export const INGREDIENT_CATEGORIES = [
  'syrup',
  'juice',
  'fruit',
  'herb',
  'tea',
  'spice',
  'non-alcoholic-spirit',
  'mixer',
  'dairy',
  'pantry',
];

export const GLASS_CAPACITY_ML = {
  highball: 380,
  rocks: 300,
  tumbler: 280,
  hurricane: 450,
  milkshake: 450,
  coupe: 200,
  martini: 200,
  margarita: 330,
  flute: 180,
  wine: 420,
  'copper-mug': 400,
  mug: 350,
  cup: 220,
  demitasse: 90,
  tulip: 140,
};
export const GLASSES = Object.keys(GLASS_CAPACITY_ML);

export const EQUIPMENT = [
  'jigger',
  'shaker',
  'mixing-glass',
  'bar-spoon',
  'muddler',
  'strainer',
  'fine-sieve',
  'muslin',
  'blender',
  'whisk',
  'milk-frother',
  'saucepan',
  'frying-pan',
  'kettle',
  'teapot',
  'cezve',
  'jug',
  'jar',
  'bowl',
  'knife',
  'peeler',
  'grater',
  'citrus-press',
  'mortar',
  'freezer-tray',
];

export const FLAVOUR_TAGS = [
  'sweet',
  'sour',
  'bitter',
  'salty',
  'savoury',
  'spicy',
  'warming',
  'cooling',
  'fruity',
  'citrus',
  'berry',
  'tropical',
  'floral',
  'herbal',
  'earthy',
  'nutty',
  'creamy',
  'caramel',
  'roasted',
  'smoky',
  'tannic',
  'fresh',
  'fizzy',
  'neutral',
];
