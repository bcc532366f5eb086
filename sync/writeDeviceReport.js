import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { rethrow } from './firebaseErrors';
import { db } from './firestore';

// A plain setDoc would wait while offline, and then stamp old figures with a new time.
export const writeDeviceReport = (id, report) =>
  runTransaction(
    db,
    async (write) =>
      write.set(doc(db, 'devices', id), { ...report, reported_at: serverTimestamp() }),
    { maxAttempts: 1 },
  ).catch(rethrow);
