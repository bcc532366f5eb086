/** The options of a Select, from version `last` down to `first`. */
export const versionOptions = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, age) => ({
    value: last - age,
    label: String(last - age),
  }));
