// The Firestore emulator's documents as its REST API spells them, with the type of each value.
import { HOST, ports, PROJECT_ID } from '../../scripts/lib/environment.js';

const ROOT = `projects/${PROJECT_ID}/databases/(default)/documents`;

async function call(method, input) {
  const response = await fetch(`http://${HOST}:${ports.firestore}/v1/${ROOT}:${method}`, {
    method: 'POST',
    // The emulator takes this token as the project's owner.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(input),
  });
  if (!response.ok) throw new Error(`Firestore's ${method} failed: ${await response.text()}`);
  return response.json();
}

const entryOf = ({ name, fields }) => [name.slice(ROOT.length + 1), fields];

/** `[path, fields]` for the documents of the collections with that name, at any depth. */
async function find(collectionId, query) {
  const from = [{ collectionId, allDescendants: true }];
  const results = await call('runQuery', { structuredQuery: { from, ...query } });
  return results.filter(({ document }) => document).map(({ document }) => entryOf(document));
}

export async function documentsOf(orgId, collection) {
  const fieldFilter = {
    field: { fieldPath: 'org_id' },
    op: 'EQUAL',
    value: { stringValue: orgId },
  };
  return (await find(collection, { where: { fieldFilter } })).map(([, fields]) => fields);
}

/** The fields, by path, of the documents of those collections that `isWanted(path, orgId)`. */
export async function pickDocuments(collections, isWanted) {
  const select = { fields: [{ fieldPath: 'org_id' }] };
  const found = await Promise.all(collections.map((name) => find(name, { select })));
  const documents = found
    .flat()
    .filter(([path, fields]) => isWanted(path, fields?.org_id?.stringValue))
    .map(([path]) => `${ROOT}/${path}`);
  const whole = documents.length ? await call('batchGet', { documents }) : [];
  return Object.fromEntries(whole.map((result) => entryOf(result.found)).sort());
}

export const replaceDocuments = (oldPaths, documents) =>
  call('commit', {
    writes: [
      ...oldPaths.filter((path) => !documents[path]).map((path) => ({ delete: `${ROOT}/${path}` })),
      ...Object.entries(documents).map(([path, fields]) => ({
        update: { name: `${ROOT}/${path}`, fields },
      })),
    ],
  });
