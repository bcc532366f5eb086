const NEWEST_FIRST = [
  ['synced_at', 'desc'],
  ['__name__', 'desc'],
];

const moment = (milliseconds) => (milliseconds === undefined ? undefined : new Date(milliseconds));

// Dates go by the server's clock, since a phone's may be years out.
const submissions = (selection, orderBy) => ({
  collection: 'submissions',
  where: [
    ['org_id', '==', selection.org_id],
    ['survey_id', '==', selection.survey_id],
    ...[
      ['member_id', '==', selection.member_id],
      ['entity_id', '==', selection.entity_id],
      ['version', '==', selection.version],
      ['version', '>=', selection.from_version],
      ['version', '<=', selection.to_version],
      ['synced_at', '>=', moment(selection.since)],
      ['synced_at', '<', moment(selection.before)],
    ].filter(([, , value]) => value !== undefined),
  ],
  orderBy,
});

/**
 * `selection` is `{ org_id, survey_id }` with any of `member_id`, `version`, and `since` and
 * `before` in milliseconds; or with `entity_id`, for the visits to one entity.
 */
export const responsesIn = (selection) => submissions(selection, NEWEST_FIRST);

/** The page of a `responsesIn` query that follows the submission `last`, or else its first. */
export const pageAfter = (query, last, limit) => ({
  ...query,
  startAfter: last && [last.synced_at, last.id],
  limit,
});

/** `selection` is `{ org_id, survey_id, from_version, to_version, since?, before? }`. */
export const responsesToExport = (selection) =>
  submissions(selection, [
    ['synced_at', 'asc'],
    ['version', 'asc'],
  ]);

export const exportWithId = (orgId, id) => ({
  collection: 'exports',
  where: [
    ['org_id', '==', orgId],
    ['id', '==', id],
  ],
});

export const historyOf = (orgId, submissionId) => ({
  collection: `submissions/${submissionId}/history`,
  where: [['org_id', '==', orgId]],
});
