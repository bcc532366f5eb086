import {
  CALL_HEADER,
  fromHeader,
  PLAIN_BYTES,
  REPLY_HEADER,
  toHeader,
} from '../functions/contract/media.js';
import { Refusal } from '../functions/contract/refusals/index.js';
import { AppError } from '../utils/AppError.js';

const SILENCE_MS = 60_000;
// fetch tells nothing of a body on its way up, so that gets the time it would take at 16 kbit/s.
const SLOWEST_BYTES_PER_MS = 2;
const PORTAL_STATUS = 511;

// A reply without our header is from a captive portal, or from a server that never ran our code.
const strangeReply = ({ status }) =>
  new AppError(status >= 400 && status !== PORTAL_STATUS ? 'server_failed' : 'offline');

/** One request. Its time-out starts afresh whenever bytes arrive. */
async function exchange(fetch, url, request, onBytes) {
  const connection = new AbortController();
  let timer;
  async function within(ms, step) {
    timer = setTimeout(() => connection.abort(), ms);
    try {
      return await step;
    } catch (cause) {
      throw new AppError('offline', { timedOut: connection.signal.aborted }, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  const response = await within(
    SILENCE_MS + (request.body?.length ?? 0) / SLOWEST_BYTES_PER_MS,
    fetch(url, { ...request, method: 'POST', credentials: 'omit', signal: connection.signal }),
  );
  const header = response.headers.get(REPLY_HEADER);
  if (!header) {
    connection.abort();
    throw strangeReply(response);
  }

  const reply = fromHeader(header);
  const reader = reply.length > 0 && response.body.getReader();
  for (let arrived = 0; arrived < reply.length;) {
    const { done, value } = await within(SILENCE_MS, reader.read());
    if (done) throw new AppError('offline');
    arrived += value.length;
    if (onBytes(value) === false) {
      connection.abort();
      break;
    }
  }
  return reply;
}

/**
 * Gives `call(action, input, { body, onBytes })` for the media function, which fails as
 * callServer does. `onBytes` gets the reply's body part by part, and returns false to hang up.
 */
export function mediaCaller({ url, getToken, org_id, fetch = globalThis.fetch }) {
  return async function call(action, input, { body, onBytes } = {}) {
    // A phone whose clock is wrong takes a stale token for a good one.
    for (const refresh of [false, true]) {
      const headers = {
        Authorization: `Bearer ${await getToken({ refresh })}`,
        'Content-Type': PLAIN_BYTES,
        [CALL_HEADER]: toHeader({ action, input: { ...input, org_id } }),
      };
      const { refusal, value } = await exchange(fetch, url, { headers, body }, onBytes);
      if (!refusal) return value;
      if (refusal.code !== 'signed_out') throw Refusal.fromJSON(refusal);
    }
    throw new AppError('signed_out');
  };
}
