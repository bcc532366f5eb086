import { lazy } from 'react';
import { STAFF } from '../../functions/contract/roles.js';

export default [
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
    name: 'Export',
    path: 'surveys/:surveyId/export',
    title: 'surveyTabs.export',
    component: lazy(() => import('../../screens/dashboard/Export')),
  },
].map((route) => ({ ...route, access: STAFF, dashboard: true }));
