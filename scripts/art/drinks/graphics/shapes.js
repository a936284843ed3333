import { setAlpha } from './color.js';
import { createRadialGradient } from './gradients.js';
import { createElement } from './svg.js';

export function fillPath(path, fill, fillOpacity = 1) {
  return createElement('path', { d: path, fill, fillOpacity });
}

export function strokePath(path, stroke, strokeWidth, strokeOpacity = 1) {
  return createElement('path', {
    d: path,
    fill: 'none',
    stroke,
    strokeWidth,
    strokeOpacity,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  });
}

export function fillEllipse([cx, cy], [rx, ry], fill, fillOpacity = 1) {
  return createElement('ellipse', { cx, cy, rx, ry, fill, fillOpacity });
}

export function fillCircle(center, radius, fill, fillOpacity = 1) {
  return fillEllipse(center, [radius, radius], fill, fillOpacity);
}

/** Draws a soft-edged ellipse. The gradient renders far faster than a blur filter. */
export function drawGlow(center, radii, color, opacity = 1) {
  const falloff = createRadialGradient({
    0: color,
    25: setAlpha(color, 0.84),
    55: setAlpha(color, 0.38),
    80: setAlpha(color, 0.09),
    100: setAlpha(color, 0),
  });
  return fillEllipse(center, radii, falloff, opacity);
}
