import { translate, TYPES } from '../../functions/engine/index.js';
import { own } from '../../functions/engine/json.js';
import { plainText } from '../../utils/markdown.js';

const REFERENCE = /\$\{([^{}]*)\}/;

function quoted(key, scopes) {
  const value = scopes.map((scope) => own(scope, key)).find((found) => found !== undefined);
  const values = [value ?? '…'].flat();
  return values.some((one) => typeof one === 'object') ? '…' : values.join(', ');
}

/**
 * Finalized answers as rows, each `{ question, value, label, fillText, trail }`. A blank is listed only if
 * its question is always asked, since the answers do not say what skip logic hid.
 */
export function sheetRows(definition, answers, language) {
  const fillIn = (scopes) => (texts) =>
    translate(texts, language, definition.languages)
      .split(REFERENCE)
      .map((part, at) => (at % 2 ? { text: quoted(part, scopes), isAnswer: true } : { text: part }))
      .filter(({ text }) => text);

  function labelOf({ key, label }, scopes) {
    const parts = fillIn(scopes)(label);
    return parts.length ? parts : [{ text: key, isAnswer: true }];
  }

  const rowsOf = (nodes, scopes, trail, maybeHidden) =>
    nodes.flatMap((node) => {
      const value = own(scopes[0], node.key) ?? null;
      const isInDoubt = maybeHidden || Boolean(node.relevant);
      const nameIn = (inside) => plainText(labelOf(node, inside));
      if (node.repeat) {
        return [value ?? []].flat().flatMap((instance, index) => {
          const inside = [instance, ...scopes];
          return rowsOf(node.children, inside, [...trail, `${nameIn(inside)} ${index + 1}`], false);
        });
      }
      if (node.children) {
        const inside = node.label ? [...trail, nameIn(scopes)] : trail;
        return rowsOf(node.children, scopes, inside, isInDoubt);
      }
      const { holdsAnswer, isAsked } = TYPES[node.type];
      if (!holdsAnswer || (value === null && (isInDoubt || !isAsked))) return [];
      return {
        question: node,
        value,
        label: labelOf(node, scopes),
        fillText: fillIn(scopes),
        trail: trail.join(' › '),
      };
    });

  return rowsOf(definition.children, [answers], [], false);
}
