// Stands in for expo-location's native module. The package's own JavaScript still runs.
import { EventEmitter } from 'node:events';

const events = new EventEmitter();
const permission = async () => gps.permission;

export const gps = {
  isSwitchedOn: true,
  permission: { status: 'granted' },
  /** The options of each running watch, by its id. */
  watches: new Map(),

  send({ lat, lon }, { accuracy = 5, timestamp = Date.now(), mocked } = {}) {
    const location = {
      coords: { latitude: lat, longitude: lon, accuracy, altitude: 150 },
      timestamp,
      mocked,
    };
    for (const watchId of [...gps.watches.keys()])
      events.emit('Expo.locationChanged', { watchId, location });
  },
};

export const locationModule = {
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: permission,
  hasServicesEnabledAsync: async () => gps.isSwitchedOn,
  watchPositionImplAsync: async (id, options) => void gps.watches.set(id, options),
  removeWatchAsync: async (id) => void gps.watches.delete(id),
};

export const LocationEventEmitter = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
