import { LANGUAGES } from '../../../src/constants/vocabulary.js';

/** Matches any of `alternatives` as whole words; `\b` treats Turkish letters as boundaries. */
export function createWordPattern(alternatives) {
  return new RegExp(`(?<!\\p{L})(${alternatives.join('|')})(?!\\p{L})`, 'iu');
}

// Durations and temperatures do not scale with servings, so step text may state them.
const DURATION_OR_TEMPERATURE = {
  en: /\d[\d.]*(\s*(–|-|to|or)\s*\d+)?[\s-]*(more )?(°C|degree|second|minute|hour|day|week)/g,
  tr: /\d[\d,]*(\s*(–|-|ila)\s*\d+)?\s*(°C|derece|saniye|dakika|saat|gün|hafta)/g,
};

const NUMERAL = /\p{N}\S*( \p{L}+)?/u;

// "A slice" and "bir dilim" are allowed, because a step may give one to each glass.
const SPELLED_AMOUNT = {
  en: createWordPattern([
    '(two|three|four|five|six|seven|eight|nine|ten) (teaspoons|tablespoons|spoonfuls|cups|dashes|drops|pinches|scoops|slices|wedges|leaves|sprigs|sticks|pods|bags)',
    '(a|one) (teaspoon|tablespoon|cup|litre) of',
    'half an? (lemon|lime|orange|grapefruit)',
  ]),
  tr: createWordPattern([
    '(iki|üç|dört|beş|altı|yedi|sekiz|dokuz|on) (kaşık|bardak|fincan|damla|tutam|top|dilim|yaprak|dal|çubuk|adet|poşet)',
    '(yarım|bir|iki|üç|dört|beş|altı) ((çay|tatlı|yemek) kaşığı|(su|çay) bardağı|litre)',
    'yarım (bardak|fincan|limonu?n?|misket|portakalı?n?|greyfurtu?n?)',
  ]),
};

const CLAIM = {
  en: createWordPattern(['(?<!(heat|freezer|food)-)safe', 'healthy', 'detox', '0\\.0 ?%']),
  tr: createWordPattern(['güvenli(dir)?', 'sağlıklı(dır)?', 'şifalı(dır)?', 'detoks', '% ?0,0']),
};

function findAmount(text, language) {
  const remainingText = text
    .replace(DURATION_OR_TEMPERATURE[language], '')
    .toLocaleLowerCase(language);
  return (remainingText.match(NUMERAL) ?? remainingText.match(SPELLED_AMOUNT[language]))?.[0];
}

export function checkStepAmounts(steps) {
  return steps.flatMap((step, index) =>
    LANGUAGES.flatMap((language) => {
      const amount = findAmount(step[language], language);
      return amount ? [`step ${index + 1} (${language}) states the amount "${amount}"`] : [];
    }),
  );
}

export function checkClaims(translations) {
  return translations.flatMap((translation) =>
    LANGUAGES.flatMap((language) => {
      const claim = translation[language].match(CLAIM[language])?.[0];
      return claim ? [`text (${language}) makes the health or alcohol claim "${claim}"`] : [];
    }),
  );
}
