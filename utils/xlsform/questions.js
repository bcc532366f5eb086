import { readAppearance } from './appearance.js';
import { isYes, readParameters, withoutBlanks } from './cells.js';
import { filterOnFields } from './choiceLists.js';
import { numberOrText, readFields } from './fields.js';
import { hasSearch, readSearch } from './search.js';
import { readType } from './types.js';

const READ_PARAMETERS = ['start', 'end', 'step', 'value', 'label'];

// The wording that XLSForm gives or_other. A designer can change it in the builder.
const OTHER = { value: 'other', label: 'Other', prompt: 'Specify other.' };

function scaleFields({ min = 1, max = 10 }, parameters) {
  const read = (name, usual) => (parameters.has(name) ? numberOrText(parameters.get(name)) : usual);
  const [start, end, step] = [read('start', min), read('end', max), read('step', 1)];
  // A range may count down. It offers the same numbers either way.
  return parameters.has('start') && start > end
    ? { min: end, max: start, step: Math.abs(step) }
    : { min: start, max: end, step };
}

function tableFields(row, names, { lists, findings }) {
  if (names.length !== 2) return findings.error(row, 'table_needs_lists');
  const [rows, columns] = names.map((name) => lists.find(row, name));
  if (!rows || !columns) return undefined;

  function readColumn({ value, label, type = 'text', required, min, max }, index) {
    const meaning = readType(type);
    const list = meaning?.names.length
      ? lists.find(columns.rows[index], meaning.names[0])?.name
      : undefined;
    const bounds = { min: min && numberOrText(min), max: max && numberOrText(max) };
    return withoutBlanks({
      key: value,
      type: meaning?.type ?? type,
      label,
      required: isYes(required) || undefined,
      list,
      ...bounds,
    });
  }

  return {
    rows: rows.choices.map(({ value, label }) => ({ key: value, label })),
    columns: columns.choices.map(readColumn),
  };
}

/** The question's `list`, unless it is in error, and the `filter` on it. */
function offerOf({ choice_filter }, row, { names, source }, parameters, { lists, findings }) {
  if (hasSearch(row)) {
    const search = !choice_filter && readSearch(row);
    if (search)
      return { list: lists.findSearched(row, names.join(' '), search), filter: search.filter };
    return { list: findings.error(row, 'bad_search') };
  }
  const list = lists.find(row, names.join(' '), source, parameters);
  return { list, filter: list && choice_filter && filterOnFields(choice_filter, list.valueColumn) };
}

function withChoices(question, row, meaning, parameters, context) {
  const { names, orOther } = meaning;
  const { lists, languages, findings } = context;
  if (!names.length) return findings.error(row, 'type_needs_list', { type: row.cells.get('type') });
  const { list, filter } = offerOf(question, row, meaning, parameters, context);
  if (!list) return undefined;
  if (!orOther) return [{ ...question, list: list.name, choice_filter: filter }];

  const inFirstLanguage = (words) => ({ [languages[0]]: words });
  const { name } = lists.extend(
    list,
    { value: OTHER.value, label: inFirstLanguage(OTHER.label) },
    row,
  );
  return [
    { ...question, list: name, choice_filter: filter && `(${filter}) or value = '${OTHER.value}'` },
    {
      type: 'text',
      key: `${question.key}_other`,
      label: inFirstLanguage(OTHER.prompt),
      relevant: `selected(\${${question.key}}, '${OTHER.value}')`,
      baseline: question.baseline,
    },
  ];
}

// How a calculate holds what a question of each type would.
const CONVERSIONS = {
  text: 'string',
  integer: 'int',
  decimal: 'number',
  date: 'date',
  datetime: 'date-time',
};

/** A calculated row with no label or hint is never shown, whatever its type. */
function asCalculate(question) {
  const { type, label, hint, calculation } = question;
  if (label || hint || !calculation || !CONVERSIONS[type]) return undefined;
  return { ...question, type: 'calculate', calculation: `${CONVERSIONS[type]}(${calculation})` };
}

/** The questions that one row makes: one, two with or_other, or nothing after an error. */
export function readQuestions(row, key, meaning, context) {
  const { findings } = context;
  const fields = readFields(row, context);
  const type = meaning.type === 'email' && !fields.label ? 'username' : meaning.type;
  const question = {
    type,
    key,
    ...fields,
    shape: meaning.shape,
    ...readAppearance(row, type, findings),
  };
  const parameters = readParameters(row.cells.get('parameters'));
  for (const parameter of parameters.keys()) {
    if (!READ_PARAMETERS.includes(parameter))
      findings.warn(row, 'unknown_parameter', { parameter });
  }
  if (meaning.unreadable) findings.warn(row, 'unreadable_metadata', { key });

  if (type === 'scale') return [{ ...question, ...scaleFields(fields, parameters) }];
  if (type === 'table') {
    const table = tableFields(row, meaning.names, context);
    return table && [{ ...question, ...table }];
  }
  return meaning.lists
    ? withChoices(question, row, meaning, parameters, context)
    : [asCalculate(question) ?? question];
}
