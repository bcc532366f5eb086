const inOrg = (collection, orgId, ...filters) => ({
  collection,
  where: [['org_id', '==', orgId], ...filters],
});

/** Removed members too. */
export const membersOf = (orgId) => inOrg('members', orgId);
export const activeMembersOf = (orgId) => inOrg('members', orgId, ['status', '==', 'active']);
export const activeAdminsOf = (orgId) =>
  inOrg('members', orgId, ['status', '==', 'active'], ['role', '==', 'admin']);

/** `collection` is 'members' or 'invitations'. Firestore takes at most 30 `values`. */
export const peopleWith = (collection, orgId, field, values) =>
  inOrg(collection, orgId, [field, 'in', values]);

export const invitationsOf = (orgId) => inOrg('invitations', orgId);
export const invitationsTo = (email) => ({
  collection: 'invitations',
  where: [['email', '==', email]],
});

export const joinCodesOf = (orgId) => inOrg('joinCodes', orgId);
export const waitingRequestsOf = (orgId) =>
  inOrg('joinRequests', orgId, ['status', '==', 'waiting']);
export const joinRequestsBy = (userId) => ({
  collection: 'joinRequests',
  where: [['user_id', '==', userId]],
});

export const surveysForAllOf = (orgId) => inOrg('surveys', orgId, ['assign_all', '==', true]);

export const devicesOf = (orgId) => inOrg('devices', orgId);
/** Those documents of `query` whose `field` is `moment` or later. */
export const stampedSince = (query, field, moment) => ({
  ...query,
  where: [...query.where, [field, '>=', moment]],
});

export const countsOfMember = (orgId, memberId) =>
  inOrg('counts', orgId, ['member_id', '==', memberId]);
export const submissionsOfOrg = (orgId) => inOrg('submissions', orgId);

/** Newest first. The entries of one commit share a time, so going on `after` one takes its id too. */
export const auditLogOf = (orgId, limit, after) => ({
  ...inOrg('auditLog', orgId),
  orderBy: [
    ['created_at', 'desc'],
    ['__name__', 'desc'],
  ],
  startAfter: after && [after.created_at, after.id],
  limit,
});
