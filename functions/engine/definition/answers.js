// Reads finalized answers. The server stores them unchecked, so nothing here trusts their shape.
import { Flaw } from '../Flaw.js';
import { isMissing, isRecord, isText, own } from '../json.js';
import { TYPES } from '../types/index.js';
import { isBaseline, isContainer, isRepeat, listQuestions } from './tree.js';

const instancesIn = (answers, key) => {
  const instances = own(answers, key);
  return Array.isArray(instances) ? instances.filter(isRecord) : [];
};

/** A question's answers over all instances of the repeats around it. */
export const answersTo = (answers, repeats, key) =>
  repeats
    .reduce((outer, repeat) => outer.flatMap((one) => instancesIn(one, repeat)), [answers])
    .map((instance) => own(instance, key))
    .filter((value) => !isMissing(value));

const answersWhere = (definition, answers, test) =>
  listQuestions(definition)
    .filter(({ question }) => test(question))
    .flatMap(({ question, repeats }) =>
      answersTo(answers, repeats, question.key).map((value) => ({ question, value })),
    );

const isWellFormed = ({ question, value }) => !(TYPES[question.type].parse(value) instanceof Flaw);

export const mediaIn = (definition, answers) =>
  answersWhere(definition, answers, ({ type }) => TYPES[type].isMedia)
    .filter(isWellFormed)
    .map(({ question, value }) => ({
      ...TYPES[question.type].parse(value),
      question_key: question.key,
    }));

/** The first geopoint answered, or else where the interview started. */
export function locationIn(definition, answers) {
  const first = (wanted) =>
    answersWhere(definition, answers, ({ type }) => type === wanted).find(isWellFormed)?.value;
  return first('geopoint') ?? first('start-geopoint') ?? null;
}

function pickBaseline(parent, answers, picked = {}) {
  for (const item of parent.children ?? []) {
    if (isRepeat(item)) {
      const instances = instancesIn(answers, item.key).map((one) => pickBaseline(item, one));
      if (instances.some((one) => Object.keys(one).length > 0)) picked[item.key] = instances;
    } else if (isContainer(item)) {
      pickBaseline(item, answers, picked);
    } else if (isBaseline(item) && !isMissing(own(answers, item.key))) {
      picked[item.key] = answers[item.key];
    }
  }
  return picked;
}

/** An entity's baseline answers, and its label: its name, or else the first that can serve as one. */
export function baselineIn(definition, answers) {
  const names = answersWhere(definition, answers, isBaseline).filter(
    ({ value }) => isText(value) || typeof value === 'number',
  );
  const ofType = (type) => names.find(({ question }) => question.type === type);
  const name = ofType('monitoring') ?? ofType('text') ?? names[0];
  return { label: String(name?.value ?? '').trim(), baseline: pickBaseline(definition, answers) };
}
