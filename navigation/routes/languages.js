import { lazy } from 'react';
import { ADMINS } from '../../functions/contract/roles.js';

export default [
  {
    name: 'Translate',
    path: 'org/translate',
    title: 'translating.title',
    component: lazy(() => import('../../screens/dashboard/Translate')),
    access: ADMINS,
    dashboard: true,
  },
];
