/**
 * Expo gathers the code that on-demand screens share into one large file, and has the page load it
 * first. The web build turns that script into a note, and it loads with the first such screen.
 */
export function deferSharedCode() {
  // The development server makes no such file.
  const path = document.querySelector('meta[name="shared-code"]')?.content;
  const load = globalThis.__loadBundleAsync;
  if (path) globalThis.__loadBundleAsync = (chunk) => load(path).then(() => load(chunk));
}
