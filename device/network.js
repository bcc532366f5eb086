import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address. Our own requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network, now and on each change. Returns how to stop. */
export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

/** Calls back each time that the network comes back. */
export function onReconnect(listener) {
  let wasOnline = true;
  watchNetwork((online) => {
    if (online && !wasOnline) listener();
    wasOnline = online;
  });
}
