export function importInBackground(files, onStep) {
  const worker = new Worker(new URL('./importWorker', window.location.href));
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data: { step, json, error } }) => {
      if (step) onStep(step);
      else if (error) reject(Object.assign(new Error(), error));
      else resolve(JSON.parse(json));
    };
    worker.onerror = ({ message }) => reject(new Error(message));
    worker.postMessage(files);
  }).finally(() => worker.terminate());
}
