import { isShipped } from '../../locales';
import { createTranslator } from '../../locales/translator';
import { answerText } from '../../questions/answerText';
import { locateContainers } from '../../stores/fill/layout';
import { languageCode, matchLanguage } from '../../utils/languages';
import { plainText } from '../../utils/markdown';

/** The label at a path, as parts. Without one, its key stands in. */
export function labelAt(interview, path) {
  const parts = interview.textAt(path, 'label');
  return parts.length ? parts : [{ text: path.at(-1), isAnswer: true }];
}

export const nameAt = (interview, path) => plainText(labelAt(interview, path));

/** Where a question is, such as "Members › People 2". */
export const trailOf = (interview, containers, scope, from = 0) =>
  locateContainers(containers, scope)
    .slice(from)
    .filter(({ container }) => container.label || container.repeat)
    .map(({ path, index }) => nameAt(interview, path) + (index >= 0 ? ` ${index + 1}` : ''))
    .join(' › ');

// Messages follow the form's language where it was chosen over the interface's own.
function translatorFor({ definition, language }, translator) {
  const code = languageCode(language);
  const follows =
    code !== translator.language &&
    matchLanguage(definition.languages, translator.language) &&
    isShipped(code);
  return follows ? createTranslator(code) : translator;
}

/** The words for an answer's error: the form's own, or else the app's. */
export function errorText(error, { interview, question, path, ...form }, interfaceTranslator) {
  if (error.custom) return plainText(interview.textAt(path, `${error.code}_msg`));
  const translator = translatorFor(form, interfaceTranslator);
  const { type } = question.columns?.find(({ key }) => key === error.cell?.column) ?? question;
  const bound = (value) => answerText({ question: { type }, value }, translator);
  const { min, max } = error.params ?? {};
  return translator.t(`engine.${error.code}`, {
    ...error.params,
    ...(['date', 'datetime'].includes(type) && { min: bound(min), max: bound(max) }),
  });
}
