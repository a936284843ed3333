import {
  applyTransform,
  fillPath,
  mapRange,
  mixColors,
  ORIGIN,
  strokePath,
  traceLens,
  traceLine,
} from '../graphics/index.js';

export const WOODY_HERBS = {
  rosemary: {
    leafSpacing: 12,
    leafLength: 74,
    leafWidth: 10,
    stemColor: '#76603a',
    colors: ['#96bb72', '#467a46', '#1d452c'],
  },
  thyme: {
    leafSpacing: 13,
    leafLength: 35,
    leafWidth: 16,
    stemColor: '#7d5a3c',
    colors: ['#94b864', '#487c3a', '#224a28'],
    branchAngles: [-20, 22],
  },
  dill: {
    leafSpacing: 8,
    leafLength: 72,
    leafWidth: 3.4,
    stemColor: '#6fa548',
    colors: ['#a4d668', '#58a23c', '#2c702c'],
    branchAngles: [-26, 28],
  },
};

function drawBranch(random, herb, length) {
  const [light, base, dark] = herb.colors;
  const getStemPoint = (progress) => [Math.sin(progress * 2.4) * 16, -length * progress];

  function drawLeaves(colorRange, spreadRange) {
    return mapRange(length / herb.leafSpacing, (progress, index) => {
      const leafLength = herb.leafLength * random.nextFloat(0.75, 1.1) * (1 - progress ** 2 * 0.38);
      const rotation =
        (index % 2 ? 1 : -1) * random.nextFloat(...spreadRange) * (1 - progress ** 2 * 0.5);
      const tip = [0, -leafLength];
      return applyTransform({ position: getStemPoint(0.14 + progress * 0.86), rotation }, [
        fillPath(
          traceLens(ORIGIN, tip, herb.leafWidth),
          mixColors(...colorRange, random.nextFloat(0, 0.6) + progress * 0.4),
        ),
        fillPath(traceLens(ORIGIN, tip, 1.3), '#dcebc6', 0.5),
      ]);
    });
  }

  return [
    drawLeaves([dark, base], [34, 64]),
    strokePath(traceLine(mapRange(14, getStemPoint)), herb.stemColor, 4.5),
    drawLeaves([base, light], [12, 44]),
  ];
}

/** Draws a sprig that points up from the origin, with any side branches near its tip. */
export function drawWoodySprig(random, herb, length = 250) {
  return [
    herb.branchAngles?.map((rotation) =>
      applyTransform({ position: [10, 220 - length], rotation }, drawBranch(random, herb, 180)),
    ),
    drawBranch(random, herb, length),
  ];
}
