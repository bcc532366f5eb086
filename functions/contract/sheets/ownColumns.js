// Our columns start with an underscore, so that a question called id or version keeps its name.

/** The first columns of the main sheet. */
export const SUBMISSION_COLUMNS = {
  _submission_id: ({ id }) => id,
  _version: ({ version }) => version,
  _label: ({ label }) => label,
  _enumerator: ({ enumerator }) => enumerator,
  _enumerator_id: ({ member_id }) => member_id,
  _entity_id: ({ entity_id }) => entity_id,
  _started_at: ({ started_at }) => started_at,
  _finalized_at: ({ finalized_at }) => finalized_at,
  _received_at: ({ received_at }) => received_at,
  _flags: ({ flags = [], recovered_by }) =>
    (recovered_by ? [...flags, 'recovered'] : flags).join(' '),
};

/** The first columns of a repeat's sheet. */
export const INSTANCE_COLUMNS = {
  _submission_id: ({ submissionId }) => submissionId,
  _parent_id: ({ parentId }) => parentId,
  _row_id: ({ id }) => id,
  _index: ({ index }) => index,
};

/** The last column of every sheet: as JSON, any answer for which its form has no place. */
export const UNEXPECTED_COLUMN = '_unexpected';
