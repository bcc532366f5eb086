import { fromHeader, PLAIN_BYTES, REPLY_HEADER, toHeader } from '../contract/media.js';
import { dispatcher } from '../core/callable.js';
import { put } from './put.js';
import { read } from './read.js';
import { remove } from './remove.js';

const perform = dispatcher({ put, read, remove });

// Text that is no call gives no data, which is refused as any other bad request is.
function dataOf(header, body) {
  try {
    const { action, input } = fromHeader(header);
    return { action, input: { ...input, body } };
  } catch {
    return undefined;
  }
}

/** The headers and body that answer one call. `auth` is as a callable function gets it. */
export async function respond(auth, header, sent = Buffer.alloc(0)) {
  const { refusal, value } = await perform({ auth, data: dataOf(header, sent) });
  const { body = Buffer.alloc(0), ...rest } = value ?? {};
  const reply = refusal ? { refusal } : { value: rest };
  return {
    body,
    headers: {
      [REPLY_HEADER]: toHeader({ ...reply, length: body.length }),
      'Content-Type': PLAIN_BYTES,
      'Content-Disposition': 'attachment',
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': 'no-store',
    },
  };
}
