import { lazy } from 'react';
import { ROLES } from '../../functions/contract/roles.js';
import Home from '../../screens/field/Home';

// Every role has these, since a change of role must not hide anyone's unsent work from them.
export default [
  { name: 'Home', path: 'home', title: 'menu.collect', component: Home, access: ROLES },
  {
    name: 'Drafts',
    path: 'drafts/:surveyId',
    title: 'drafts.title',
    component: lazy(() => import('../../screens/field/Drafts')),
    access: ROLES,
  },
  {
    name: 'Outbox',
    path: 'outbox',
    title: 'outbox.title',
    component: lazy(() => import('../../screens/field/Outbox')),
    access: ROLES,
  },
  {
    name: 'LocalSubmission',
    path: 'outbox/:submissionId',
    title: 'outbox.kinds.submission',
    component: lazy(() => import('../../screens/field/LocalSubmission')),
    access: ROLES,
  },
  {
    name: 'Settings',
    path: 'settings',
    title: 'menu.settings',
    component: lazy(() => import('../../screens/field/Settings')),
    access: ROLES,
  },
];
