const SECOND = 1000;
const MINUTE = 60 * SECOND;

const AFTER_SERVER_FAILURE = [30 * SECOND, 2 * MINUTE, 10 * MINUTE];
const WHILE_UNREACHABLE = [2 * SECOND, 5 * SECOND, 15 * SECOND, 30 * SECOND];

const LINK_CODES = ['offline', 'no_receipt'];
const SENDER_CODES = ['signed_out', 'wrong_sender', 'not_a_member', 'role_not_allowed'];

export const isLinkError = ({ code }) => LINK_CODES.includes(code);

/** Whether the fault is the link's or the sender's, so that no item should pay for it. */
export const stopsEverything = (error) => isLinkError(error) || SENDER_CODES.includes(error.code);

/** How long to wait after that many passes in a row have ended in an error. */
export function delayAfterPass(error, failures) {
  const delays = stopsEverything(error) ? WHILE_UNREACHABLE : AFTER_SERVER_FAILURE;
  return delays[Math.min(failures, delays.length) - 1];
}

/** A queue entry's state after a failed try. With no `next_try_at` it waits for Retry. */
export function afterFailure({ attempts }, error, now, file = null) {
  const { code, params, message } = error;
  const delay = error.name === 'Refusal' ? undefined : AFTER_SERVER_FAILURE[attempts];
  return {
    ...(code === 'media_incomplete' && { files_sent: 0 }),
    attempts: attempts + 1,
    error: { code, params, message, file },
    next_try_at: delay ? new Date(now + delay).toISOString() : null,
  };
}

/** Milliseconds until an entry is due: 0 if it is, and Infinity if it waits for Retry. */
export function timeUntilDue({ error, attempts, next_try_at }, now) {
  if (!error) return 0;
  if (!next_try_at) return Infinity;
  const remaining = Date.parse(next_try_at) - now;
  // More than the whole delay can remain only if the clock has been set back.
  return remaining > AFTER_SERVER_FAILURE[attempts - 1] ? 0 : Math.max(remaining, 0);
}
