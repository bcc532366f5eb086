import { ROLES } from '../../functions/contract/roles.js';

export const roleOptions = (t, roles = ROLES) =>
  roles.map((role) => ({ value: role, label: t(`roles.${role}`) }));
