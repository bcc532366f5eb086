import { callable } from '../core/callable.js';
import * as regions from '../regions/index.js';
import { history } from './history.js';
import * as lifecycle from './lifecycle.js';
import { publish } from './publish.js';

export const surveys = callable({ ...lifecycle, ...regions, publish, history }, { memory: '1GiB' });
