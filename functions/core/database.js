import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

export const app = initializeApp();
export const db = getFirestore(app);

export const serverTime = () => FieldValue.serverTimestamp();

export const docRef = (collection, id) => db.collection(collection).doc(id);

/** A document's fields, or undefined if there is none. */
export async function readDoc(collection, id, transaction) {
  const ref = docRef(collection, id);
  return (await (transaction ? transaction.get(ref) : ref.get())).data();
}

/** Builds a query from its description in contract/queries. */
export function buildQuery({ collection, where = [], orderBy = [], startAfter, limit }) {
  let query = db.collection(collection);
  for (const filter of where) query = query.where(...filter);
  for (const order of orderBy) query = query.orderBy(...order);
  if (startAfter) query = query.startAfter(...startAfter);
  return limit ? query.limit(limit) : query;
}

export async function readDocs(description, transaction) {
  const query = buildQuery(description);
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((doc) => doc.data());
}
