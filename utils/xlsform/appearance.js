// Besides the appearances that the app acts on, those that describe what it does anyway.
const KNOWN = [
  'multiline',
  'minimal',
  'numbers',
  'no-calendar',
  'autocomplete',
  'search',
  'maps',
  'new',
];

const EFFECTS = new Map([
  ['field-list', { on: ['group', 'section'], fields: { one_page: true } }],
  ['table-list', { on: ['group', 'section'], fields: { one_page: true } }],
  ['signature', { on: ['image'], fields: { type: 'signature' } }],
  ['draw', { on: ['image'], fields: { type: 'signature' } }],
  // The heading of a grid shows the choices, and takes no answer.
  ['label', { on: ['dropdown', 'multi'], fields: { read_only: true, required: undefined } }],
  ['placement-map', { on: ['geopoint'], fields: { allow_placing: true } }],
]);

/** The fields that a row's appearance gives its node. */
export function readAppearance(row, type, findings) {
  const text = row.cells.get('appearance')?.toLowerCase() ?? '';
  const fields = {};
  const kept = [];
  for (const word of text
    .replace(/(\bsearch\s*)?\(.*\)/s, '')
    .split(/\s+/)
    .filter(Boolean)) {
    if (EFFECTS.get(word)?.on.includes(type)) Object.assign(fields, EFFECTS.get(word).fields);
    else if (KNOWN.includes(word)) kept.push(word);
    else findings.warn(row, 'unknown_appearance', { appearance: word });
  }
  return kept.length ? { ...fields, appearance: kept.join(' ') } : fields;
}
