import { callable } from '../core/callable.js';
import * as lifecycle from './lifecycle.js';
import { publish } from './publish.js';

export const surveys = callable({ ...lifecycle, publish }, { memory: '1GiB' });
