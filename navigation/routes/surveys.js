import { lazy } from 'react';
import { STAFF } from '../../functions/contract/roles.js';

export default [
  {
    name: 'Surveys',
    path: 'surveys',
    title: 'menu.surveys',
    component: lazy(() => import('../../screens/dashboard/Surveys')),
    access: STAFF,
    dashboard: true,
  },
];
