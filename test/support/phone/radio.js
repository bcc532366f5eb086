import { EventEmitter } from 'node:events';
import { Agent } from 'node:http';
import NodeRequest from 'xhr2';

const changes = new EventEmitter();
const sockets = new Set();
let isConnected = true;

class Link extends Agent {
  createConnection(options, done) {
    if (!isConnected) return void setImmediate(done, new Error('Network is unreachable'));
    const socket = super.createConnection(options);
    sockets.add(socket);
    return socket.on('close', () => sockets.delete(socket));
  }
}

/** Carries every request of the stand-in phone. */
export const agent = new Link();

/** Airplane mode: off, it cuts the requests under way and fails each new one. */
export function switchRadio(isOn) {
  isConnected = isOn;
  if (!isOn) for (const socket of sockets) socket.destroy(new Error('Connection lost'));
  changes.emit('change', { isConnected });
}

export const forgetListeners = () => changes.removeAllListeners();

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    changes.on('change', listener);
    listener({ isConnected });
    return () => changes.off('change', listener);
  },
};

export class XMLHttpRequest extends NodeRequest {
  nodejsHttpAgent = agent;

  // Firestore gives each GET an empty body, which xhr2 would warn about.
  send(body) {
    super.send(body || undefined);
  }
}
