/**
 * One shape for each id in GLASSES. Lengths are canvas units, heights measured up from the base.
 *
 * profile       outer radius by height
 * floorHeight   height of the inside floor
 * headroom      distance from the rim down to the liquid
 * tilt          minor-to-major axis ratio of a horizontal circle, set by the viewing angle
 * decorations   ids from decorations.js, of which each recipe gets one
 * canHoldHead   whether thick foam rises above the rim
 * maxZoom       limit for framing.js, so that the portrait crop keeps the whole vessel
 * layout        id of the placement rules in garnish/layouts.js
 */
const DEFAULTS = {
  material: 'glass',
  centerX: 492,
  baseY: 880,
  tilt: 0.19,
  headroom: 42,
  decorations: ['plain'],
  layout: 'tall',
  garnishScale: 1,
  canHoldHead: false,
  maxZoom: 1.17,
};

const SHAPES = {
  highball: {
    profile: { 0: 136, 280: 143, 570: 152 },
    floorHeight: 56,
    canHoldHead: true,
    decorations: ['plain', 'plain', 'plain', 'reeded', 'starburst'],
  },
  rocks: {
    profile: { 0: 192, 210: 204, 430: 216 },
    floorHeight: 72,
    baseY: 836,
    tilt: 0.22,
    headroom: 74,
    decorations: ['plain', 'diamond', 'starburst'],
    garnishScale: 1.15,
  },
  tumbler: {
    profile: { 0: 134, 170: 160, 350: 178, 520: 188 },
    floorHeight: 50,
    canHoldHead: true,
    baseY: 858,
    tilt: 0.22,
    headroom: 50,
    decorations: ['plain', 'panelled', 'panelled', 'gilded', 'reeded'],
    garnishScale: 1.08,
  },
  hurricane: {
    profile: { 92: 20, 113: 64, 164: 120, 244: 148, 334: 134, 428: 109, 500: 109, 600: 138 },
    floorHeight: 122,
    foot: { radius: 122, stemRadius: 15 },
    baseY: 890,
    headroom: 34,
  },
  milkshake: {
    profile: { 66: 24, 90: 58, 190: 82, 340: 108, 460: 144, 560: 158 },
    floorHeight: 102,
    canHoldHead: true,
    foot: { radius: 128, stemRadius: 22 },
    baseY: 890,
    headroom: 26,
    decorations: ['fluted'],
  },
  coupe: {
    profile: { 375: 14, 390: 68, 423: 148, 478: 213, 548: 243, 625: 246 },
    floorHeight: 398,
    foot: { radius: 148, stemRadius: 9 },
    tilt: 0.21,
    headroom: 26,
    layout: 'shallow',
    maxZoom: 1.1,
  },
  martini: {
    profile: { 335: 10, 490: 136, 645: 262 },
    floorHeight: 360,
    foot: { radius: 146, stemRadius: 8 },
    headroom: 36,
    layout: 'shallow',
    maxZoom: 1.1,
  },
  margarita: {
    profile: { 270: 12, 286: 52, 330: 82, 388: 94, 420: 134, 458: 208, 516: 244, 590: 252 },
    floorHeight: 294,
    foot: { radius: 146, stemRadius: 10 },
    headroom: 36,
    layout: 'shallow',
    maxZoom: 1.1,
  },
  flute: {
    profile: { 220: 10, 246: 42, 325: 82, 450: 100, 590: 96, 715: 84 },
    floorHeight: 250,
    foot: { radius: 112, stemRadius: 8 },
    baseY: 900,
    headroom: 62,
    garnishScale: 0.8,
  },
  wine: {
    profile: { 235: 13, 252: 60, 294: 132, 366: 185, 442: 197, 552: 181, 660: 152 },
    floorHeight: 260,
    foot: { radius: 138, stemRadius: 8 },
    baseY: 895,
    headroom: 84,
    layout: 'bowl',
  },
  'copper-mug': {
    material: 'copper',
    profile: { 0: 168, 30: 180, 230: 199, 440: 183, 480: 180 },
    floorHeight: 20,
    canHoldHead: true,
    handle: { topHeight: 390, bottomHeight: 105, reach: 205, thickness: 32 },
    centerX: 462,
    baseY: 850,
    tilt: 0.24,
    headroom: 22,
    layout: 'bowl',
  },
  mug: {
    profile: { 0: 146, 40: 170, 150: 184, 320: 187, 470: 187 },
    floorHeight: 48,
    canHoldHead: true,
    handle: { topHeight: 380, bottomHeight: 125, reach: 200, thickness: 38 },
    centerX: 468,
    baseY: 850,
    tilt: 0.25,
    headroom: 48,
    decorations: ['plain', 'plain', 'reeded', 'panelled'],
  },
  cup: {
    material: 'porcelain',
    profile: { 0: 106, 22: 114, 60: 162, 145: 206, 260: 226, 360: 236 },
    floorHeight: 20,
    handle: { topHeight: 280, bottomHeight: 105, reach: 170, thickness: 32 },
    saucerRadius: 340,
    maxZoom: 1.06,
    centerX: 480,
    baseY: 785,
    tilt: 0.35,
    headroom: 26,
    layout: 'saucer',
  },
  demitasse: {
    material: 'porcelain',
    profile: { 0: 104, 20: 110, 52: 146, 130: 164, 240: 172, 330: 188 },
    floorHeight: 20,
    handle: { topHeight: 255, bottomHeight: 100, reach: 150, thickness: 26 },
    saucerRadius: 305,
    maxZoom: 1.12,
    centerX: 485,
    baseY: 775,
    tilt: 0.35,
    headroom: 22,
    layout: 'saucer',
  },
  tulip: {
    profile: { 0: 92, 32: 122, 110: 148, 200: 132, 305: 106, 400: 119, 480: 145, 545: 166 },
    floorHeight: 42,
    saucerRadius: 280,
    baseY: 830,
    tilt: 0.24,
    headroom: 62,
    decorations: ['plain', 'gilded'],
    garnishScale: 0.95,
  },
};

export function getVesselShape(glassId) {
  if (!SHAPES[glassId]) throw new Error(`No vessel shape is defined for glass "${glassId}".`);
  return { ...DEFAULTS, ...SHAPES[glassId] };
}
