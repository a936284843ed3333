export const WHITE = '#FFFFFF';
export const CREAM = '#FFF6DE';
export const GLASS = '#EDF6FC';
export const STEEL = '#B4C0CC';
export const LEAF_GREEN = '#3FA34D';
export const STEM_BROWN = '#8A5A33';

const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

function parseChannels(color) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function mixColors(baseColor, otherColor, ratio) {
  const otherChannels = parseChannels(otherColor);
  const hexChannels = parseChannels(baseColor)
    .map((channel, index) => Math.round(channel + (otherChannels[index] - channel) * ratio))
    .map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${hexChannels.join('')}`;
}

export function lightenColor(color, ratio) {
  return mixColors(color, WHITE, ratio);
}

/** Mixes with a dark brown, because black turns yellows olive. */
export function darkenColor(color, ratio) {
  return mixColors(color, '#2A0C08', ratio);
}

/** Returns the perceived brightness of `color`, from 0 to 1. */
export function computeLuma(color) {
  return parseChannels(color).reduce(
    (sum, channel, index) => sum + (channel / 255) * LUMA_WEIGHTS[index],
    0,
  );
}
