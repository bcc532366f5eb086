export * from './exports/index.js';
export * from './media/index.js';
export * from './submissions/index.js';
export * from './surveys/index.js';
export * from './team/index.js';
export * from './translations/index.js';
