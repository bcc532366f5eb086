import { translate } from '../../definition/translate.js';
import { wordsIn } from '../convert.js';
import { readColumn } from '../read.js';
import { define } from './signature.js';

function choiceName(cell, call, value, question) {
  if (!question.list) return '';
  const { language, form, findChoice } = cell.scope.state;
  return translate(findChoice(question, value, cell)?.label, language, form.languages);
}

function pullData({ scope }, call, list, column, keyColumn, wanted) {
  const { form } = scope.state;
  // A file's data does not change with the language.
  const cellOf = (choice, name) => readColumn(choice, name, { form, language: form.languages[0] });
  if (wanted === '') return '';
  const key = list.columnNamed(keyColumn);
  const choice =
    key === 'label'
      ? list.choices.find((one) => cellOf(one, key) === wanted)
      : list.choices[list.positionsOf(key, wanted)[0]];
  return choice ? cellOf(choice, list.columnNamed(column)) : '';
}

export default {
  selected: define('text text', (chosen, value) => ` ${chosen} `.includes(` ${value.trim()} `)),
  'selected-at': define('text number', (chosen, at) => wordsIn(chosen)[Math.trunc(at)] ?? ''),
  'count-selected': define('text', (chosen) => wordsIn(chosen).length),
  'jr:choice-name': define('text key', choiceName, { takesCell: true, isVolatile: true }),
  pulldata: define('choices text text text', pullData, { takesCell: true }),
};
