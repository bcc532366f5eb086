import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOST, localPath, ports } from './environment.js';
import { requireFreePorts } from './requirements.js';
import { refreshWebBuild } from './webBuild.js';

export const WEB_FOLDER = localPath('web');

/** Builds the web app if its sources changed, and serves it until the command ends. */
export async function serveWeb() {
  await requireFreePorts([ports.web]);
  await refreshWebBuild(WEB_FOLDER);
  const { default: sirv } = await import('sirv');
  const server = createServer(sirv(WEB_FOLDER, { single: true, etag: true, dev: true }));
  await once(server.listen(ports.web, HOST), 'listening');
}
