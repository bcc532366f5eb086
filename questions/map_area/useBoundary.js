import { useState } from 'react';
import { metresBetween } from '../../functions/engine/geometry.js';

const SHORTEST_STEP_METRES = 5;
const UNDO_STEPS = 100;
export const WALKING_ACCURACY_METRES = 20;

/** Edits a boundary. Each change goes straight to the draft, so a restart loses no corner. */
export function useBoundary(points, onChange) {
  const [history, setHistory] = useState([]);
  const [isSaved, setSaved] = useState(true);

  const save = async (next) => setSaved(await onChange(next.length ? { points: next } : null));

  function edit(next) {
    setHistory([...history, points].slice(-UNDO_STEPS));
    save(next);
  }

  const add = (place) => edit([...points, place]);
  const addFix = ({ lat, lon, accuracy_m }) => add({ lat, lon, accuracy_m });

  return {
    ...{ isSaved, add, addFix },
    move: (index, place) => edit(points.map((point, at) => (at === index ? place : point))),

    /** A step shorter than the fix's error may be only noise, which would tangle the line. */
    walkTo(fix) {
      const step = points.length ? metresBetween(points.at(-1), fix) : Infinity;
      const isReal = step >= Math.max(SHORTEST_STEP_METRES, fix.accuracy_m);
      if (isReal && fix.accuracy_m <= WALKING_ACCURACY_METRES) addFix(fix);
    },

    /** Past the changes that it remembers, it takes back the last corner. */
    undo() {
      setHistory(history.slice(0, -1));
      save(history.at(-1) ?? points.slice(0, -1));
    },
  };
}
