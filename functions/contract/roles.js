export const ROLES = ['admin', 'designer', 'enumerator', 'viewer'];

export const ADMINS = ['admin'];
/** Those who create, publish and archive surveys. */
export const AUTHORS = ['admin', 'designer'];
/** Those who see the dashboard and all of the org's data. */
export const STAFF = ['admin', 'designer', 'viewer'];
/** Those who can be assigned a survey and fill it. */
export const COLLECTORS = ['admin', 'designer', 'enumerator'];
