// What each kind of node can hold. A kind is a question type, or section, group or repeat.
import { kindOf, outlineOf } from '../../functions/contract/formOutline.js';
import { TYPES } from '../../functions/engine/index.js';
import { freeName, withFields } from './formTree';

const CONTAINER = ['label', 'relevant', 'children', 'one_page'];
const SHOWN = ['label', 'hint', 'guidance_hint', 'relevant', 'appearance'];
const ASKED = [
  ...SHOWN,
  ...['required', 'required_msg', 'read_only', 'constraint', 'constraint_msg'],
  ...['default', 'calculation', 'trigger', 'baseline'],
];
const UNASKED = ['label', 'relevant', 'baseline'];
const CHOICES = ['choices', 'list', 'choice_filter'];

const FIELDS = {
  section: CONTAINER,
  group: CONTAINER,
  repeat: [...CONTAINER, 'max_repeats', 'repeat_count'],
  note: SHOWN,
  monitoring: ASKED.filter((field) => field !== 'baseline'),
  scale: [...ASKED, 'step'],
  table: [...ASKED, 'rows', 'columns'],
  geopoint: [...ASKED, 'allow_placing'],
  map_area: [...ASKED, 'shape'],
  calculate: [...UNASKED, 'calculation', 'trigger'],
  hidden: [...UNASKED, 'default'],
};

/** What a type's `min` and `max` measure. */
export const MEASURES = {
  integer: 'number',
  decimal: 'number',
  scale: 'number',
  text: 'length',
  phone: 'length',
  email: 'length',
  barcode: 'length',
  monitoring: 'length',
  multi: 'count',
  date: 'date',
  time: 'time',
  datetime: 'datetime',
};

export function fieldsOf(kind) {
  const { isAsked, hasChoices } = TYPES[kind] ?? {};
  return FIELDS[kind] ?? (isAsked ? [...ASKED, ...(hasChoices ? CHOICES : [])] : UNASKED);
}

function startersOf(kind, { list, choices }) {
  if (TYPES[kind]?.hasChoices && !list && !choices)
    return { choices: [{ value: 'choice_1' }, { value: 'choice_2' }] };
  if (kind === 'table')
    return { rows: [{ key: 'row_1' }], columns: [{ key: 'column_1', type: 'text' }] };
  return {};
}

/** The fields to set on a node or table column to give it another kind. Null clears one. */
export function changeOfKind(node, kind) {
  const keepsRange = MEASURES[kind] === MEASURES[kindOf(node)];
  const kept = ['key', ...fieldsOf(kind), ...(keepsRange ? ['min', 'max'] : [])];
  const dropped = Object.keys(node).filter((field) => !kept.includes(field));
  return {
    ...Object.fromEntries(dropped.map((field) => [field, null])),
    ...(kind === 'repeat' ? { type: 'group', repeat: true } : { type: kind }),
    ...startersOf(kind, node),
  };
}

export function newNode(definition, kind) {
  const key = freeName(kind.replace('-', '_'), outlineOf(definition));
  const bare = TYPES[kind] ? { key } : { key, children: [] };
  return withFields(bare, changeOfKind(bare, kind));
}
