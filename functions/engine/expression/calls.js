// Checks a call against its function's signature.
import { FUNCTIONS } from './functions/index.js';
import { kindOfArgument } from './functions/signature.js';

// Functions of other tools that have a twin here.
const TWINS = new Map([
  ['trim', 'normalize-space()'],
  ['index', 'position(..)'],
  ['choice-label', 'jr:choice-name()'],
  ['concatenate', 'concat()'],
  ['len', 'string-length()'],
]);
const QUOTED_REFERENCE = /^\s*\$\{\s*([^\s{}]+)\s*\}\s*$/;

export function functionNamed(source, name, position) {
  if (FUNCTIONS.has(name)) return FUNCTIONS.get(name);
  const lower = name.toLowerCase();
  const instead = FUNCTIONS.has(lower) ? `${lower}()` : TWINS.get(lower);
  if (instead) source.fail('wrong_symbol', { text: `${name}()`, instead }, position);
  return source.fail('unknown_function', { name }, position);
}

/** A list's name is fixed, so that publishing can check that the form has it. */
export function listArgument(source, { name, position }, arg) {
  if (typeof arg.value !== 'string') source.fail('needs_list_name', { name }, position);
  return { kind: 'list', name: arg.value, position, target: null };
}

function expectedCount({ least, most, stride }) {
  if (most === Infinity) return `${least}, ${least + stride}, ${least + 2 * stride}…`;
  return least === most ? `${least}` : `${least}–${most}`;
}

export function checkedArguments(source, { name, args, position }, signature) {
  const { least, most, stride, defaultsToSelf } = signature;
  if (args.length === 0 && defaultsToSelf) return [{ kind: 'self', position }];
  if (args.length < least || args.length > most || (args.length - least) % stride !== 0)
    source.fail('argument_count', { name, expected: expectedCount(signature) }, position);

  return args.map((arg, at) => {
    const kind = kindOfArgument(signature, at);
    if (kind === 'choices') return listArgument(source, { name, position }, arg);
    if (kind !== 'key') return arg;
    // XLSForm writes the key of jr:choice-name() in quotes.
    const key = arg.kind === 'reference' ? arg.key : QUOTED_REFERENCE.exec(arg.value ?? '')?.[1];
    if (!key) source.fail('needs_reference', { name, number: at + 1 }, position);
    return { kind: 'key', key, position: arg.position ?? position, target: null };
  });
}
