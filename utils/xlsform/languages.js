import { languageOf, MEDIA_COLUMNS, UNTAGGED } from './table.js';

/** Settles the form's languages, the default first, and gives the way to read a translated cell. */
export function settleLanguages(tables, settings, findings) {
  const columns = tables
    .flatMap((table) => table.columns)
    .filter(({ name, language }) => language !== undefined && !MEDIA_COLUMNS.includes(name));
  const labelled = columns.filter(({ name }) => name === 'label').map(({ language }) => language);
  const wanted = settings.cells.has('default_language')
    ? languageOf(settings.cells.get('default_language'))
    : undefined;

  // Plain question labels are a language of their own. Other plain columns join the first language.
  const hasPlainLabels = tables[0].columns.some(
    ({ name, language }) => name === 'label' && language === UNTAGGED,
  );
  const ownLanguage = hasPlainLabels
    ? [wanted, 'en', 'default'].find((code) => code && !labelled.includes(code))
    : undefined;
  const found = [ownLanguage, ...labelled, ...columns.map(({ language }) => language)].filter(
    Boolean,
  );
  if (wanted && found.length && !found.includes(wanted))
    findings.warn(settings, 'unknown_default_language', { language: wanted });

  const first = found.includes(wanted) ? wanted : (found[0] ?? wanted ?? 'en');
  const plain = ownLanguage ?? first;

  function textOf(byLanguage) {
    if (!byLanguage) return undefined;
    const { [UNTAGGED]: untagged, ...tagged } = Object.fromEntries(byLanguage);
    return untagged === undefined ? tagged : { [plain]: untagged, ...tagged };
  }

  return { languages: [...new Set([first, ...found])], textOf };
}
