// i18n-js takes both %{name} and {{name}}.
const PLACEHOLDER = /(?:\{\{|%\{)(.*?)\}\}?/g;

export const fillPlaceholders = (text, params) =>
  text.replace(PLACEHOLDER, (whole, name) => params[name] ?? whole);

/** Nested strings as one object with dotted keys. */
export function flatten(trees, prefix = '', flat = {}) {
  for (const [name, value] of trees.flatMap(Object.entries)) {
    if (typeof value === 'string') flat[prefix + name] = value;
    else flatten([value], `${prefix}${name}.`, flat);
  }
  return flat;
}

export function nest(flat) {
  const tree = {};
  for (const [key, text] of Object.entries(flat)) {
    const names = key.split('.');
    const last = names.pop();
    names.reduce((branch, name) => (branch[name] ??= {}), tree)[last] = text;
  }
  return tree;
}

/** The placeholders that a text must keep. A form for none or one may spell its count out. */
export function placeholdersOf(key, text) {
  const names = new Set(Array.from(text.matchAll(PLACEHOLDER), ([, name]) => name));
  if (/\.(zero|one)$/.test(key)) names.delete('count');
  return [...names].sort().map((name) => `%{${name}}`);
}

export const hasSamePlaceholders = (key, original, translation) =>
  placeholdersOf(key, original).join() === placeholdersOf(key, translation).join();
