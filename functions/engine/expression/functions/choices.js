import { translate } from '../../definition/translate.js';
import { wordsIn } from '../convert.js';
import { define } from './signature.js';

function choiceName(cell, call, value, question) {
  const { language, form, findChoice } = cell.scope.state;
  return translate(findChoice(question, value, cell)?.label, language, form.languages);
}

export default {
  selected: define('text text', (chosen, value) => ` ${chosen} `.includes(` ${value.trim()} `)),
  'selected-at': define('text number', (chosen, at) => wordsIn(chosen)[Math.trunc(at)] ?? ''),
  'count-selected': define('text', (chosen) => wordsIn(chosen).length),
  'jr:choice-name': define('text key', choiceName, { takesCell: true, isVolatile: true }),
};
