export * from './color.js';
export * from './effects.js';
export * from './gradients.js';
export * from './math.js';
export * from './paths.js';
export * from './random.js';
export * from './shapes.js';
export * from './svg.js';
