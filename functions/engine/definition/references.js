import { isRecord, isText } from '../json.js';
import { EXPRESSION_FIELDS, TEXT_FIELDS } from './fields.js';

/** `${key}` or `${last-saved#key}`. It finds them in labels, and in expressions that don't parse. */
export const REFERENCE = /\$\{\s*(last-saved#)?([^\s{}]+)\s*\}/g;
const CURRENT_PATH = /(current\(\)(?:\/[^\s/()=!<>,]+)*\/)([^\s/()=!<>,]+)/g;

export const LOGIC_FIELDS = [...EXPRESSION_FIELDS, 'instance_name'];
const LABELLED_LISTS = ['choices', 'rows', 'columns'];

/** Maps an array or an object, and gives the same one back where nothing changed. */
function mapKeeping(source, change) {
  if (typeof source !== 'object' || source === null) return source;
  let copy = source;
  for (const name of Object.keys(source)) {
    const value = change(source[name], name);
    if (Object.is(value, source[name])) continue;
    if (copy === source) copy = Array.isArray(source) ? [...source] : { ...source };
    copy[name] = value;
  }
  return copy;
}

function renamer(from, to) {
  const inText = (text) =>
    isText(text) && text.includes(from)
      ? text
          .replace(REFERENCE, (all, saved = '', key) => (key === from ? `\${${saved}${to}}` : all))
          .replace(CURRENT_PATH, (all, path, key) => (key === from ? path + to : all))
      : text;
  const inItems = (items) => mapKeeping(items, (item) => mapKeeping(item, inField));

  function inField(value, field) {
    if (LOGIC_FIELDS.includes(field)) return inText(value);
    if (TEXT_FIELDS.includes(field)) return mapKeeping(value, inText);
    if (LABELLED_LISTS.includes(field)) return inItems(value);
    return field === 'lists' ? mapKeeping(value, inItems) : value;
  }
  return inField;
}

/** The definition with a key and all that refers to it renamed. Untouched parts are shared. */
export function renameKey(definition, from, to) {
  const inField = renamer(from, to);
  const inItem = (item) =>
    mapKeeping(item, (value, field) => {
      if (field === 'children') return mapKeeping(value, inItem);
      return field === 'key' && value === from ? to : inField(value, field);
    });
  return inItem(definition);
}

/** Each field that refers to the key. The form's own fields have the key null. */
export function referencesOf(definition, key) {
  const inField = renamer(key, '');
  const found = [];
  function visit(item) {
    for (const [field, value] of Object.entries(item)) {
      if (!Object.is(inField(value, field), value)) found.push({ key: item.key ?? null, field });
    }
    for (const child of item.children ?? []) if (isRecord(child)) visit(child);
  }
  visit(definition);
  return found;
}
