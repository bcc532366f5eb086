import * as sdk from 'firebase/firestore';
import { onReconnect } from '../device/network';
import { app, emulators } from '../firebase';
import { fromFirebase, rethrow } from './firebaseErrors';

// Others take the SDK from here, which keeps it in a file of its own on the web.
export { sdk };
export const db = sdk.getFirestore(app);
if (emulators) sdk.connectFirestoreEmulator(db, emulators.host, emulators.firestore);

// Left to its back-off, the SDK would go on refusing reads for up to a minute and a half.
onReconnect(() => Promise.all([sdk.disableNetwork(db), sdk.enableNetwork(db)]));

// A cursor that has been stored holds its timestamp as plain numbers.
const revived = (value) =>
  value?.nanoseconds === undefined ? value : new sdk.Timestamp(value.seconds, value.nanoseconds);

function buildQuery({ collection, where = [], orderBy = [], startAfter, limit }) {
  return sdk.query(
    sdk.collection(db, collection),
    ...where.map((filter) => sdk.where(...filter)),
    ...orderBy.map((order) => sdk.orderBy(...order)),
    ...(startAfter ? [sdk.startAfter(...startAfter.map(revived))] : []),
    ...(limit ? [sdk.limit(limit)] : []),
  );
}

const fieldsOf = (snapshot) =>
  snapshot.exists() ? { doc_id: snapshot.id, ...snapshot.data() } : null;

// Offline the SDK answers from an empty cache, which would read as "there is nothing".
function watch(target, read, onData, onError) {
  return sdk.onSnapshot(
    target,
    { includeMetadataChanges: true },
    {
      next(snapshot) {
        const data = read(snapshot);
        if (!snapshot.metadata.fromCache) onData(data);
      },
      error: (error) => onError(fromFirebase(error)),
    },
  );
}

export const readDoc = (collection, id) =>
  sdk.getDocFromServer(sdk.doc(db, collection, id)).then(fieldsOf, rethrow);

export const readDocs = (query) =>
  sdk.getDocsFromServer(buildQuery(query)).then(({ docs }) => docs.map(fieldsOf), rethrow);

export const countDocs = (query) =>
  sdk.getCountFromServer(buildQuery(query)).then((result) => result.data().count, rethrow);

export const watchDoc = (collection, id, onData, onError) =>
  watch(sdk.doc(db, collection, id), fieldsOf, onData, onError);

/** An unchanged document keeps its object, so that a table redraws only the rows that changed. */
export function watchDocs(query, onData, onError) {
  const byId = new Map();
  function read(snapshot) {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'removed') byId.delete(doc.id);
      else byId.set(doc.id, fieldsOf(doc));
    }
    return snapshot.docs.map(({ id }) => byId.get(id));
  }
  return watch(buildQuery(query), read, onData, onError);
}
