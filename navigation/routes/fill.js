import { lazy } from 'react';
import { ROLES } from '../../functions/contract/roles.js';

export default [
  {
    name: 'FormFill',
    path: 'fill/:surveyId/:draftId',
    title: 'fill.title',
    component: lazy(() => import('../../screens/field/FormFill')),
    // A change of role takes no draft away. Only an assignment lets anyone start an interview.
    access: ROLES,
    uninterrupted: true,
  },
];
