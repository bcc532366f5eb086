import { lazy } from 'react';
import { AUTHORS, ROLES, STAFF } from '../../functions/contract/roles.js';

export default [
  {
    name: 'Map',
    path: 'map',
    title: 'map.title',
    component: lazy(() => import('../../screens/field/Map')),
    access: ROLES,
  },
  {
    name: 'MapDownload',
    path: 'map/download',
    title: 'packs.add',
    component: lazy(() => import('../../screens/field/MapDownload')),
    access: ROLES,
  },
  {
    name: 'ResponseMap',
    path: 'surveys/:surveyId/map',
    title: 'surveyTabs.map',
    component: lazy(() => import('../../screens/dashboard/ResponseMap')),
    access: STAFF,
    dashboard: true,
  },
  {
    name: 'SurveyRegion',
    path: 'surveys/:surveyId/region',
    title: 'surveyTabs.region',
    component: lazy(() => import('../../screens/dashboard/SurveyRegion')),
    access: AUTHORS,
    dashboard: true,
  },
];
