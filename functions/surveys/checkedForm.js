import { createHash } from 'node:crypto';
import { canonicalText } from '../contract/canonicalForm.js';
import { requireStorable, unpackDefinition } from '../contract/packedDefinition.js';
import { Refusal } from '../contract/refusals/index.js';
import { compileForm } from '../engine/index.js';

const MOST_PROBLEMS_SENT = 1000;

function unpack(packed) {
  try {
    return unpackDefinition(requireStorable(packed));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('form_unreadable');
  }
}

/** The definition in `packed` and its hash, if the engine finds no problem in it. */
export function checkedForm(packed) {
  const definition = unpack(packed);
  const { problems } = compileForm(definition);
  if (problems.length) {
    const [{ key, message }] = problems;
    throw new Refusal('form_has_problems', {
      first: key ? `${key}: ${message}` : message,
      problems: problems.slice(0, MOST_PROBLEMS_SENT),
    });
  }
  return { definition, hash: createHash('sha256').update(canonicalText(definition)).digest('hex') };
}
