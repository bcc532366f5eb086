import { translate, TYPES } from '../../functions/engine/index.js';
import { plainText } from '../../utils/markdown.js';
import { ownValue } from '../../utils/ownValue.js';

const REFERENCE = /\$\{([^{}]*)\}/;

function quoted(key, scopes) {
  const value = scopes.map((scope) => ownValue(scope, key)).find((found) => found !== null);
  const values = [value ?? '…'].flat();
  return values.some((one) => typeof one === 'object') ? '…' : values.join(' ');
}

/**
 * Finalized answers as rows, each `{ question, value, label, trail }`. A blank is listed only if
 * its question is always asked, since the answers do not say what skip logic hid.
 */
export function sheetRows(definition, answers, language) {
  function labelOf({ key, label }, scopes) {
    const text = translate(label, language, definition.languages);
    if (!text) return [{ text: key, isAnswer: true }];
    return text
      .split(REFERENCE)
      .map((part, at) =>
        at % 2 ? { text: quoted(part, scopes), isAnswer: true } : { text: part },
      );
  }

  const rowsOf = (nodes, scopes, trail, maybeHidden) =>
    nodes.flatMap((node) => {
      const value = ownValue(scopes[0], node.key);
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
      return { question: node, value, label: labelOf(node, scopes), trail: trail.join(' › ') };
    });

  return rowsOf(definition.children, [answers], [], false);
}
