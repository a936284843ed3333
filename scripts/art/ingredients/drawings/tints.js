// Saturated mid-tones: at the background opacity they are pastel on light and deep on dark.
export const TINTS = {
  red: '#FA5252',
  pink: '#F7598F',
  purple: '#A56EF0',
  blue: '#339AF0',
  teal: '#20C0A8',
  green: '#40C057',
  lime: '#94D82D',
  yellow: '#FFCC0A',
  amber: '#FFA50A',
  orange: '#FF8014',
  brown: '#EB8A3A',
};
