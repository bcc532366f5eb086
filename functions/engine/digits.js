const DIGIT = /\p{Nd}/u;

// Unicode lays out every script's digits from 0 to 9 in a row.
function asciiDigit(character) {
  if (!DIGIT.test(character)) return character;
  const code = character.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

/** The text with the digits of any script as 0 to 9. */
export const asciiDigits = (text) => text.replace(/[^ -~]/gu, asciiDigit);

/** Typed figures without the space and the invisible direction marks that keyboards add. */
export const plainFigures = (text) =>
  asciiDigits(text)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
