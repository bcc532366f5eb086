import account from './account';
import dashboard from './dashboard';
import field from './field';

/**
 * A route is `{ name, path, title, component, access }`, where `title` is a key of the locales and
 * `access` is 'anyone', 'signedOut', 'signedIn' or a list of roles in the chosen org. Optional:
 * `dashboard` gives it the main menu and keeps removed members out, `uninterrupted` keeps it open
 * when the sign-in expires or the role changes, and `options` go to the stack.
 */
export const ROUTES = [...account, ...field, ...dashboard];
