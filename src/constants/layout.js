export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const CARD_RADIUS = 16;
export const PILL_RADIUS = 28;
export const THUMBNAIL_SIZE = 50;

/** From this window width, screens use their two-column layouts. */
export const WIDE_LAYOUT_WIDTH = 720;

/** Below this window height, as on a phone in landscape, pictures shrink. */
export const SHORT_LAYOUT_HEIGHT = 500;

/** Forms and prose are centred in a column no wider than this. */
export const READABLE_WIDTH = 680;
