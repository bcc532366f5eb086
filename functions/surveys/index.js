import { callable } from '../core/callable.js';
import { close, create, reopen } from './lifecycle.js';
import { publish } from './publish.js';

export const surveys = callable({ create, publish, close, reopen }, { memory: '1GiB' });
