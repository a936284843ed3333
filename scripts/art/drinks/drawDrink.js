import { drawBackdrop } from './backdrop/drawBackdrop.js';
import { drawStillLife } from './backdrop/stillLife.js';
import { applyZoom } from './framing.js';
import { placeGarnishes } from './garnish/layouts.js';
import {
  applyClip,
  applyOpacity,
  createRandom,
  fillPath,
  serialiseDocument,
} from './graphics/index.js';
import { drawIce } from './ice/index.js';
import { drawLiquidBody, drawLiquidShading, drawLiquidSurface } from './liquid/body.js';
import { drawRisingBubbles, drawSurfaceFizz } from './liquid/bubbles.js';
import { drawCondensation } from './liquid/condensation.js';
import { drawFoam, drawFoamHead } from './liquid/foam.js';
import { drawSteam } from './liquid/steam.js';
import { drawVesselBack, drawVesselFront } from './vessel/index.js';

function drawBelowSurface(scene, random, ice, getGarnishLayer) {
  const { liquid } = scene;
  return applyClip(liquid.outline, [
    drawLiquidBody(scene, random),
    applyOpacity(liquid.visibility, [getGarnishLayer('submerged'), ice.submerged]),
    // Each cube has one tint, so layers are repainted over the ice to keep their blend smooth.
    liquid.isLayered && fillPath(liquid.outline, liquid.paint, 0.3),
    getGarnishLayer('near'),
    ice.near,
    drawLiquidShading(scene),
    scene.isCarbonated && drawRisingBubbles(scene, random),
  ]);
}

function drawAboveSurface(scene, random, ice, getGarnishLayer) {
  const hasFoam = Boolean(scene.recipe.look.foam);
  return [
    applyClip(scene.vessel.contentRegion, [
      hasFoam ? drawFoam(scene, random) : drawLiquidSurface(scene),
      scene.isCarbonated && !hasFoam && drawSurfaceFizz(scene, random),
      ['backRim', 'foliage', 'rear'].map(getGarnishLayer),
      scene.hasHead ? drawFoamHead(scene, random) : ice.exposed,
      ['mound', 'dust'].map(getGarnishLayer),
    ]),
    ['rim', 'top'].map(getGarnishLayer),
  ];
}

/** Returns the SVG document of `scene`, painted from back to front and lit from the upper left. */
export function drawDrink(scene) {
  const { recipe, vessel } = scene;
  const { createChild } = createRandom(recipe.id);
  const ice = drawIce(scene, createChild('ice'));
  const stillLife = drawStillLife(scene, createChild('still life'));
  const getGarnishLayer = placeGarnishes(scene, createChild('garnishes'));
  const isHot = recipe.temperature === 'hot';

  const subject = [
    stillLife.behind,
    drawVesselBack(scene, createChild('vessel back')),
    vessel.material === 'glass' &&
      drawBelowSurface(scene, createChild('liquid'), ice, getGarnishLayer),
    drawAboveSurface(scene, createChild('surface'), ice, getGarnishLayer),
    drawVesselFront(scene, createChild('vessel front')),
    !isHot &&
      vessel.material !== 'porcelain' &&
      drawCondensation(scene, createChild('condensation')),
    ['frontRim', 'front'].map(getGarnishLayer),
    stillLife.inFront,
    isHot && drawSteam(scene, createChild('steam')),
  ];
  return serialiseDocument([
    drawBackdrop(scene, createChild('backdrop')),
    applyZoom(scene.zoom, subject),
  ]);
}
