import { importForm } from './index.js';

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** importForm, with the screen drawn between its steps. A phone scrolls on another thread. */
export const importInBackground = (files, onStep) =>
  importForm(files, (step) => {
    onStep(step);
    return nextFrame();
  });
