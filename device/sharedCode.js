/** A phone's bundle is one file, so it has nothing to put off. */
export function deferSharedCode() {}
