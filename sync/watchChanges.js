import { stampedSince } from '../functions/contract/queries/team.js';
import { watchDocs } from './database';

/**
 * `watchDocs` for many documents that are never deleted, and whose `field` the server stamps at
 * each write. The whole list is read once, and only what is stamped from then on is watched.
 */
export function watchChanges(query, field, onData, onError) {
  const byId = new Map();
  let isStopped = false;
  let stop;

  function take(docs) {
    for (const doc of docs) byId.set(doc.doc_id, doc);
    onData([...byId.values()]);
  }

  async function start() {
    const docs = await (await import('./readLongList')).readLongList(query);
    if (isStopped) return;
    const latest = docs.reduce((most, doc) => Math.max(most, doc[field]?.toMillis() ?? 0), 0);
    stop = watchDocs(stampedSince(query, field, new Date(latest)), take, onError);
    take(docs);
  }

  start().catch(onError);
  return () => {
    isStopped = true;
    stop?.();
  };
}
