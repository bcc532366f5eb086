import { readerOf } from './files.web';

export function watchDroppedFiles(listener) {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  window.addEventListener('dragover', (event) => event.preventDefault(), options);
  window.addEventListener(
    'drop',
    (event) => {
      event.preventDefault();
      listener(
        [...event.dataTransfer.files].map((file) => ({ name: file.name, ...readerOf(file) })),
      );
    },
    options,
  );
  return () => watching.abort();
}
