import { callable } from '../core/callable.js';
import { LIMITS } from '../engine/limits.js';
import { create } from './create.js';

// An export keeps one processor reading and another writing, so each gets its own instance.
export const dataExports = callable(
  { create },
  { memory: '1GiB', cpu: 2, concurrency: 1, timeoutSeconds: LIMITS.exportSeconds },
);
