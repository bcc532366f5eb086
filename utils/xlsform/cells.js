export const isYes = (text = '') => /^(yes|true|true\(\))$/i.test(text);
export const isNo = (text = '') => /^(no|false|false\(\))$/i.test(text);

// A straight-quoted text is matched first and kept, since a curly quote may be part of it.
const QUOTED =
  /'[^']*'(?![\p{L}\d])|"[^"]*"(?![\p{L}\d])|['‘’‚]([^'‘’]*)['‘’]|["“”„]([^"“”]*)["“”]/gu;

/** An expression as it was meant, before a word processor curled its quotes. */
export const straightenQuotes = (text) =>
  text.replace(QUOTED, (whole, single, double) => {
    if (single !== undefined) return `'${single}'`;
    return double === undefined ? whole : `"${double}"`;
  });

/** Reads "start=1 end=5", whose pairs may also be parted by commas or semicolons. */
export function readParameters(text = '') {
  const pairs = text
    .replace(/\s*=\s*/g, '=')
    .split(/[\s;]+|,(?!\d)/)
    .filter(Boolean);
  return new Map(
    pairs.map((pair) => pair.split('=')).map(([name, value = '']) => [name.toLowerCase(), value]),
  );
}

export const withoutBlanks = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
