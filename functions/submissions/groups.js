import { FieldValue } from 'firebase-admin/firestore';

/** `[key, items]` pairs. Node 20, which the emulators may run on, has no Map.groupBy. */
export function groupsOf(items, keyOf) {
  const keys = [...new Set(items.map(keyOf))];
  return keys.map((key) => [key, items.filter((item) => keyOf(item) === key)]);
}

/** For a map of counts by one of the records' fields: how much these writes add to each. */
export const increments = (writes, field) =>
  Object.fromEntries(
    groupsOf(writes, ({ record }) => record[field]).map(([key, group]) => [
      key,
      FieldValue.increment(group.length),
    ]),
  );
