import { callable } from '../core/callable.js';
import { submit } from './submit.js';

export const submissions = callable({ submit }, { memory: '512MiB' });
