// All coordinates are in a 100 x 100 viewBox. The mark fits inside its inscribed circle.
const GLASS_PATH = `M26 32H66Q69 32 68 35C65 44 60 50 60 58C60 65 66 69 66 78C66 87 60 93 53 93H39
  C32 93 26 87 26 78C26 69 32 65 32 58C32 50 27 44 24 35Q23 32 26 32Z`;
const LIQUID_PATH = `M31.5 42Q39 38 46 42T59.6 44C57.6 48.5 55.8 53 55.8 58
  C55.8 66.5 61.8 70 61.8 78C61.8 84 58 88 52.5 88H39.5C34 88 30.2 84 30.2 78
  C30.2 70 36.2 66.5 36.2 58C36.2 52 33.8 47 31.5 42Z`;
const LEAF_PATH = 'M43 36C28 34 22 23 25 9C39 8 50 19 43 36Z';
const LEAF_VEIN_PATH = 'M42 34Q37 23 30.5 16';
const WHEEL = { centerX: 67, centerY: 31, radius: 19, segmentCount: 8 };
const BUBBLES = [
  { centerX: 41.5, centerY: 78, radius: 4.2 },
  { centerX: 50.5, centerY: 68, radius: 3.1 },
  { centerX: 44, centerY: 57, radius: 2.4 },
];
const GAP_STROKE = 'stroke="#000" stroke-width="6.5" stroke-linejoin="round"';

function drawCircle({ centerX, centerY, radius }, attributes) {
  return `<circle cx="${centerX}" cy="${centerY}" r="${radius}" ${attributes}/>`;
}

function drawWheelCutouts() {
  const { centerX, centerY, radius, segmentCount } = WHEEL;
  const pithRadius = radius - 3.8;
  const spokes = Array.from({ length: segmentCount }, (_, index) => {
    const rotation = `rotate(${((index + 0.5) * 360) / segmentCount} ${centerX} ${centerY})`;
    return `<path d="M${centerX} ${centerY}h${pithRadius}" transform="${rotation}"/>`;
  });
  const pith = drawCircle({ ...WHEEL, radius: pithRadius }, 'fill="none"');
  return `<g stroke="#000" stroke-width="1.7">${pith}${spokes.join('')}</g>`;
}

/** Removes the black `cutouts` from `shape`, so that details survive in a one-colour icon. */
function subtractShapes(maskId, shape, cutouts) {
  return `<mask id="${maskId}"><rect width="100" height="100" fill="#FFF"/>${cutouts.join('')}</mask>
    <g mask="url(#${maskId})">${shape}</g>`;
}

/** Draws a tulip glass with a mint leaf, a citrus wheel and bubbles in the colours of `palette`. */
export function drawMark(palette) {
  const glassGap = `<path d="${GLASS_PATH}" ${GAP_STROKE}/>`;
  const vein = `<path d="${LEAF_VEIN_PATH}" fill="none" stroke="#000" stroke-width="1.7" stroke-linecap="round"/>`;
  const bubbles = BUBBLES.map((bubble) => drawCircle(bubble, 'fill="#000"'));
  const wheel = drawCircle(WHEEL, `fill="${palette.wheel}"`);
  return [
    subtractShapes('leaf', `<path d="${LEAF_PATH}" fill="${palette.leaf}"/>`, [glassGap, vein]),
    subtractShapes('wheel', wheel, [glassGap, drawWheelCutouts()]),
    `<path d="${GLASS_PATH}" fill="${palette.glassFill}" stroke="${palette.glassStroke}" stroke-width="2.6"/>`,
    subtractShapes('liquid', `<path d="${LIQUID_PATH}" fill="${palette.liquid}"/>`, bubbles),
  ].join('');
}
