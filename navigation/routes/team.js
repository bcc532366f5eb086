import { lazy } from 'react';
import { ADMINS, ROLES } from '../../functions/contract/roles.js';

export default [
  {
    name: 'Team',
    path: 'team/:tab?',
    title: 'menu.team',
    component: lazy(() => import('../../screens/dashboard/Team')),
    access: ADMINS,
    dashboard: true,
  },
  {
    name: 'Org',
    path: 'org',
    title: 'menu.org',
    component: lazy(() => import('../../screens/dashboard/Org')),
    access: ROLES,
    dashboard: true,
  },
  {
    name: 'Invitation',
    path: 'invitation',
    title: 'joining.invitation',
    component: lazy(() => import('../../screens/account/Invitation')),
    access: 'anyone',
  },
  {
    name: 'Join',
    path: 'join/:code?',
    title: 'joining.withCode',
    component: lazy(() => import('../../screens/account/Join')),
    access: 'anyone',
  },
];
