import { callable } from '../core/callable.js';
import { recover } from './recover.js';
import { submit } from './submit.js';

export const submissions = callable({ submit, recover }, { memory: '512MiB' });
