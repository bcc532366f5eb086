export { responsePoints } from './responsePoints.js';
export { setRegion } from './setRegion.js';
