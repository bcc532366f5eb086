import { lazy } from 'react';
import { AUTHORS, STAFF } from '../../functions/contract/roles.js';

export default [
  {
    name: 'Surveys',
    path: 'surveys',
    title: 'menu.surveys',
    component: lazy(() => import('../../screens/dashboard/Surveys')),
    access: STAFF,
    dashboard: true,
  },
  {
    name: 'FormBuilder',
    path: 'surveys/:surveyId/form',
    title: 'surveyTabs.form',
    component: lazy(() => import('../../screens/dashboard/FormBuilder')),
    access: AUTHORS,
    dashboard: true,
  },
  {
    name: 'Versions',
    path: 'surveys/:surveyId/versions',
    title: 'surveyTabs.versions',
    component: lazy(() => import('../../screens/dashboard/Versions')),
    access: STAFF,
    dashboard: true,
  },
];
