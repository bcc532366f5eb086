import { lazy } from 'react';
import { AUTHORS } from '../../functions/contract/roles.js';

export default [
  {
    name: 'Import',
    path: 'surveys/import',
    title: 'import.title',
    component: lazy(() => import('../../screens/dashboard/Import')),
    access: AUTHORS,
    dashboard: true,
  },
];
