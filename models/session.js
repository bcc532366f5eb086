import { millisecondsInDay } from 'date-fns/constants';
import { LIMITS } from '../functions/engine/limits.js';
import { singleRecord } from './singleRecord';
import { storedFormat } from './storedFormat';

const OFFLINE_MS = LIMITS.offlineDays * millisecondsInDay;

/** `{ user: { id, email }, accepted: { server, device }, org_id, memberships }` */
export const sessionRecord = singleRecord('session', storedFormat(1));

/**
 * `accepted` is when the server last accepted the user, by its clock and by the device's. Either
 * may vouch for `now`, so neither a clock that is wrong nor correcting it locks anyone out.
 */
export function isExpired({ accepted }, now) {
  const recentByDevice = Math.abs(now - accepted.device) < OFFLINE_MS;
  return now - accepted.server >= OFFLINE_MS && !recentByDevice;
}
