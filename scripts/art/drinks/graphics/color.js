// Colours are hex strings. Lightness, chroma and hue are OKLCH coordinates.
import { clampChroma, formatHex, formatHex8, interpolate, oklch, rgb } from 'culori';
import { clampValue } from './math.js';

export const WHITE = '#ffffff';
export const BLACK = '#000000';

export function mixColors(from, to, ratio) {
  return formatHex(interpolate([from, to])(clampValue(ratio)));
}

export function setAlpha(color, alpha) {
  return formatHex8({ ...rgb(color), alpha });
}

export function measureColor(color) {
  const { l: lightness, c: chroma, h: hue = 90 } = oklch(color);
  return { lightness, chroma, hue };
}

export function createColor(lightness, chroma, hue) {
  const color = { mode: 'oklch', l: clampValue(lightness), c: chroma, h: hue };
  return formatHex(clampChroma(color, 'oklch'));
}

export function getHueDistance(firstHue, secondHue) {
  const distance = Math.abs(firstHue - secondHue) % 360;
  return Math.min(distance, 360 - distance);
}

/** Darkens by `amount` (0 to 1). Yellows shift towards orange, since dark yellow reads as olive. */
export function darkenColor(color, amount) {
  const { lightness, chroma, hue } = measureColor(color);
  const warmShift = -70 * clampValue(1 - getHueDistance(hue, 90) / 70);
  const greenShift = 45 * clampValue(1 - getHueDistance(hue, 120) / 40);
  const hueShift = hue < 112 ? warmShift : greenShift;
  return createColor(lightness * (1 - amount), chroma + amount * 0.08, hue + hueShift * amount);
}

/** Lightens by `amount` (0 to 1) and keeps the chroma. Oranges shift towards yellow. */
export function lightenColor(color, amount) {
  const { lightness, chroma, hue } = measureColor(color);
  const hueShift = 50 * clampValue(1 - getHueDistance(hue, 55) / 50);
  return createColor(lightness + (1 - lightness) * amount, chroma, hue + hueShift * amount);
}

/** Returns the colour of gradient `stops` ({ percentage: colour }) at `percentage`. */
export function sampleStops(stops, percentage) {
  const positionedColors = Object.entries(stops).map(([offset, color]) => [color, offset / 100]);
  return formatHex(interpolate(positionedColors)(clampValue(percentage / 100)));
}

/** Returns the colour of warm light that has passed through a liquid of `color`. */
export function backlightColor(color, intensity) {
  const { r: red, g: green, b: blue } = rgb(color);
  const exposeChannel = (value, gain) => 1 - (1 - value) ** (1 + gain * intensity);
  const exposed = {
    mode: 'rgb',
    r: exposeChannel(red, 3.6),
    g: exposeChannel(green, 2.1),
    b: exposeChannel(blue, 0.7),
  };
  const { lightness, chroma, hue } = measureColor(exposed);
  return createColor(lightness, chroma * (1 + 0.3 * intensity), hue);
}
