// In Chromium NetInfo hears only of changes in the link's quality, not of going offline.
export function watchNetwork(listener) {
  const report = () => listener(navigator.onLine);
  const watching = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}

/** Only a phone needs it: in a browser Firestore hears of that by itself. */
export function onReconnect() {}
