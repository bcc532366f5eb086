import { own } from '../json.js';

const NO_CHOICES = [];
const withTextValues = new WeakMap();

export const isContainer = (item) => item.type === 'section' || item.type === 'group';
export const isRepeat = (item) => item.type === 'group' && item.repeat === true;

/** A monitoring question names the entity, so it is always part of the baseline. */
export const isBaseline = (question) =>
  question.baseline === true || question.type === 'monitoring';

/** Every question in form order, with the repeats' keys and the containers around it. */
export function listQuestions(definition) {
  const found = [];
  function visit(parent, repeats, containers) {
    for (const item of parent.children ?? []) {
      if (!isContainer(item)) found.push({ question: item, repeats, containers });
      else visit(item, isRepeat(item) ? [...repeats, item.key] : repeats, [...containers, item]);
    }
  }
  visit(definition, [], []);
  return found;
}

/** The choices of a question or a table's column, unfiltered. A value is always text. */
export function choicesOf(definition, question) {
  const choices = question.list ? own(definition.lists, question.list) : question.choices;
  if (!choices) return NO_CHOICES;
  if (!withTextValues.has(choices)) {
    const hasNumbers = choices.some((choice) => typeof choice.value === 'number');
    const asText = (choice) => ({ ...choice, value: String(choice.value) });
    withTextValues.set(choices, hasNumbers ? choices.map(asText) : choices);
  }
  return withTextValues.get(choices);
}
