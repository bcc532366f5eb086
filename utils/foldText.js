const ACCENTS = /[\u0300-\u036f]/g;

/** Text as a search compares it: without letter case or accents. */
export const foldText = (text) => text.normalize('NFKD').replace(ACCENTS, '').toLowerCase();
