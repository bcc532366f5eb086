import { formDraftDocId } from '../functions/contract/ids.js';
import {
  packDefinition,
  requireStorable,
  unpackDefinition,
} from '../functions/contract/packedDefinition.js';
import { ENGINE_VERSION } from '../functions/engine/index.js';
import { AppError } from '../utils/AppError';
import { firestore, readDoc } from './database';
import { rethrow } from './firebaseErrors';

/** A draft or a version from Firestore, with its definition unpacked. */
export function unpacked(stored) {
  if (stored.format > ENGINE_VERSION) throw new AppError('newer_format');
  return { ...stored, definition: unpackDefinition(stored.definition.toUint8Array()) };
}

/** A designer's draft of a form on the server: `{ definition, base_version, revision }`. */
export function serverDraft(owner) {
  const id = formDraftDocId(owner.survey_id, owner.owner_id);

  async function read() {
    const stored = await readDoc('formDrafts', id);
    return stored && unpacked(stored);
  }

  /**
   * Replaces the draft, unless `isUnseen` of its revision: then it gives that draft instead.
   * A plain setDoc would wait while offline, and later overwrite whatever it found.
   */
  async function replace({ definition, base_version, revision }, isUnseen) {
    const { db, sdk } = await firestore();
    const { Bytes, doc, runTransaction, serverTimestamp } = sdk;
    const ref = doc(db, 'formDrafts', id);
    const fields = {
      ...owner,
      format: ENGINE_VERSION,
      definition: Bytes.fromUint8Array(requireStorable(packDefinition(definition))),
      base_version,
      revision,
      updated_at: serverTimestamp(),
    };
    return runTransaction(db, async (transaction) => {
      const stored = (await transaction.get(ref)).data();
      if (stored && isUnseen(stored.revision)) return unpacked(stored);
      transaction.set(ref, fields);
      return null;
    }).catch(rethrow);
  }

  return { read, replace };
}
