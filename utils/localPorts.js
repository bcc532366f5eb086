export const DEFAULT_WEB_PORT = 8081;

const SERVICES = [
  'web',
  'auth',
  'firestore',
  'websocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

/** The emulators take the ports after the web server's, so one build serves any of them. */
export const localPorts = (webPort) =>
  Object.fromEntries(SERVICES.map((service, offset) => [service, Number(webPort) + offset]));
