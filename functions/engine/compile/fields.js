// Checks that each field of a definition holds the right kind of value.
import { Flaw } from '../Flaw.js';
import { isMissing, isRecord, isText } from '../json.js';
import { LIMITS } from '../limits.js';

// Even a field that the engine does not know is kept, so it must be safe to copy and compare.
const DEEPEST_FIELD = 10;

const isShallow = (value, depth) =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((inner) => isShallow(inner, depth - 1)));

/** Whether it is text by language. Notes each text that names keys, to check once all are known. */
export function isTexts(build, texts, key, field) {
  if (!isRecord(texts)) return false;
  for (const language in texts) {
    const text = texts[language] ?? '';
    if (typeof text !== 'string') return false;
    if (text.includes('${')) build.textsWithKeys.push({ key, field, text });
  }
  return true;
}

function holdsItsKind(build, key, field, value) {
  switch (field) {
    case 'type':
    case 'key':
    case 'relevant':
    case 'constraint':
    case 'calculation':
    case 'trigger':
    case 'choice_filter':
    case 'instance_name':
    case 'list':
    case 'appearance':
    case 'shape':
      return isText(value);
    case 'label':
    case 'hint':
    case 'guidance_hint':
    case 'required_msg':
    case 'constraint_msg':
      return isTexts(build, value, key, field);
    case 'required':
    case 'read_only':
      return isText(value) || typeof value === 'boolean';
    case 'repeat':
    case 'one_page':
    case 'baseline':
    case 'allow_placing':
    case 'allow_choice_duplicates':
      return typeof value === 'boolean';
    case 'repeat_count':
      return isText(value) || Number.isFinite(value);
    case 'step':
      return Number.isFinite(value) && value > 0;
    default:
      return isShallow(value, DEEPEST_FIELD);
  }
}

export const reportBadField = (build, key, field) =>
  build.report(key, field, new Flaw('bad_field', { field }));

/** Checks the form, a question, a container, a row or a column. Problems go to `key`. */
export function checkFields(build, item, key, hasChildren) {
  for (const field in item) {
    const value = item[field];
    if (field !== 'children' && !isMissing(value) && !holdsItsKind(build, key, field, value))
      reportBadField(build, key, field);
  }
  const { children = null } = item;
  const isEmpty = children === null || (Array.isArray(children) && children.length === 0);
  if (hasChildren ? !Array.isArray(children) : !isEmpty) reportBadField(build, key, 'children');
}

const isLanguage = (code) => isText(code) && code !== '' && code.length <= LIMITS.nameLength;

export const areLanguages = (languages) =>
  Array.isArray(languages) &&
  languages.length > 0 &&
  languages.length <= LIMITS.formLanguages &&
  languages.every(isLanguage) &&
  new Set(languages).size === languages.length;

export function checkForm(build) {
  // The lists can be long, and are checked as they are added.
  const { lists, ...fields } = build.definition;
  checkFields(build, fields, null, true);
  if (!areLanguages(fields.languages))
    build.report(null, 'languages', new Flaw('bad_languages', { limit: LIMITS.formLanguages }));
}
