// Imported before environment.js, so that tests can run beside `npm start`.
process.env.PORT ??= '8181';
