import { callable } from '../core/callable.js';

export const submissions = callable({});
