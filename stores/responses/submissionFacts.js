import { answersTo } from '../../functions/engine/definition/answers.js';
import { LIMITS } from '../../functions/engine/limits.js';

const parsed = new WeakMap();

export function answersOf(submission) {
  if (!parsed.has(submission)) parsed.set(submission, JSON.parse(submission.answers));
  return parsed.get(submission);
}

const POINT_TYPES = ['geopoint', 'start-geopoint'];

const POINT_FLAGS = {
  mocked: (point) => point.mocked,
  placed: (point) => point.placed,
  inaccurate: (point) => point.accuracy_m > LIMITS.gpsAccuracyMetres,
};

/** Why a response deserves a second look. Its locations are judged once its `form` is known. */
export function flagsOf(submission, form) {
  const points = [...(form?.questions.values() ?? [])]
    .filter(({ question }) => POINT_TYPES.includes(question.type))
    .flatMap(({ question, repeats }) => answersTo(answersOf(submission), repeats, question.key));
  return [
    ...submission.flags,
    ...Object.keys(POINT_FLAGS).filter((flag) => points.some(POINT_FLAGS[flag])),
    ...(submission.recovered_by ? ['recovered'] : []),
  ];
}

/** What the form calls the response, or else the start of its id. */
export const nameOfResponse = ({ label, id }) => label || id.slice(0, 8);
