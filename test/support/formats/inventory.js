// What the source stores, read from the source so that nothing new can be left off a list.
import { readdirSync, readFileSync } from 'node:fs';
import { pickDocuments } from '../emulatorDocuments.js';

const sourcesIn = (...folders) =>
  folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((at) => `${folder}/${at}`))
    .filter((path) => path.endsWith('.js') && !/node_modules|generated/.test(path))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));

const matchesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

/** The file of each call of storedFormat. */
export const declaredFormats = () =>
  sourcesIn('models', 'sync', 'stores', 'map', 'device')
    .flatMap(({ path, text }) => matchesIn(text, /\bstoredFormat\(/g).map(() => path))
    .sort();

/** The name of each collection and subcollection. */
export function declaredCollections() {
  const used = sourcesIn('functions').flatMap(({ text }) =>
    matchesIn(text, /\b(?:docRef|collection)\(\s*['`](?:[^'`]*\/)?(\w+)['`]/g),
  );
  const ruled = matchesIn(readFileSync('firestore.rules', 'utf8'), /match \/(\w+)\/\{\w+\} /g);
  return [...new Set([...used, ...ruled])].sort();
}

/** A sample's documents as they now are. Those with no `org_id` go by their path. */
export async function documentsOfSample({ org_id, accounts }) {
  const own = await pickDocuments(declaredCollections(), (_, orgId) => orgId === org_id);
  const ids = [
    org_id,
    ...Object.values(accounts).map(({ id }) => id),
    ...Object.values(own).map(({ id }) => id?.stringValue),
  ];
  const isUnderOne = (path) => ids.includes(path.split('/')[1]);
  return { ...own, ...(await pickDocuments(['orgs', 'chunks', 'joinGuesses'], isUnderOne)) };
}
