import { lazy } from 'react';
import { ROLES } from '../../functions/contract/roles.js';
import Home from '../../screens/field/Home';

// Every role has these, since a change of role must not hide anyone's unsent work from them.
export default [
  { name: 'Home', path: 'home', title: 'menu.collect', component: Home },
  {
    name: 'Drafts',
    path: 'drafts/:surveyId',
    title: 'drafts.title',
    component: lazy(() => import('../../screens/field/Drafts')),
  },
  {
    name: 'Entities',
    path: 'entities/:surveyId',
    title: 'monitoring.title',
    component: lazy(() => import('../../screens/field/Entities')),
  },
  {
    name: 'FormFill',
    path: 'fill/:surveyId/:draftId',
    title: 'fill.title',
    component: lazy(() => import('../../screens/field/FormFill')),
    uninterrupted: true,
  },
  {
    name: 'Outbox',
    path: 'outbox',
    title: 'outbox.title',
    component: lazy(() => import('../../screens/field/Outbox')),
  },
  {
    name: 'LocalSubmission',
    path: 'outbox/:submissionId',
    title: 'outbox.kinds.submission',
    component: lazy(() => import('../../screens/field/LocalSubmission')),
  },
  {
    name: 'Map',
    path: 'map',
    title: 'map.title',
    component: lazy(() => import('../../screens/field/Map')),
  },
  {
    name: 'MapDownload',
    path: 'map/download',
    title: 'packs.add',
    component: lazy(() => import('../../screens/field/MapDownload')),
  },
  {
    name: 'Settings',
    path: 'settings',
    title: 'menu.settings',
    component: lazy(() => import('../../screens/field/Settings')),
  },
].map((route) => ({ ...route, access: ROLES }));
