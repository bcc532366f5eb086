import { callable } from '../core/callable.js';
import { assign } from './assignments.js';
import { acceptInvitation, invite } from './invitations.js';
import { createOrg } from './orgs.js';

export const team = callable({ createOrg, invite, acceptInvitation, assign });
