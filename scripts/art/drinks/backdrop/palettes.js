import { createColor, darkenColor, measureColor } from '../graphics/index.js';

// OKLCH [lightness, chroma, hue] of each wall. All are mid-tones, to suit both app themes.
const WALL_COLORS = {
  blush: [0.72, 0.062, 8],
  rosewood: [0.53, 0.075, 2],
  coral: [0.7, 0.1, 32],
  terracotta: [0.55, 0.088, 34],
  apricot: [0.74, 0.085, 60],
  walnut: [0.49, 0.048, 55],
  ochre: [0.76, 0.1, 84],
  olive: [0.55, 0.065, 122],
  sage: [0.7, 0.062, 145],
  forest: [0.5, 0.07, 162],
  seafoam: [0.71, 0.07, 180],
  teal: [0.54, 0.072, 192],
  lagoon: [0.66, 0.082, 210],
  petrol: [0.48, 0.068, 228],
  sky: [0.71, 0.072, 240],
  denim: [0.56, 0.088, 252],
  periwinkle: [0.68, 0.075, 278],
  indigo: [0.48, 0.085, 282],
  lilac: [0.68, 0.068, 312],
  plum: [0.5, 0.075, 328],
};

export const BACKDROPS = Object.entries(WALL_COLORS).map(([id, [lightness, chroma, hue]]) => {
  const base = createColor(lightness, chroma, hue);
  const shadeHue = measureColor(darkenColor(base, 0.3)).hue;
  return {
    id,
    lightness,
    hue,
    base,
    light: createColor(lightness + (1 - lightness) * 0.62, chroma * 0.7, hue),
    dark: createColor(lightness * 0.6, chroma * 0.85, shadeHue),
    shadow: createColor(lightness * 0.38, chroma * 0.55, shadeHue),
  };
});
