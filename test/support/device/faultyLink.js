import { setImmediate as afterPendingWork } from 'node:timers/promises';
import { CALL_HEADER, fromHeader } from '../../../functions/contract/media.js';
import { Refusal } from '../../../functions/contract/refusals/index.js';
import { submissions } from '../../../functions/index.js';
import { remoteMediaStore } from '../../../sync/remoteMediaStore.js';
import { AppError } from '../../../utils/AppError.js';
import { directMediaFetch } from '../media.js';

const fail = (code) => Promise.reject(new AppError(code));

/** What can become of a request. Each gives what the device hears back. */
const FATES = {
  delivered: ({ run }) => run(),
  requestLost: () => fail('offline'),
  replyLost: ({ run }) => run().finally(() => fail('offline')),
  sentTwice: async ({ run }) => (await Promise.all([run(), run()]))[1],
  serverError: ({ serverError }) => serverError(),
  errorAfterWork: ({ run, serverError }) => run().then(serverError),
  captivePortal: ({ portal }) => portal(),
  staleToken: ({ run }) => run({ stale: true }),
  arrivesLate(request, waiting) {
    waiting.push({ ...request, reply: () => {} });
    return fail('offline');
  },
};

export const LINK_FAULTS = Object.keys(FATES).filter((fate) => fate !== 'delivered');

/** A network on which each request waits until the test decides its fate. */
export function faultyLink() {
  const waiting = [];

  async function deliver(fate = 'delivered', index = 0) {
    const [request] = waiting.splice(index, 1);
    const outcome = FATES[fate](request, waiting);
    await Promise.allSettled([outcome]);
    request.reply(outcome);
  }

  return {
    waiting,
    deliver,

    request: (details) =>
      new Promise((reply) => {
        const usual = { serverError: () => fail('server_failed'), portal: () => fail('offline') };
        waiting.push({ ...usual, ...details, reply });
      }),

    /** Delivers requests until there are none, or until `fateOf(request)` says 'held'. */
    async drain(fateOf = () => 'delivered') {
      await afterPendingWork();
      while (waiting.length) {
        const fate = fateOf(waiting[0]) || 'delivered';
        if (fate === 'held') return;
        await deliver(fate);
        await afterPendingWork();
      }
    },
  };
}

/** sync/fieldServer over that link. The real functions answer, and `database` does the reading. */
export function linkedServer({ userId, orgId }, request, database) {
  async function submit(records, stale) {
    const data = JSON.parse(
      JSON.stringify({ action: 'submit', input: { org_id: orgId, records } }),
    );
    const auth = stale ? undefined : { uid: userId, token: {} };
    const { value, refusal } = await submissions.run({ auth, data });
    if (refusal) throw Refusal.fromJSON(refusal);
    return value;
  }

  const fetch = (url, { headers, body }) =>
    request({
      kind: 'media',
      ...fromHeader(headers[CALL_HEADER]),
      body,
      run: ({ stale } = {}) =>
        directMediaFetch(url, {
          headers: { ...headers, ...(stale && { Authorization: 'Bearer ' }) },
          body,
        }),
      serverError: () => new Response('', { status: 503 }),
      portal: () => new Response('<h1>Welcome</h1>'),
    });

  return {
    media: remoteMediaStore({ url: '', org_id: orgId, getToken: () => userId, fetch }),
    submit: (records, { timeout }) =>
      request({
        kind: 'submit',
        records,
        timeout,
        run: ({ stale } = {}) => submit(records, stale),
        portal: () => ({ status: 'ok' }),
      }),
    renewToken: () => request({ kind: 'token', run: async () => {} }),
    report: (figures) => request({ kind: 'report', figures, run: async () => {} }),
    readDoc: (collection, id) =>
      request({ kind: collection, run: () => database.readDoc(collection, id) }),
    readDocs: (query) => request({ kind: query.collection, run: () => database.readDocs(query) }),
    watchDoc: () => () => {},
    watchDocs: () => () => {},
  };
}
