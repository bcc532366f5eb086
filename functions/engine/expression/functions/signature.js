/**
 * A function of the expression language. `takes` names what each argument is converted to: text,
 * number, boolean, value, list, any, key (the question itself) or choices (a shared list). `?`
 * marks an optional argument, and `*` those that can repeat. Traits:
 * - takesCell: `run` gets the cell and the call before its arguments
 * - defaultsToSelf: with no argument, it takes the question's own answer
 * - isVolatile: it reads the clock or the language, so it can change though no answer has
 */
export function define(takes, run, traits) {
  const params = takes.split(' ').filter(Boolean);
  const repeating = params.filter((param) => param.endsWith('*')).length;
  return {
    kinds: params.map((param) => param.replace(/[?*]/, '')),
    least: params.filter((param) => !/[?*]/.test(param)).length,
    most: repeating ? Infinity : params.length,
    stride: repeating || 1,
    run,
    ...traits,
  };
}

export const kindOfArgument = ({ kinds, least, stride }, at) =>
  kinds[at < kinds.length ? at : least + ((at - least) % stride)];
