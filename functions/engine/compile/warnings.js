import { isComputedDefault, TEXT_FIELDS } from '../definition/fields.js';
import { hasWords } from '../definition/translate.js';
import { toNumber, toText } from '../expression/convert.js';
import { OWN_COLUMNS, readColumn } from '../expression/read.js';
import { Flaw } from '../Flaw.js';
import { isMissing, isText } from '../json.js';
import { memoize } from '../memoize.js';
import { fitResult } from '../types/values.js';
import { buildForm } from './compileForm.js';
import { areLanguages } from './fields.js';
import { EXPRESSIONS } from './nodes.js';

/** The languages that lack one of the texts. A text in no language is absent, not untranslated. */
function languagesLacking(texts, languages) {
  const written = texts.filter((text) => text && Object.values(text).some(hasWords));
  return languages.filter((language) => written.some((text) => !hasWords(text[language])));
}

const labelsOf = (items) => items.map((item) => item.label);

function checkWording({ question, type, list, columns }, { languages, lackingIn }, warn) {
  const warnLacking = (field, code, lacking) =>
    lacking.length > 0 && warn(field, code, { languages: [...new Set(lacking)].join(', ') });

  const isWorded = (field) => languages.some((language) => hasWords(question[field]?.[language]));
  if (type?.isAsked && !isWorded('label') && !isWorded('hint')) warn('label', 'missing_label');
  for (const field of TEXT_FIELDS.filter((name) => question[name]))
    warnLacking(field, 'missing_translation', languagesLacking([question[field]], languages));

  if (list) warnLacking('choices', 'missing_choice_translation', lackingIn(list));
  if (columns) {
    warnLacking('columns', 'missing_choice_translation', [
      ...languagesLacking(labelsOf([...question.rows, ...question.columns]), languages),
      ...columns.flatMap((column) => (column.list ? lackingIn(column.list) : [])),
    ]);
  }
}

const targetOf = (part, node) => (part.kind === 'self' ? node : part.target);

function isOneSelection(part, node) {
  const target = targetOf(part, node);
  return target?.type?.takesSeveral && node.level.chain.includes(target.level);
}

/** Where a part tests a question with choices for a fixed value: that question and value. */
function choiceTest({ kind, name, operators, args }, node) {
  const isSelected = kind === 'call' && name === 'selected';
  if (!isSelected && !(kind === 'operation' && ['=', '!='].includes(operators[0]))) return null;
  const [tested, fixed] = args[0].kind === 'literal' && !isSelected ? [args[1], args[0]] : args;
  const target = targetOf(tested, node);
  if (!target?.list || fixed.kind !== 'literal' || fixed.value === '') return null;
  return { target, value: isSelected ? toText(fixed.value).trim() : fixed.value, tested };
}

function isAmongChoices({ list, type }, value) {
  const values = type.takesSeveral && isText(value) ? value.split(' ') : [value];
  return values.every((one) => list.has(one));
}

/** Each `[list, column]` that a part names. */
function columnsReadBy({ kind, name, list, args }, node) {
  if (kind === 'column') return [[list?.target ?? node.list, name]];
  if (kind !== 'call' || name !== 'pulldata') return [];
  const [{ target }, ...columns] = args.slice(0, 3);
  return columns
    .filter(({ value }) => isText(value))
    .map(({ value }) => [target, target.columnNamed(value)]);
}

function checkLogic(node, { columnsIn }, warn) {
  for (const [name, field] of Object.entries(EXPRESSIONS)) {
    for (const part of node[name]?.parts ?? []) {
      const { target, value, tested } = choiceTest(part, node) ?? {};
      if (target && !isAmongChoices(target, value))
        warn(field, 'unknown_choice', { key: target.key, value }, { position: tested.position });
      if (part.kind === 'call' && part.name === 'count' && isOneSelection(part.args[0], node))
        warn(field, 'count_of_choices', {}, { position: part.position });
      if (part.kind === 'call' && part.name === 'jr:choice-name') {
        const { key, target: named } = part.args[1];
        if (!named.type?.hasChoices)
          warn(field, 'has_no_choices', { key }, { position: part.position });
      }
      for (const [list, column] of columnsReadBy(part, node)) {
        if (list && !columnsIn(list).has(column))
          warn(field, 'unknown_column', { column }, { position: part.position });
      }
    }
  }
}

/** A cell such as 12,500 is no number, so a filter such as `people > 1000` would pass it over. */
function checkFilteredNumbers({ filter, list }, { nonNumberIn }, warn) {
  for (const { kind, operators, args } of list && filter ? filter.parts : []) {
    if (kind !== 'operation' || ['=', '!='].includes(operators[0])) continue;
    for (const { name } of args.filter((arg) => arg.kind === 'column' && !arg.list)) {
      const value = nonNumberIn(list)(name);
      if (value) warn('choice_filter', 'column_not_numeric', { column: name, value });
    }
  }
}

const firstNonNumber = ({ choices }, column) =>
  column !== 'label' &&
  choices
    .map((choice) => readColumn(choice, column))
    .find((text) => text !== '' && Number.isNaN(toNumber(text)));

function checkDefault(node, warn) {
  const given = node.question.default;
  if (!node.type || isMissing(given) || (isText(given) && isComputedDefault(given))) return;
  const lacksList = (asked) => asked.type.hasChoices && !asked.list;
  if ((node.columns ?? [node]).some(lacksList)) return;
  if (fitResult(node, given) === null) warn('default', 'bad_default');
}

/** What is probably a slip, but does not stop a form from being published. */
export function formWarnings(definition) {
  const { form, problems, isWhole } = buildForm(definition);
  const { languages, byKey } = form;
  if (!isWhole || !areLanguages(languages)) return [];

  const facts = {
    languages,
    lackingIn: memoize(({ choices }) => languagesLacking(labelsOf(choices), languages)),
    nonNumberIn: memoize((list) => memoize((column) => firstNonNumber(list, column))),
    columnsIn: memoize(({ choices }) => new Set([...OWN_COLUMNS, ...choices.flatMap(Object.keys)])),
  };
  const faulty = new Set(problems.map(({ key }) => key));
  // By its words, so that a slip which an expression repeats is told once.
  const warnings = new Map();
  for (const [key, node] of byKey) {
    if (node.columns && faulty.has(key)) continue;
    const warn = (field, ...flaw) => {
      const warning = { key, field, ...new Flaw(...flaw).describe() };
      warnings.set(`${key} ${field} ${warning.message}`, warning);
    };
    checkWording(node, facts, warn);
    checkLogic(node, facts, warn);
    checkFilteredNumbers(node, facts, warn);
    checkDefault(node, warn);
  }
  return [...warnings.values()];
}
