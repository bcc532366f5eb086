// The parts of a question that say which values it takes: bounds, choices, rows and columns.
import { isValidKey } from '../definition/fields.js';
import { Flaw } from '../Flaw.js';
import { isMissing, isRecord, isText } from '../json.js';
import { LIMITS } from '../limits.js';
import { toNumber } from '../expression/convert.js';
import { TYPES } from '../types/index.js';
import { scaleOf } from '../types/numbers.js';
import { checkFields, reportBadField } from './fields.js';
import { listFor } from './lists.js';

export function keyFlaw(key, taken) {
  if (!isValidKey(key))
    return new Flaw('bad_key', { key: isText(key) ? key.slice(0, LIMITS.nameLength) : '' });
  return taken.has(key) ? new Flaw('duplicate_key', { key }) : null;
}

function checkBounds(build, { type, question }, key) {
  const { min, max } = type === TYPES.scale ? scaleOf(question) : question;
  if (!isMissing(min) && !type.isBound(min)) reportBadField(build, key, 'min');
  else if (!isMissing(max) && !type.isBound(max)) reportBadField(build, key, 'max');
  else if (toNumber(min ?? '') > toNumber(max ?? ''))
    build.report(key, 'min', new Flaw('min_above_max', { min, max }));
}

/** For a question or a table's column. Problems go to the question's `key`. */
export function addValueRules(build, asked, key) {
  const { question, type } = asked;
  if (question.min !== undefined || question.max !== undefined) checkBounds(build, asked, key);
  if (type.hasChoices) asked.list = listFor(build, asked, key);
}

function checkedParts(build, { question, key }, field) {
  const parts = question[field] ?? [];
  if (!Array.isArray(parts) || !parts.every(isRecord)) {
    reportBadField(build, key, field);
    return [];
  }
  if (parts.length === 0) build.report(key, field, new Flaw('empty_table'));
  const taken = new Set();
  for (const part of parts) {
    const flaw = keyFlaw(part.key, taken);
    if (flaw) build.report(key, field, flaw);
    taken.add(part.key);
    checkFields(build, part, key, false);
  }
  return parts;
}

export function addColumns(build, node) {
  const { key } = node;
  const rows = checkedParts(build, node, 'rows');
  const columns = checkedParts(build, node, 'columns');
  if (rows.length * columns.length > LIMITS.formQuestions)
    build.report(key, 'rows', new Flaw('table_too_large', { limit: LIMITS.formQuestions }));

  node.columns = columns.map((question) => {
    const name = isText(question.type) ? question.type : '';
    const column = { key: question.key, question, type: TYPES[name], list: null };
    if (column.type?.fitsInTable) addValueRules(build, column, key);
    else build.report(key, 'columns', new Flaw('bad_column_type', { type: name }));
    if (isText(question.required) && question.required) reportBadField(build, key, 'required');
    return column;
  });
}
