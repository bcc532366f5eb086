import { RE2JS, RE2JSException } from 're2js';
import { Flaw } from '../Flaw.js';
import { LIMITS } from '../limits.js';

// A pattern built from answers is new at each keystroke, so the cache cannot keep them all.
const MOST_CACHED = 100;
const cache = new Map();

function compile(pattern) {
  const { patternLength, patternSteps } = LIMITS;
  const tooLarge = new Flaw('pattern_too_large', { limit: patternLength, steps: patternSteps });
  if (pattern.length > patternLength) return { flaw: tooLarge, steps: 0 };
  try {
    const program = RE2JS.compile(RE2JS.translateRegExp(pattern), RE2JS.LOOKBEHINDS);
    const steps = program.programSize();
    return steps > patternSteps ? { flaw: tooLarge, steps } : { program, steps };
  } catch (error) {
    if (!(error instanceof RE2JSException)) throw error;
    return { flaw: new Flaw('bad_pattern', { detail: error.message }), steps: pattern.length };
  }
}

/** Gives `{ program, steps }`, which matches in linear time, or `{ flaw, steps }`. */
export function compilePattern(pattern) {
  if (!cache.has(pattern)) {
    if (cache.size === MOST_CACHED) cache.clear();
    cache.set(pattern, compile(pattern));
  }
  return cache.get(pattern);
}
