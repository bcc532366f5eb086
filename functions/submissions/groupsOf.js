/** `[key, items]` pairs. Node 20, which the emulators may run on, has no Map.groupBy. */
export function groupsOf(items, keyOf) {
  const keys = [...new Set(items.map(keyOf))];
  return keys.map((key) => [key, items.filter((item) => keyOf(item) === key)]);
}
