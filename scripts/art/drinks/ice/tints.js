import {
  backlightColor,
  clampValue,
  darkenColor,
  measureColor,
  mixColors,
  WHITE,
} from '../graphics/index.js';

/** Submerged ice takes the colour of the liquid at `height`. */
export function getSubmergedTint({ liquid, backdrop }, height) {
  const color = liquid.getColorAt(height);
  const wallColor = mixColors(backdrop.base, backdrop.light, 0.5);
  return {
    light: mixColors(
      backlightColor(color, 1.3),
      WHITE,
      clampValue(measureColor(color).lightness - 0.16, 0, 0.4),
    ),
    base: mixColors(color, wallColor, liquid.transparency),
    dark: mixColors(darkenColor(color, 0.3), backdrop.dark, liquid.transparency * 1.3),
  };
}

/** Exposed ice takes the colour of the backdrop, with `liquidShare` of the liquid's. */
export function getExposedTint({ liquid, backdrop }, liquidShare) {
  return {
    light: WHITE,
    base: mixColors(mixColors(backdrop.light, '#e2f3fb', 0.68), liquid.top, liquidShare),
    dark: mixColors(mixColors(backdrop.dark, '#6a9cb4', 0.55), liquid.dark, liquidShare),
  };
}
