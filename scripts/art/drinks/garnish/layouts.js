/**
 * A layout maps each garnish kind to a placement: (scene, random, garnish, slotIndex) => layers.
 * From back to front the layers are:
 *
 * submerged, near           inside the liquid, behind and in front of the ice
 * backRim, foliage, rear    above the liquid, behind the exposed ice
 * mound, dust               cream or a scoop, and powder on it
 * rim, top                  behind the front wall of the vessel
 * frontRim, front           in front of the vessel
 */
import { coilInLiquid, spreadInclusions, standStick, standStraw } from './inLiquid.js';
import {
  arrangeLeaves,
  dustSurface,
  floatFlatItems,
  floatScoop,
  floatSlice,
  laySprig,
  pipeCream,
  plantSprig,
  restPieces,
  scatterSprinkles,
  tuckSlice,
} from './onSurface.js';
import {
  crustRim,
  hangOnRim,
  layPiecesOnSaucer,
  layStickOnSaucer,
  skewerPieces,
  slotOnRim,
} from './onVessel.js';

// Whole fruit sinks unless ice or cream holds it up.
function restOrSkewerPieces(scene, ...placementArguments) {
  return (scene.mound.height > 0 ? restPieces : skewerPieces)(scene, ...placementArguments);
}

// Slices on both sides of the rim look like ears, so any after the first go inside the glass.
function slotOrTuckSlice(scene, random, garnish, slotIndex) {
  return (slotIndex === 0 ? slotOnRim : tuckSlice)(scene, random, garnish, slotIndex);
}

const TALL_LAYOUT = {
  slice: slotOrTuckSlice,
  twist: hangOnRim,
  crust: crustRim,
  sprig: plantSprig,
  branch: standStick,
  leaf: arrangeLeaves,
  piece: restOrSkewerPieces,
  flat: floatFlatItems,
  sprinkle: scatterSprinkles,
  dust: dustSurface,
  cream: pipeCream,
  scoop: floatScoop,
  stick: standStick,
  straw: standStraw,
  spiral: coilInLiquid,
};

const LAYOUTS = {
  tall: TALL_LAYOUT,
  bowl: { ...TALL_LAYOUT, slice: tuckSlice },
  shallow: { ...TALL_LAYOUT, sprig: laySprig, branch: laySprig },
  saucer: {
    ...TALL_LAYOUT,
    slice: floatSlice,
    sprig: laySprig,
    branch: laySprig,
    stick: layStickOnSaucer,
    piece: layPiecesOnSaucer,
  },
};

/** Places every garnish of `scene`, and returns a function from a layer name to its drawings. */
export function placeGarnishes(scene, random) {
  const layout = LAYOUTS[scene.vessel.layout];
  const inclusions = scene.garnishes.filter(({ kind }) => kind === 'inclusion');
  const others = scene.garnishes.filter(({ kind }) => kind !== 'inclusion');
  // A twist and a slice compete for the same positions on the rim.
  const getSlotGroup = ({ kind }) => (kind === 'twist' ? 'slice' : kind);

  const placements = others.map((garnish, index) => {
    const slotIndex = others
      .slice(0, index)
      .filter((earlier) => getSlotGroup(earlier) === getSlotGroup(garnish)).length;
    return layout[garnish.kind](scene, random.createChild(garnish.id), garnish, slotIndex);
  });
  placements.unshift(spreadInclusions(scene, random.createChild('inclusions'), inclusions));
  return (layerName) => placements.map((layers) => layers[layerName]);
}
