/** How far a device's clock may be from the server's before it counts as wrong. */
export const CLOCK_TOLERANCE_MS = 2 * 60 * 60 * 1000;
