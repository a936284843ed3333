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
import {
  placeSpiralInLiquid,
  placeInclusions,
  placeStickInLiquid,
  placeStraw,
} from './inLiquid.js';
import {
  arrangeLeaves,
  placePowder,
  placeFlatItemsOnSurface,
  placeScoop,
  placeSliceOnSurface,
  placeFlatSprig,
  placeCream,
  placeUprightSprig,
  placePiecesOnSurface,
  placeSprinkles,
  placeSliceInsideRim,
} from './onSurface.js';
import {
  placeRimCoating,
  placeOverRim,
  placePiecesOnSaucer,
  placeStickOnSaucer,
  placePiecesOnSkewer,
  placeSliceOnRim,
} from './onVessel.js';

// Whole fruit sinks unless ice or cream holds it up.
function placePieces(scene, ...placementArguments) {
  return (scene.mound.height > 0 ? placePiecesOnSurface : placePiecesOnSkewer)(
    scene,
    ...placementArguments,
  );
}

// Slices on both sides of the rim look like ears, so any after the first go inside the glass.
function placeSlice(scene, random, garnish, slotIndex) {
  return (slotIndex === 0 ? placeSliceOnRim : placeSliceInsideRim)(
    scene,
    random,
    garnish,
    slotIndex,
  );
}

const TALL_LAYOUT = {
  slice: placeSlice,
  twist: placeOverRim,
  crust: placeRimCoating,
  sprig: placeUprightSprig,
  branch: placeStickInLiquid,
  leaf: arrangeLeaves,
  piece: placePieces,
  flat: placeFlatItemsOnSurface,
  sprinkle: placeSprinkles,
  dust: placePowder,
  cream: placeCream,
  scoop: placeScoop,
  stick: placeStickInLiquid,
  straw: placeStraw,
  spiral: placeSpiralInLiquid,
};

const LAYOUTS = {
  tall: TALL_LAYOUT,
  bowl: { ...TALL_LAYOUT, slice: placeSliceInsideRim },
  shallow: { ...TALL_LAYOUT, sprig: placeFlatSprig, branch: placeFlatSprig },
  saucer: {
    ...TALL_LAYOUT,
    slice: placeSliceOnSurface,
    sprig: placeFlatSprig,
    branch: placeFlatSprig,
    stick: placeStickOnSaucer,
    piece: placePiecesOnSaucer,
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
  placements.unshift(placeInclusions(scene, random.createChild('inclusions'), inclusions));
  return (layerName) => placements.map((layers) => layers[layerName]);
}
