import { lazy } from 'react';
import Orgs from '../../screens/account/Orgs';
import ResetPassword from '../../screens/account/ResetPassword';
import SignIn from '../../screens/account/SignIn';
import SignUp from '../../screens/account/SignUp';
import Unavailable from '../../screens/account/Unavailable';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    title: 'account.signIn',
    component: SignIn,
    access: 'signedOut',
    options: { headerShown: false },
  },
  {
    name: 'SignUp',
    path: 'sign-up',
    title: 'account.signUp',
    component: SignUp,
    access: 'signedOut',
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'account.resetTitle',
    component: ResetPassword,
    access: 'signedOut',
  },
  { name: 'Orgs', path: 'orgs', title: 'account.orgs', component: Orgs, access: 'signedIn' },
  {
    name: 'Unavailable',
    path: '*',
    title: 'common.appName',
    component: Unavailable,
    access: 'signedIn',
  },
  {
    name: 'Invitation',
    path: 'invitation',
    title: 'joining.invitation',
    component: lazy(() => import('../../screens/account/Invitation')),
    access: 'anyone',
  },
  {
    name: 'Join',
    path: 'join/:code?',
    title: 'joining.withCode',
    component: lazy(() => import('../../screens/account/Join')),
    access: 'anyone',
  },
];
