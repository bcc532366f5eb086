import NodeRequest from 'xhr2';

// Firestore gives each GET an empty body, which xhr2 would warn about.
class XMLHttpRequest extends NodeRequest {
  send(body) {
    super.send(body || undefined);
  }
}

// Taken before jest-expo swaps them for mocks, so that the phone's code reaches the emulators.
const { fetch, Headers, Request, Response, AbortController, AbortSignal } = globalThis;

export const nodeNetwork = {
  XMLHttpRequest,
  fetch,
  Headers,
  Request,
  Response,
  AbortController,
  AbortSignal,
};
