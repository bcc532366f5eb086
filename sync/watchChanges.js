import { stampedAfter } from '../functions/contract/queries/team.js';
import { watchDocs } from './database';

/**
 * `watchDocs` for documents that are never deleted, and whose `field` the server stamps at each
 * write. The whole list comes once, and then only what is stamped later. A plain listener gets it
 * all again after a long break in the connection, and from the emulator at every change.
 */
export function watchChanges(query, field, onData, onError) {
  const byId = new Map();
  let stopLater;

  function take(docs) {
    const isFirst = !stopLater;
    for (const doc of docs) byId.set(doc.doc_id, doc);
    if (isFirst || docs.length) onData([...byId.values()]);
  }

  function takeWhole(docs) {
    take(docs);
    if (stopLater) return;
    const stamps = docs.map((doc) => doc[field]).filter(Boolean);
    const [latest = new Date(0)] = stamps.sort((a, b) => b.toMillis() - a.toMillis());
    stopLater = watchDocs(stampedAfter(query, field, latest), takeLater, onError);
  }

  // The two listeners overlap, so that no write falls between them.
  function takeLater(docs) {
    stopWhole();
    take(docs);
  }

  const stopWhole = watchDocs(query, takeWhole, onError);
  return () => {
    stopWhole();
    stopLater?.();
  };
}
