/** Rises when a definition may hold something that an older engine would misread. */
export const ENGINE_VERSION = 1;
