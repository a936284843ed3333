import {
  backlightColor,
  clampValue,
  createFixedGradient,
  darkenColor,
  interpolateValue,
  measureColor,
  mixColors,
  sampleStops,
  setAlpha,
  WHITE,
} from '../graphics/index.js';

const MAX_TRANSPARENCY = { clear: 0.8, cloudy: 0.18, opaque: 0 };
// Opacity of an object seen through the liquid.
const VISIBILITY = { clear: 1, cloudy: 0.9, opaque: 0.42 };

function getGlowColor({ color, clarity }) {
  if (clarity !== 'opaque') return backlightColor(color, clarity === 'clear' ? 1 : 0.7);
  return mixColors(backlightColor(color, 0.2), WHITE, 0.08);
}

function createColorStops({ color, topColor, bottomColor }, alpha) {
  const upperStops = topColor
    ? { 0: topColor, 25: topColor }
    : { 0: setAlpha(backlightColor(color, 0.06), alpha) };
  const lowerStops = bottomColor
    ? { 84: bottomColor, 100: darkenColor(bottomColor, 0.12) }
    : { 100: setAlpha(darkenColor(color, 0.08), alpha) };
  return { ...upperStops, 48: setAlpha(color, alpha), ...lowerStops };
}

/** Derives the liquid's colours and outline from a recipe's `look`. */
export function createLiquid(look, vessel, headroom) {
  const { color, clarity } = look;
  const { lightness, chroma } = measureColor(color);
  const paleness = clampValue((0.1 - chroma) / 0.075) * clampValue((lightness - 0.72) / 0.18);
  const transparency = paleness * MAX_TRANSPARENCY[clarity];
  const level = vessel.rimHeight - headroom;
  const radius = vessel.getInnerRadius(level);
  const stops = createColorStops(look, 1);
  return {
    clarity,
    isLayered: Boolean(look.topColor ?? look.bottomColor),
    base: color,
    top: look.topColor ?? color,
    bottom: sampleStops(stops, 100),
    light: getGlowColor(look),
    dark: darkenColor(color, clarity === 'opaque' ? 0.27 : 0.37),
    transparency,
    visibility: VISIBILITY[clarity],
    level,
    radius,
    depth: level - vessel.floorHeight,
    surfaceY: vessel.baseY - level,
    surface: vessel.traceSection(level, radius),
    outline: vessel.traceBody(vessel.floorHeight, level, vessel.getInnerRadius),
    paint: createFixedGradient(
      createColorStops(look, 1 - transparency),
      vessel.getAxisPoint(level),
      vessel.getAxisPoint(vessel.floorHeight - 14),
    ),
    getColorAt: (height) =>
      sampleStops(stops, (100 * (level - height)) / (level - vessel.floorHeight)),
    // `ratio` is 0 at the floor and 1 at the surface.
    getHeightAt: (ratio) => interpolateValue(vessel.floorHeight, level, ratio),
  };
}
