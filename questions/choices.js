import { choicesOf, parseExpression, translate } from '../functions/engine/index.js';
import { plainText } from '../utils/markdown.js';

const indexes = new WeakMap();

function indexByValue(choices) {
  const index = new Map();
  for (const choice of choices) {
    if (index.has(choice.value)) index.get(choice.value).push(choice);
    else index.set(choice.value, [choice]);
  }
  return index;
}

/** The `[column, key]` of each `column = ${key}` that the filter demands. */
function cascadeOf({ choice_filter }) {
  const { tree } = parseExpression(choice_filter ?? '', 'choice_filter');
  return (tree?.kind === 'and' ? tree.args : [tree])
    .filter((test) => test?.operators?.join() === '=')
    .map(({ args }) => [
      args.find(({ kind }) => kind === 'column')?.name,
      args.find(({ kind }) => kind === 'reference')?.key,
    ])
    .filter((pair) => pair.every(Boolean));
}

/**
 * The choice of that value. Only a filter tells several of one value apart, so without the other
 * answers, which `fillText` quotes, the value is all that can be said.
 */
export function findChoice(definition, question, value, fillText) {
  const choices = choicesOf(definition, question);
  if (!indexes.has(choices)) indexes.set(choices, indexByValue(choices));
  let found = indexes.get(choices).get(value) ?? [];
  if (found.length > 1 && fillText) {
    for (const [column, key] of cascadeOf(question)) {
      const [answer] = fillText({ [definition.languages[0]]: `\${${key}}` });
      found = found.filter((choice) => String(choice[column]) === answer?.text);
    }
  }
  const [first, ...others] = found;
  const agree = others.every(({ label }) => JSON.stringify(label) === JSON.stringify(first.label));
  return first && agree ? first : { value };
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
