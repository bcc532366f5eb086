import { LIMITS } from '../functions/engine/limits.js';
import { AppError } from '../utils/AppError';
import { requireLocationAccess, watchPositions } from './gps';

export const FIX_LIFE_MS = 30_000;
const NO_FIX_MS = 120_000;

const rounded = (number, digits) => (number == null ? null : Number(number.toFixed(digits)));

const toFix = ({ coords, timestamp, mocked = false }) => ({
  lat: rounded(coords.latitude, 7),
  lon: rounded(coords.longitude, 7),
  accuracy_m: rounded(coords.accuracy, 1),
  altitude_m: rounded(coords.altitude, 1),
  time: new Date(timestamp).toISOString(),
  mocked,
  placed: false,
});

/**
 * Runs the GPS, and returns how to stop it. `onFix` gets each new fix as a geopoint, and null
 * when the last one has gone stale. After location_no_fix the search goes on.
 */
export function watchLocation(onFix, onError, { ignores } = {}) {
  let stopped = false;
  let stopPositions;
  let timer;

  function afterSilence(delay, run) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(run, delay);
  }

  function fail(error) {
    clearTimeout(timer);
    onError(error);
  }

  function receive(position) {
    const fix = toFix(position);
    // iOS marks a position that it could not work out with a negative accuracy.
    if (fix.accuracy_m < 0 || ignores?.(fix)) return;
    afterSilence(FIX_LIFE_MS, restart);
    onFix(fix);
  }

  async function start({ ask, patience }) {
    await requireLocationAccess({ ask });
    if (stopped) return;
    afterSilence(patience, () => fail(new AppError('location_no_fix')));
    stopPositions = await watchPositions(receive, fail);
    if (stopped) stopPositions();
  }

  // Silence may mean that location was switched off, or that a browser saw no movement.
  function restart() {
    stopPositions();
    onFix(null);
    start({ ask: false, patience: NO_FIX_MS - FIX_LIFE_MS }).catch(fail);
  }

  start({ ask: true, patience: NO_FIX_MS }).catch(fail);
  return () => {
    stopped = true;
    clearTimeout(timer);
    stopPositions?.();
  };
}

/**
 * For a location that is taken unasked: calls `onFix` with the first fix and each better one, and
 * stops at one that is accurate enough, after two minutes, or when told. Returns how to stop.
 * Without access or a signal there is no call, since nothing may hold up the interview.
 */
export function takeQuietFix(onFix, onError) {
  let best;
  const stopWatching = watchLocation(
    (fix) => {
      if (!fix || fix.accuracy_m >= best?.accuracy_m) return;
      best = fix;
      if (fix.accuracy_m <= LIMITS.gpsAccuracyMetres) stop();
      onFix(fix);
    },
    (error) => {
      stop();
      if (!(error instanceof AppError)) onError(error);
    },
  );
  const timer = setTimeout(stop, NO_FIX_MS);

  function stop() {
    clearTimeout(timer);
    stopWatching();
  }

  return stop;
}
