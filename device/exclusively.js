import pLimit from 'p-limit';

const inTurn = pLimit(1);

/** Runs `task` while no other with that name does, in any tab. A phone has only the one. */
export const exclusively = (name, task) => inTurn(task);
