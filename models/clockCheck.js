import { CLOCK_TOLERANCE_MS } from '../functions/contract/clock.js';

/** Whether the device's time cannot be right, given both clocks at the last accepted sign-in. */
export function isClockWrong({ accepted }, now) {
  const isBehind = now < accepted.server - CLOCK_TOLERANCE_MS;
  const wasAhead = accepted.device > accepted.server + CLOCK_TOLERANCE_MS;
  return isBehind || (wasAhead && now >= accepted.device);
}
