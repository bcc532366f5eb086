// Imported before environment.js, so that tests can run beside `npm start`.
process.env.PORT ??= '8181';
// No test may reach Mapbox with a real token.
process.env.MAPBOX_TOKEN = '';
