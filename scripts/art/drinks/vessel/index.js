import { drawCopperBack, drawCopperFront } from './copper.js';
import { drawGlassBack, drawGlassFront } from './glass.js';
import { drawPorcelainBack, drawPorcelainFront } from './porcelain.js';
import { drawSaucer } from './saucer.js';
import { drawCastShadow, drawContactShadow } from './shadow.js';

const MATERIALS = {
  glass: { drawBack: drawGlassBack, drawFront: drawGlassFront },
  copper: { drawBack: drawCopperBack, drawFront: drawCopperFront },
  porcelain: { drawBack: drawPorcelainBack, drawFront: drawPorcelainFront },
};

/** Draws the shadows and the parts of the vessel that lie behind its contents. */
export function drawVesselBack(scene, random) {
  const { vessel } = scene;
  return [
    drawCastShadow(scene),
    vessel.saucerRadius && drawSaucer(scene, random),
    !vessel.foot && drawContactShadow(scene),
    MATERIALS[vessel.material].drawBack(scene, random),
  ];
}

export function drawVesselFront(scene, random) {
  return MATERIALS[scene.vessel.material].drawFront(scene, random);
}
