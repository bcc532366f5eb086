const DEFAULT_SIZE = 16;

/** The browser's setting for the size of text, which sizes given in pixels would ignore. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_SIZE;
