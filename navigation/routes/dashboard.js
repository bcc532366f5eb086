import { lazy } from 'react';
import { ADMINS, AUTHORS, ROLES, STAFF } from '../../functions/contract/roles.js';

export default [
  {
    name: 'Surveys',
    path: 'surveys',
    title: 'menu.surveys',
    component: lazy(() => import('../../screens/dashboard/Surveys')),
    access: STAFF,
  },
  {
    name: 'Import',
    path: 'surveys/import',
    title: 'import.title',
    component: lazy(() => import('../../screens/dashboard/Import')),
    access: AUTHORS,
  },
  {
    name: 'Responses',
    path: 'surveys/:surveyId/responses',
    title: 'surveyTabs.responses',
    component: lazy(() => import('../../screens/dashboard/Responses')),
  },
  {
    name: 'ResponseDetail',
    path: 'surveys/:surveyId/responses/:submissionId',
    title: 'responses.response',
    component: lazy(() => import('../../screens/dashboard/ResponseDetail')),
  },
  {
    name: 'ResponseMap',
    path: 'surveys/:surveyId/map',
    title: 'surveyTabs.map',
    component: lazy(() => import('../../screens/dashboard/ResponseMap')),
    access: STAFF,
  },
  {
    name: 'FormBuilder',
    path: 'surveys/:surveyId/form',
    title: 'surveyTabs.form',
    component: lazy(() => import('../../screens/dashboard/FormBuilder')),
    access: AUTHORS,
  },
  {
    name: 'Versions',
    path: 'surveys/:surveyId/versions',
    title: 'surveyTabs.versions',
    component: lazy(() => import('../../screens/dashboard/Versions')),
    access: STAFF,
  },
  {
    name: 'SurveyRegion',
    path: 'surveys/:surveyId/region',
    title: 'surveyTabs.region',
    component: lazy(() => import('../../screens/dashboard/SurveyRegion')),
    access: AUTHORS,
  },
  {
    name: 'Export',
    path: 'surveys/:surveyId/export',
    title: 'surveyTabs.export',
    component: lazy(() => import('../../screens/dashboard/Export')),
  },
  {
    name: 'Team',
    path: 'team/:tab?',
    title: 'menu.team',
    component: lazy(() => import('../../screens/dashboard/Team')),
    access: ADMINS,
  },
  {
    name: 'Org',
    path: 'org',
    title: 'menu.org',
    component: lazy(() => import('../../screens/dashboard/Org')),
    access: ROLES,
  },
  {
    name: 'Recover',
    path: 'org/recover',
    title: 'recovery.title',
    component: lazy(() => import('../../screens/dashboard/Recover')),
    access: ADMINS,
  },
  {
    name: 'Translate',
    path: 'org/translate',
    title: 'translating.title',
    component: lazy(() => import('../../screens/dashboard/Translate')),
    access: ADMINS,
  },
].map((route) => ({ ...route, dashboard: true }));
