import { callable } from '../core/callable.js';

export const dataExports = callable({});
