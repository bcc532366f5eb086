import { FIX_LIFE_MS, watchLocation } from '../device/location';
import { metresBetween } from '../functions/engine/geometry.js';

let recent = [];
let spentTimes = [];

const agreesWith = (newest) => (fix) =>
  Math.abs(Date.parse(newest.time) - Date.parse(fix.time)) < FIX_LIFE_MS &&
  metresBetween(fix, newest) <= fix.accuracy_m + newest.accuracy_m;

const better = (best, fix) => (best && best.accuracy_m < fix.accuracy_m ? best : fix);

/** As watchLocation, but gives the most accurate of the fresh fixes from where the user is now. */
export function watchBestFix(onFix, onError) {
  recent = [];
  function receive(newest) {
    recent = newest ? [...recent.filter(agreesWith(newest)), newest] : [];
    onFix(recent.reduce(better, null));
  }
  return watchLocation(receive, onError, { ignores: ({ time }) => spentTimes.includes(time) });
}

/** The fixes so far have made one answer. However young, they may not make the next. */
export function spendFixes() {
  spentTimes = recent.map(({ time }) => time);
}
