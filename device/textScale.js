/** A phone applies its setting for the size of text by itself. */
export const BROWSER_TEXT_SCALE = 1;
