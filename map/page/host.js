export function tellHost(type, fields) {
  const text = JSON.stringify({ type, ...fields });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

/** Calls `handlers[type](message)` for each message from the app. */
export function listenToHost(handlers) {
  function receive({ source, data }) {
    if (source && source !== window.parent) return;
    const message = JSON.parse(data);
    handlers[message.type]?.(message);
  }
  // Android delivers to the document, and iOS and browsers to the window. Capturing hears both.
  window.addEventListener('message', receive, true);
}
