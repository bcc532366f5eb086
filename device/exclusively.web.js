export const exclusively = (name, task) => navigator.locks.request(name, task);
