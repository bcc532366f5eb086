import account from './account';
import field from './field';
import fill from './fill';
import importing from './import';
import languages from './languages';
import map from './map';
import monitoring from './monitoring';
import recovery from './recovery';
import responses from './responses';
import surveys from './surveys';
import team from './team';

/**
 * A route is `{ name, path, title, component, access }`, where `title` is a key of the locales and
 * `access` is 'anyone', 'signedOut', 'signedIn' or a list of roles in the chosen org. Optional:
 * `dashboard` gives it the main menu and keeps removed members out, `uninterrupted` keeps it open
 * when the sign-in expires or the role changes, and `options` go to the stack.
 */
export const ROUTES = [
  account,
  field,
  fill,
  monitoring,
  map,
  surveys,
  importing,
  responses,
  team,
  recovery,
  languages,
].flat();
