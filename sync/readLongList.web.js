// The full SDK files each document in its cache, which freezes the screen for a second at 2,000 of
// them. Its lite edition only fetches.
import * as lite from 'firebase/firestore/lite';
import { app, emulators } from '../firebase';
import { rethrow } from './firebaseErrors';

const db = lite.getFirestore(app);
if (emulators) lite.connectFirestoreEmulator(db, emulators.host, emulators.firestore);

/** `readDocs` for a query that has only filters. */
export async function readLongList({ collection, where }) {
  const filters = where.map((filter) => lite.where(...filter));
  const query = lite.query(lite.collection(db, collection), ...filters);
  const { docs } = await lite.getDocs(query).catch(rethrow);
  return docs.map((doc) => ({ doc_id: doc.id, ...doc.data() }));
}
