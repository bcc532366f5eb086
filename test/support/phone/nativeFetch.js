// On a phone `fetch` is Expo's. This stands in for its native half, so its JavaScript still runs.
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { agent } from './radio';

class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return this.incoming.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.incoming.headers);
  }

  text() {
    return text(this.incoming);
  }

  async arrayBuffer() {
    return new Uint8Array(await buffer(this.incoming)).buffer;
  }

  async startStreaming() {
    this.incoming
      .on('data', (part) => this.emit('didReceiveResponseData', new Uint8Array(part)))
      .on('end', () => this.emit('didComplete'))
      .on('error', ({ message }) => this.emit('didFailWithError', message));
    return null;
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    this.outgoing = request(url, { agent, method, headers: Object.fromEntries(headers) });
    this.outgoing.on('error', (error) => this.response.incoming?.destroy(error));
    [this.response.incoming] = await once(this.outgoing.end(body), 'response');
  }

  cancel() {
    this.outgoing.destroy();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
