// The shape that each key of a survey last had in any version. Without it, a key that was removed
// in one version could come back in a later one with another type, unnoticed.
import { meaningChanges } from '../contract/dataShapes.js';
import { packDefinition, requireStorable, unpackDefinition } from '../contract/packedDefinition.js';
import { docRef, readDoc } from '../core/database.js';

/** The `changes` of meaning that `shapes` would bring, and how to `record` them as published. */
export async function compareKeys(transaction, { org_id, id }, shapes) {
  const stored = await readDoc('formKeys', id, transaction);
  const known = new Map(stored && unpackDefinition(stored.shapes));
  return {
    changes: meaningChanges(known, shapes),
    record() {
      const packed = requireStorable(packDefinition([...new Map([...known, ...shapes])]));
      transaction.set(docRef('formKeys', id), { format: 1, org_id, shapes: Buffer.from(packed) });
    },
  };
}
