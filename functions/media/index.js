import { callable } from '../core/callable.js';

export const media = callable({});
