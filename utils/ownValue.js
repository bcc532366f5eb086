/** What an object holds under a key that users chose, such as `constructor`, or else null. */
export const ownValue = (object, key) =>
  object && Object.hasOwn(object, key) ? object[key] : null;
