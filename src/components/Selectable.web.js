// In a browser, Paper builds its ripple from DOM nodes and forces a layout on every press.
export { Touchable as Selectable } from './Touchable.js';
