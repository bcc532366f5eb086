import { choicesOf, translate } from '../functions/engine/index.js';
import { plainText } from '../utils/markdown.js';

const indexes = new WeakMap();

function indexByValue(choices) {
  const index = new Map();
  for (const choice of choices) {
    const { value, label } = choice;
    // Only a filter tells choices of one value apart, so their value is all that can be said.
    const isInDoubt =
      index.has(value) && JSON.stringify(index.get(value).label) !== JSON.stringify(label);
    index.set(value, isInDoubt ? { value } : choice);
  }
  return index;
}

export function findChoice(definition, question, value) {
  const choices = choicesOf(definition, question);
  if (!indexes.has(choices)) indexes.set(choices, indexByValue(choices));
  return indexes.get(choices).get(value) ?? { value };
}

const MAY_BE_MARKED = /[$*_#[<\\]/;

/**
 * The plain label of a choice, or of a table's row or column. `fillText(textByLanguage)`, where
 * there are answers at hand, gives a text's parts with each `${key}` filled in.
 */
export function labelOf({ label, value, key }, { language, languages, fillText }) {
  const text = translate(label, language, languages);
  if (MAY_BE_MARKED.test(text)) return plainText(fillText?.(label) ?? [{ text }]);
  return text || String(value ?? key);
}
