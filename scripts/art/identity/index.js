import { drawMark } from './mark.js';

const OUTPUT_DIRECTORY = 'assets/images/identity';
const BRAND_BLUE = '#1864AB';
const WHITE = '#FFFFFF';

const ON_DARK_PALETTE = {
  glassFill: WHITE,
  glassStroke: WHITE,
  liquid: '#FF6B6B',
  leaf: '#69DB7C',
  wheel: '#FFD43B',
};
const ON_LIGHT_PALETTE = {
  ...ON_DARK_PALETTE,
  glassStroke: BRAND_BLUE,
  leaf: '#37B24D',
  wheel: '#FAB005',
};
const MONOCHROME_PALETTE = {
  glassFill: 'none',
  glassStroke: WHITE,
  liquid: WHITE,
  leaf: WHITE,
  wheel: WHITE,
};

// `scale` is the mark's diameter relative to the image. The safe zone is 0.61 for an Android
// adaptive icon and 0.8 for a maskable web icon.
const VARIANTS = [
  { name: 'icon', size: 1024, scale: 0.82, background: BRAND_BLUE },
  { name: 'adaptive-foreground', size: 1024, scale: 0.56 },
  { name: 'adaptive-monochrome', size: 1024, scale: 0.56, palette: MONOCHROME_PALETTE },
  { name: 'splash-light', size: 512, scale: 0.94, palette: ON_LIGHT_PALETTE },
  { name: 'splash-dark', size: 512, scale: 0.94 },
  { name: 'favicon', size: 48, scale: 0.96, background: BRAND_BLUE, cornerRadius: 22 },
  { name: 'web-192', size: 192, scale: 0.76, background: BRAND_BLUE },
  { name: 'web-512', size: 512, scale: 0.76, background: BRAND_BLUE },
];

function renderVariant({
  size,
  scale,
  background = 'none',
  cornerRadius = 0,
  palette = ON_DARK_PALETTE,
}) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-51 -51)">${drawMark(palette)}</g>
  </svg>`;
}

export function listArtJobs() {
  return VARIANTS.map((variant) => ({
    outputPath: `${OUTPUT_DIRECTORY}/${variant.name}.png`,
    svg: renderVariant(variant),
    size: variant.size,
  }));
}
