// Spices, nuts, seeds and petals, centred on the origin. Colours are [light, base, dark].
import {
  applyClip,
  applyTransform,
  createDiagonalGradient,
  createHorizontalGradient,
  createRadialGradient,
  createSphereGradient,
  createVerticalGradient,
  darkenColor,
  drawGlow,
  fillCircle,
  fillEllipse,
  fillPath,
  getPolarPoint,
  mapAngles,
  mapRange,
  ORIGIN,
  strokePath,
  toDegrees,
  traceBlob,
  traceLens,
  traceRoundedPolygon,
  WHITE,
} from '../graphics/index.js';

export function drawStarAnise(random) {
  const husk = createHorizontalGradient({ 0: '#a85c2c', 100: '#461b0a' });
  const carpel = [
    fillPath('M0 0C-20-25-11-42 0-56C11-42 20-25 0 0Z', husk),
    fillPath(traceLens([0, -7], [0, -50], 10), '#2b0e04'),
    fillEllipse([0, -28], [4, 9], '#d88a3a'),
    fillEllipse([-1, -30], [1, 3.4], WHITE, 0.8),
  ];
  return [
    mapAngles(8, (angle) =>
      applyTransform(
        { rotation: toDegrees(angle) + random.nextOffset(5), scale: random.nextFloat(0.9, 1.06) },
        carpel,
      ),
    ),
    fillCircle(ORIGIN, 6, '#57260e'),
  ];
}

export function drawClove() {
  return [
    fillPath(
      'M-5-10L-2 24H2L5-10L11-17H-11Z',
      createHorizontalGradient({ 0: '#7a4020', 100: '#30130a' }),
    ),
    fillCircle([0, -18], 7, createSphereGradient(['#b87c48', '#7a4020', '#3c1a0a'])),
  ];
}

export function drawCoffeeBean() {
  return [
    fillEllipse(ORIGIN, [24, 17], createSphereGradient(['#96603a', '#552c16', '#25100a'])),
    strokePath('M-22 1C-8-6 6 7 22-1', '#1a0904', 3.2),
    strokePath('M-20 4C-8-3 6 10 20 2', '#b98458', 1.1, 0.7),
    drawGlow([-8, -9], [10, 4], WHITE, 0.45),
  ];
}

/** Draws a ridged, pointed kernel: an almond, a cardamom pod or a pine nut. */
export function drawKernel(length, colors, widthRatio = 1) {
  return applyTransform({ scale: [length / 60, (length / 60) * widthRatio] }, [
    fillPath('M30 0C14-20-30-24-30 0S14 20 30 0Z', createSphereGradient(colors)),
    [-20, -8, 6, 18].map((bulge) =>
      fillPath(traceLens([-28, 0], [29, 0], bulge, bulge + 2.4), colors[2], 0.45),
    ),
  ]);
}

export function drawAlmondFlake() {
  return [
    drawKernel(44, ['#c88a4c', '#a8642c', '#7a4218']),
    applyTransform(
      { position: [0, -1.5] },
      fillPath('M20 0C9-12-20-15-20 0S9 12 20 0Z', '#f6e2b4'),
    ),
  ];
}

export function drawCrumb(random, radius, colors, flatness = 0.8) {
  const corners = mapAngles(5, (angle) =>
    getPolarPoint(angle + random.nextOffset(0.4), radius * random.nextFloat(0.6, 1.25), flatness),
  );
  return fillPath(traceRoundedPolygon(corners, 0.22), createSphereGradient(colors));
}

export function drawPomegranateSeed() {
  return [
    fillPath(
      'M0-15Q15-13 12 1Q8 14 0 18Q-8 14-12 1Q-15-13 0-15Z',
      createRadialGradient({ 0: '#ff5a6c', 55: '#d01038', 100: '#72051e' }, [0.5, 0.58], 0.6),
    ),
    fillEllipse([0, 4], [2.4, 6], '#ffc2b8', 0.45),
    fillPath(traceLens([-8, -2], [0, -10], -5, 0), WHITE, 0.9),
  ];
}

export function drawRosePetal(random) {
  const outline = 'M-28 0C-14-8 2-26 20-21C30-17 29-6 24-1C32 6 28 20 16 21C0 23-14 9-28 0Z';
  const color = random.pickItem(['#e8608c', '#d23c6c', '#b82050']);
  return applyTransform({ scale: [random.nextFloat(0.75, 1.05), random.nextFloat(0.55, 1)] }, [
    fillPath(
      outline,
      createHorizontalGradient({ 0: '#fde6c8', 42: color, 100: darkenColor(color, 0.25) }),
    ),
    [-12, 0, 12].map((tipY) => fillPath(traceLens([-24, 0], [20, tipY], 1.4), '#7c1034', 0.35)),
    fillPath(traceLens([2, -20], [27, -8], -16, 2), '#f9aec2', 0.9),
    strokePath(outline, '#ffd0d8', 1, 0.6),
  ]);
}

export function drawSaffronThread(random) {
  const bulge = random.nextOffset(16);
  return fillPath(
    traceLens([-21, 0], [21, 0], bulge + 3, bulge - 3),
    createHorizontalGradient({ 0: '#f08a14', 50: '#b81810' }),
  );
}

/** Draws a dark seed inside a translucent coat: soaked chia or passion fruit pulp. */
export function drawCoatedSeed(radius, coatColor) {
  return [
    fillEllipse(ORIGIN, [radius * 2, radius * 1.7], coatColor, 0.5),
    fillEllipse(ORIGIN, [radius, radius * 0.72], '#261a14'),
    fillCircle([-radius * 0.3, -radius * 0.25], radius * 0.2, WHITE, 0.7),
  ];
}

export function drawPassionFruitHalf(random) {
  const seeds = mapRange(30, () =>
    applyTransform(
      {
        position: getPolarPoint(random.nextAngle(), Math.sqrt(random.nextFloat()) * 38, 0.62),
        rotation: random.nextFloat(0, 180),
      },
      drawCoatedSeed(4.4, '#ffdc50'),
    ),
  );
  return applyTransform({ rotation: -16 }, [
    fillEllipse([0, 12], [63, 54], createSphereGradient(['#a04a70', '#64203f', '#300c20'])),
    fillEllipse(ORIGIN, [62, 43], '#96304e'),
    fillEllipse(ORIGIN, [56, 38], '#fdf0dc'),
    fillEllipse(ORIGIN, [48, 31], createRadialGradient({ 0: '#fdc428', 100: '#dc8408' })),
    seeds,
  ]);
}

export function drawGingerSlice(random) {
  const outline = traceBlob(random, [46, 34], 0.14, 10);
  return [
    fillPath(outline, createRadialGradient({ 0: '#fdf0a8', 100: '#eed27a' })),
    strokePath(traceBlob(random, [34, 24], 0.1, 10), '#d4b458', 2, 0.7),
    strokePath(outline, '#b88a4c', 4),
  ];
}

export function drawChocolateSquare() {
  return [
    fillPath(
      'M-46-6L4-28L46-8V10L-4 34L-46 12Z',
      createHorizontalGradient({ 44: '#542a14', 46: '#2e140a' }),
    ),
    fillPath('M-46-6L4-28L46-8L-4 16Z', '#5e3018'),
    fillPath('M-32-9L4-25L32-11L-4 6Z', createDiagonalGradient({ 0: '#9c6440', 100: '#6c3a1e' })),
  ];
}

export function drawPeanut(random) {
  const outline = 'M0-13C20-28 48-22 48 0S20 27 0 13C-20 27-48 22-48 0S-20-28 0-13Z';
  return [
    fillPath(outline, createVerticalGradient({ 0: '#f4dca8', 55: '#d8ac68', 100: '#9c6e34' })),
    applyClip(
      outline,
      mapRange(60, () =>
        fillEllipse([random.nextOffset(46), random.nextOffset(20)], [3, 1.6], '#8c5e28', 0.35),
      ),
    ),
  ];
}
