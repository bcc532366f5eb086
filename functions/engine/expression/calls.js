// Checks a call against its function's signature.
import { FUNCTIONS } from './functions/index.js';
import { kindOfArgument } from './functions/signature.js';

const LOOKUPS = ['pulldata', 'instance', 'search'];
const QUOTED_REFERENCE = /^\s*\$\{\s*([^\s{}]+)\s*\}\s*$/;

export function functionNamed(source, name, position) {
  if (FUNCTIONS.has(name)) return FUNCTIONS.get(name);
  const lower = name.toLowerCase();
  if (FUNCTIONS.has(lower))
    source.fail('wrong_symbol', { text: `${name}()`, instead: `${lower}()` }, position);
  const code = LOOKUPS.includes(name) ? 'lookup_function' : 'unknown_function';
  return source.fail(code, { name }, position);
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
    if (kindOfArgument(signature, at) !== 'key') return arg;
    // XLSForm writes the key of jr:choice-name() in quotes.
    const key = arg.kind === 'reference' ? arg.key : QUOTED_REFERENCE.exec(arg.value ?? '')?.[1];
    if (!key) source.fail('needs_reference', { name, number: at + 1 }, position);
    return { kind: 'key', key, position: arg.position ?? position, target: null };
  });
}
