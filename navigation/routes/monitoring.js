import { lazy } from 'react';
import { COLLECTORS } from '../../functions/contract/roles.js';

export default [
  {
    name: 'Entities',
    path: 'entities/:surveyId',
    title: 'monitoring.title',
    component: lazy(() => import('../../screens/field/Entities')),
    access: COLLECTORS,
  },
];
