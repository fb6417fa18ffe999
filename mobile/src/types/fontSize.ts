// Apart from settings.ts, so that the terminal page bundles no schema library.
export const MIN_FONT_SIZE = 8;
export const MAX_FONT_SIZE = 28;
