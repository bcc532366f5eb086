import { choicesOf, translate } from '../functions/engine/index.js';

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

export const choiceLabel = (choice, language, languages) =>
  translate(choice.label, language, languages) || String(choice.value);
