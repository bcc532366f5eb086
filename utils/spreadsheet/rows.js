const ODD_SPACES = /[\u00a0\u2007\u202f]/g;
const INVISIBLE_ENDS = /^[\u200b\u200e\u200f]|[\u200b\u200e\u200f]$/g;

export const cleanText = (text) =>
  text.replace(ODD_SPACES, ' ').replace(/\r\n?/g, '\n').trim().replace(INVISIBLE_ENDS, '').trim();

/** A sheet, column or type name without its letter case and spacing: "List Name" is list_name. */
export const plainName = (text) =>
  cleanText(text)
    .toLowerCase()
    .replace(/[\s_]+/g, '_');

export const isFilled = ({ cells, broken }) => broken.length > 0 || cells.some(Boolean);
