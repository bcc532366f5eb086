/** What Node has and React Native 0.86 on Hermes does not. ESLint and the phone tests ban these. */
export const HERMES_LACKS = {
  globals: [
    ...['Atomics', 'BroadcastChannel', 'CompressionStream', 'DecompressionStream'],
    ...['FinalizationRegistry', 'Iterator', 'WebAssembly'],
  ],
  members: {
    Array: ['fromAsync'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    crypto: ['randomUUID', 'subtle'],
    Intl: [
      ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules'],
      ...['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
    ],
  },
  methods: ['toSorted', 'formatRange', 'throwIfAborted'],
};

/** Takes them away, so that a library which needs one fails here as it would on a phone. */
export function shrinkToHermes() {
  const { crypto } = globalThis;
  Object.defineProperty(globalThis, 'crypto', {
    value: { getRandomValues: (array) => crypto.getRandomValues(array) },
  });

  const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  const lacks = [
    [globalThis, HERMES_LACKS.globals],
    ...Object.entries(HERMES_LACKS.members).map(([name, members]) => [globalThis[name], members]),
    ...[Array, Intl.DateTimeFormat].map(({ prototype }) => [prototype, HERMES_LACKS.methods]),
    // SheetJS and unzipit take another path when they find themselves in Node.
    [process.versions, ['node']],
    [iterators, Object.getOwnPropertyNames(iterators)],
  ];
  for (const [holder, names] of lacks) for (const name of names) delete holder[name];
}
