import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { AppError } from '../utils/AppError';

const FIX_INTERVAL_MS = 1000;
const DELIVERY_JITTER_MS = 2000;

const isApproximate = ({ android, ios }) =>
  android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';

/** Throws location_denied, location_approximate or location_off. With `ask` it may prompt. */
export async function requireLocationAccess({ ask }) {
  let access = await Location.getForegroundPermissionsAsync();
  // Android leaves the app for a moment, and closes the keyboard, even with nothing to ask.
  if (ask && (access.status !== 'granted' || isApproximate(access)))
    access = await Location.requestForegroundPermissionsAsync();
  // With location switched off, iOS reports the permission as denied too.
  if (!(await Location.hasServicesEnabledAsync())) throw new AppError('location_off');
  if (access.status === 'undetermined' && !ask) return;
  if (access.status !== 'granted') throw new AppError('location_denied');
  if (isApproximate(access)) throw new AppError('location_approximate');
}

export const openLocationSettings = ({ code }) =>
  code === 'location_off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

/**
 * A provider starts by replaying the last position that it knew. Its age gives it away, unless
 * the phone's clock is wrong: then the live ones are those that keep arriving with the same age.
 */
function liveFilter() {
  let previous;
  return ({ timestamp }) => {
    const arrival = Date.now();
    const age = arrival - timestamp;
    const keepsPace =
      previous &&
      arrival - previous.arrival >= FIX_INTERVAL_MS / 2 &&
      timestamp > previous.timestamp &&
      Math.abs(age - previous.age) <= DELIVERY_JITTER_MS;
    previous = { arrival, age, timestamp };
    return Math.abs(age) <= DELIVERY_JITTER_MS || keepsPace;
  };
}

/** Reports each new position, and gives a promise of how to stop. */
export async function watchPositions(onPosition, onError) {
  const isLive = liveFilter();
  const subscription = await Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: FIX_INTERVAL_MS,
      // That dialog asks for network location, and refusing it would cost us the GPS too.
      mayShowUserSettingsDialog: false,
    },
    (position) => isLive(position) && onPosition(position),
    (reason) => onError(new AppError('location_off', {}, { cause: reason })),
  );
  return () => subscription.remove();
}
