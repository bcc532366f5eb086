import { changedTranslations } from '../functions/contract/queries/translations.js';
import { watchDocs } from './database';

function merge({ languages: held }, documents) {
  const languages = { ...held };
  for (const { code, name, rtl, strings } of documents) {
    if (strings) languages[code] = { code, name, rtl, strings: JSON.parse(strings) };
    else delete languages[code];
  }
  const { seconds, nanoseconds } = documents.at(-1).updated_at;
  return { languages, cursor: [{ seconds, nanoseconds }] };
}

/** Keeps the org's languages `file` current, downloading only what changes. Returns how to stop. */
export const watchTranslations = (orgId, file, onChange, onError) =>
  watchDocs(
    changedTranslations(orgId, file.get().cursor),
    (documents) =>
      documents.length && file.change((held) => merge(held, documents)).then(onChange, onError),
    onError,
  );
