import { WHITE } from '../color.js';
import { fillShaded } from '../shading.js';
import {
  buildEllipsePath,
  fillCircle,
  fillPath,
  mirrorShape,
  strokePath,
  transformShape,
} from '../svg.js';

const PATCH_COLOR = '#3D4650';

export function drawCow() {
  const horn = strokePath('M12 -22Q20 -25 19 -33', '#D9A03F', 5);
  const ear = fillPath('M16 -18Q30 -24 37 -14Q28 -4 17 -9Z', PATCH_COLOR);
  const headPath = 'M0 -26C24 -26 21 0 20 16H-20C-21 0 -24 -26 0 -26Z';
  return [
    mirrorShape([horn, ear]),
    fillShaded(headPath, WHITE, { texture: fillCircle(14, PATCH_COLOR, [-15, -23]) }),
    strokePath(headPath, PATCH_COLOR, 2),
    fillPath(buildEllipsePath(24, 15, [0, 18]), '#F8A5B8'),
    mirrorShape([fillCircle(3.2, PATCH_COLOR, [9, -4]), fillCircle(3, '#C2557A', [9, 18])]),
  ];
}

export function drawAnchovy() {
  const backStripe = fillPath('M-40 -20H40V-2H-40Z', '#5E8FB5');
  const fish = [
    fillPath('M-22 0L-38 -12L-34 0L-38 12Z', '#5E8FB5'),
    fillShaded('M-28 0C-6 -16 24 -16 39 0C24 16 -6 16 -28 0Z', '#B5CCDE', { texture: backStripe }),
    fillCircle(3.6, WHITE, [26, -2]),
    fillCircle(2, '#2B3440', [26, -2]),
  ];
  return transformShape(fish, { angle: -42 });
}
