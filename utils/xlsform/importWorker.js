import { importForm } from './index.js';

self.onmessage = ({ data: files }) =>
  importForm(files, (step) => self.postMessage({ step })).then(
    // The page parses JSON faster than it takes in a structured clone.
    (result) => self.postMessage({ json: JSON.stringify(result) }),
    ({ code, params, message }) => self.postMessage({ error: { code, params, message } }),
  );
