import { ROLES } from '../../functions/contract/roles.js';
import Home from '../../screens/field/Home';

export default [
  { name: 'Home', path: 'home', title: 'menu.collect', component: Home, access: ROLES },
];
