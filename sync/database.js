// Reads Firestore, whose large SDK loads on first use: Home opens without it.
// A query is a description from functions/contract/queries. Each document gains its `doc_id`.
export const firestore = () => import('./firestore');

const reading =
  (name) =>
  async (...args) =>
    (await firestore())[name](...args);

const watching =
  (name) =>
  (...args) => {
    const onError = args.at(-1);
    let stopped = false;
    let stop;
    firestore()
      .then((loaded) => {
        if (!stopped) stop = loaded[name](...args);
      })
      .catch(onError);
    return () => {
      stopped = true;
      stop?.();
    };
  };

/** (collection, id) */
export const readDoc = reading('readDoc');
/** (query) */
export const readDocs = reading('readDocs');
/** (query) */
export const countDocs = reading('countDocs');
/** (collection, id, onData, onError), and returns how to stop. */
export const watchDoc = watching('watchDoc');
/** (query, onData, onError), and returns how to stop. */
export const watchDocs = watching('watchDocs');
