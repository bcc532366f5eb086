import { callable } from '../core/callable.js';
import { assign, assignToAll } from './assignments.js';
import { invite, resendInvitations, revokeInvitations } from './invitations.js';
import { acceptInvitation, declineInvitation, myInvitations } from './invitees.js';
import { createJoinCode, revokeJoinCode } from './joinCodes.js';
import { approveRequests, askToJoin, declineRequests } from './joinRequests.js';
import { changeRole, leave, removeMembers, renameSelf, restoreMembers } from './members.js';
import { createOrg, renameOrg } from './orgs.js';

export const team = callable(
  {
    createOrg,
    renameOrg,

    invite,
    resendInvitations,
    revokeInvitations,
    myInvitations,
    acceptInvitation,
    declineInvitation,

    createJoinCode,
    revokeJoinCode,
    askToJoin,
    approveRequests,
    declineRequests,

    changeRole,
    removeMembers,
    restoreMembers,
    renameSelf,
    leave,

    assign,
    assignToAll,
  },
  { memory: '512MiB', timeoutSeconds: 300 },
);
