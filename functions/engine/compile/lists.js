import { fileListName } from '../definition/lookups.js';
import { choicesOf } from '../definition/tree.js';
import { Flaw } from '../Flaw.js';
import { isMissing, isRecord, isText } from '../json.js';
import { LIMITS } from '../limits.js';
import { ChoiceList } from './ChoiceList.js';
import { isTexts, reportBadField } from './fields.js';

function isChoice(build, choice, key, field) {
  if (!isRecord(choice)) return false;
  for (const column in choice) {
    const cell = choice[column];
    if (!cell) continue;
    if (column === 'label' ? !isTexts(build, cell, key, field) : typeof cell === 'object')
      return false;
  }
  const { value } = choice;
  return typeof value === 'string' ? value.trim() !== '' : Number.isFinite(value);
}

/** Checks a question's own choices, or the shared list of that name. Faulty ones give null. */
function checkedList(build, choices, key, name) {
  const field = name === undefined ? 'choices' : 'lists';
  if (!Array.isArray(choices)) {
    reportBadField(build, key, field);
    return null;
  }
  build.spend(choices.length, LIMITS.formChoices, 'too_many_choices');
  const values = new Set();
  let isSound = true;
  for (let index = 0; index < choices.length; index++) {
    if (isChoice(build, choices[index], key, field)) {
      values.add(`${choices[index].value}`);
    } else {
      build.report(key, field, new Flaw('bad_choice', { list: name, index, number: index + 1 }));
      isSound = false;
    }
  }
  if (!isSound) return null;
  return new ChoiceList(choicesOf(build.definition, { choices }), values.size < choices.length);
}

export function addSharedLists(build) {
  const { lists } = build.definition;
  if (isRecord(lists)) {
    for (const name in lists) build.lists.set(name, checkedList(build, lists[name], null, name));
  } else if (!isMissing(lists)) {
    reportBadField(build, null, 'lists');
  }
}

/** The shared list that a lookup names: a file's, or else the one of that name. */
export const listNamed = ({ lists }, name) => lists.get(fileListName(name)) ?? lists.get(name);

/** The list of a question or a table's column, or null where it has a problem. */
export function listFor(build, { question }, key) {
  const name = question.list;
  if (name && !build.lists.has(name)) {
    build.report(key, 'list', new Flaw('unknown_list', { list: isText(name) ? name : '' }));
    return null;
  }
  const list = name ? build.lists.get(name) : checkedList(build, question.choices ?? [], key);
  if (list?.choices.length === 0)
    build.report(key, name ? 'list' : 'choices', new Flaw('no_choices', { list: name }));
  return list;
}
