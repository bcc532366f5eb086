import { useCallback, useState } from 'react';
import { listQuestions } from '../../functions/engine/index.js';
import { useLoad } from '../useLoad';
import { readVersion } from '../versions';

async function readForm(surveyId, version) {
  const { definition } = await readVersion(surveyId, version);
  const questions = new Map(listQuestions(definition).map((entry) => [entry.question.key, entry]));
  return [version, { definition, questions }];
}

/**
 * `forms` maps each of `versions` that has been read so far to its `definition`, and its
 * `questions` by key. A version is read once, since it never changes.
 */
export function useForms(surveyId, versions) {
  const [forms, setForms] = useState(new Map());
  const missing = JSON.stringify([...new Set(versions)].filter((one) => !forms.has(one)));
  const { error, retry } = useLoad(
    useCallback(async () => {
      const read = await Promise.all(JSON.parse(missing).map((one) => readForm(surveyId, one)));
      if (read.length) setForms((known) => new Map([...known, ...read]));
    }, [surveyId, missing]),
  );
  return { forms, error, retry };
}
