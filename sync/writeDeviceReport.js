import { firestore } from './database';
import { rethrow } from './firebaseErrors';

export async function writeDeviceReport(id, report) {
  const { db, sdk } = await firestore();
  const stamped = { ...report, reported_at: sdk.serverTimestamp() };
  const write = async (transaction) => transaction.set(sdk.doc(db, 'devices', id), stamped);
  // A plain setDoc would wait while offline, and then stamp old figures with a new time.
  await sdk.runTransaction(db, write, { maxAttempts: 1 }).catch(rethrow);
}
