import { AppError } from '../utils/AppError';

// A browser prompts by itself when the watch starts.
export async function requireLocationAccess() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') throw new AppError('location_denied');
}

/** A page cannot open the system's settings. */
export const openLocationSettings = null;

export async function watchPositions(onPosition, onError) {
  let hasWorked = false;
  const watch = navigator.geolocation.watchPosition(
    (position) => {
      hasWorked = true;
      onPosition(position);
    },
    (cause) => {
      if (cause.code === cause.PERMISSION_DENIED) onError(new AppError('location_denied'));
      // Once positions have come, "unavailable" is a gap in the signal and the watch goes on.
      else if (!hasWorked) onError(new AppError('location_off', {}, { cause }));
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
