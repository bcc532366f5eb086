export function warnBeforeClosing(isUnsafe) {
  const warn = (event) => isUnsafe() && event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
