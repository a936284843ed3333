import {
  createHorizontalGradient,
  createVerticalGradient,
  setAlpha,
  WHITE,
} from '../graphics/index.js';

export const GOLD = createHorizontalGradient({
  0: '#9c7026',
  24: '#ffeaa9',
  45: '#dfb253',
  66: '#ab7a28',
  100: '#eac670',
});

/** Returns the alternating light and dark reflections of a thick glass edge. */
export function createEdgeReflection(backdrop) {
  return createHorizontalGradient({
    0: setAlpha(backdrop.shadow, 0.7),
    7: setAlpha(WHITE, 0.75),
    20: WHITE,
    38: setAlpha(WHITE, 0.3),
    55: setAlpha(backdrop.dark, 0.35),
    72: setAlpha(WHITE, 0.45),
    88: setAlpha(WHITE, 0.95),
    100: setAlpha(backdrop.shadow, 0.6),
  });
}

export function createFadingHighlight(opacity) {
  return createVerticalGradient({
    0: setAlpha(WHITE, opacity),
    40: setAlpha(WHITE, opacity * 0.52),
    100: setAlpha(WHITE, 0.02),
  });
}
