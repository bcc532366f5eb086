import { getStateFromPath } from '@react-navigation/native';
import { config } from '../device/config';
import { firstRouteName, isReachable } from './access';
import { ROUTES } from './routes';

const screens = Object.fromEntries(ROUTES.map(({ name, path }) => [name, path]));

let isLaunching = true;
// A new stack reads the URL once more, and that is still the last user's.
let isRestarting = false;
// A link that needs a sign-in or an org waits here until the user has one.
let waitingRoute = null;

/** For a screen that signs the user in itself, and then has more to show. */
export function openAfterSignIn(route) {
  waitingRoute = route;
}

function stackOn(route, session) {
  const first = { name: firstRouteName(session) };
  const definition = ROUTES.find(({ name }) => name === route?.name);
  const reachable = definition && isReachable(definition, session);
  waitingRoute = definition && !reachable && definition.access !== 'signedOut' ? route : null;
  if (!reachable) return { routes: [first] };
  return route.name === first.name ? { routes: [route] } : { index: 1, routes: [first, route] };
}

/** Turns a URL into a stack that has the user's first screen at its foot. */
export const linkingFor = (session) => ({
  prefixes: [`${config.scheme}://`, config.webUrl],
  config: { screens, initialRouteName: firstRouteName(session) },
  getStateFromPath(path) {
    if (isRestarting) return undefined;
    const isRoot = /^\/?(\?|$)/.test(path);
    return stackOn(isRoot ? null : getStateFromPath(path, { screens })?.routes[0], session);
  },
});

/** At launch the URL decides. A new user or org starts afresh, not on the last one's screen. */
export function startingState(session) {
  isRestarting = !isLaunching;
  if (isRestarting) return stackOn(waitingRoute, session);
  isLaunching = false;
  return undefined;
}

export function followLinks() {
  isRestarting = false;
}
