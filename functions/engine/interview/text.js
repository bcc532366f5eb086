import { REFERENCE } from '../definition/references.js';
import { translate } from '../definition/translate.js';
import { toList, toText } from '../expression/convert.js';
import { read, readLastSaved } from '../expression/read.js';

/** Text by language as `[{ text, isAnswer }]`, with each `${key}` replaced by its answer. */
export function fillText({ scope }, texts) {
  const { state } = scope;
  const source = translate(texts, state.language, state.form.languages);
  const parts = [];
  let end = 0;
  for (const match of source.matchAll(REFERENCE)) {
    const [written, isLastSaved, key] = match;
    const target = state.form.byKey.get(key);
    const operand = isLastSaved ? readLastSaved(target, state) : read(target, scope);
    parts.push(
      { text: source.slice(end, match.index), isAnswer: false },
      { text: toList(operand).map(toText).filter(Boolean).join(', '), isAnswer: true },
    );
    end = match.index + written.length;
  }
  parts.push({ text: source.slice(end), isAnswer: false });
  return parts.filter(({ text, isAnswer }) => isAnswer || text !== '');
}
