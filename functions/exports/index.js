import { callable } from '../core/callable.js';
import { LIMITS } from '../engine/limits.js';
import { create } from './create.js';

// An export takes all of an instance's processor, so each gets its own.
export const dataExports = callable(
  { create },
  { memory: '1GiB', concurrency: 1, timeoutSeconds: LIMITS.exportSeconds },
);
