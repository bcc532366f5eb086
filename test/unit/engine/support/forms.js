import { compileForm, openInterview } from '../../../../functions/engine/index.js';

export const ask = (type, key, fields) => ({ type, key, label: { en: key }, ...fields });
export const calculate = (key, calculation, fields) => ({
  type: 'calculate',
  key,
  calculation,
  ...fields,
});
export const group = (key, children, fields) => ({ type: 'group', key, children, ...fields });
export const repeat = (key, children, fields) => group(key, children, { repeat: true, ...fields });

export const choice = (value, columns) => ({ value, label: { en: `The ${value}` }, ...columns });
export const choices = (...values) => values.map((value) => choice(value));
export const photo = (id) => ({ id, mime: 'image/jpeg', bytes: 9, sha256: 'ab' });

export const formOf = (children, fields) => ({ languages: ['en'], children, ...fields });

/** Takes a definition or only its children. `reopen` goes through JSON, as a stored draft does. */
export function start(definition, options) {
  const { form, problems } = compileForm(
    Array.isArray(definition) ? formOf(definition) : definition,
  );
  expect(problems).toEqual([]);
  function open(given) {
    const interview = openInterview(form, given);
    const reopen = (more) => open({ saved: JSON.parse(JSON.stringify(interview.save())), ...more });
    return { ...interview, reopen };
  }
  return open(options);
}

/** Answers top-level questions by key. An array of objects adds instances to a repeat. */
export function fill(interview, answers, scope = []) {
  for (const [key, answer] of Object.entries(answers)) {
    const path = [...scope, key];
    if (!Array.isArray(answer) || typeof answer[0] !== 'object') interview.answer(path, answer);
    else
      for (const one of answer) fill(interview, one, [...path, interview.addInstance(path).index]);
  }
  return interview;
}

export const offered = (interview, path) => interview.choicesAt(path).map(({ value }) => value);
export const codeAt = (interview, path) => interview.errorAt(path)?.code ?? null;

/** Problems or warnings as "key field code". */
export const summarize = (problems) =>
  problems.map(({ key, field, code }) => `${key} ${field} ${code}`);
export const problemsOf = (children, fields) =>
  summarize(compileForm(formOf(children, fields)).problems);

export const range = (length) => Array.from({ length }, (_, at) => at);

/** fast-check's options. `SEED` and `RUNS` look further than the quick set. */
export const seeded = (runs) => ({
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? runs),
});
