/** Hears of files dropped on the window, as pickFiles gives them. A phone has no such gesture. */
export const watchDroppedFiles = () => () => {};
