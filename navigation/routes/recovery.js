import { lazy } from 'react';
import { ADMINS } from '../../functions/contract/roles.js';

export default [
  {
    name: 'Recover',
    path: 'org/recover',
    title: 'recovery.title',
    component: lazy(() => import('../../screens/dashboard/Recover')),
    access: ADMINS,
    dashboard: true,
  },
];
