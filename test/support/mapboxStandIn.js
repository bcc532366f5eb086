import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { VALLEY_LAYERS, valleyTiler } from '../../demo/region/valley.js';
import { plainPicture } from './regions.js';

const TOKEN = 'pk.stand-in';
const TOP_ZOOM = 22;
const FOR_BROWSERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*' };
const attribution = '<a href="#">&copy; Mapbox</a> <a href="#">&copy; OpenStreetMap</a>';

/**
 * Mapbox's documented tile paths and errors, on loopback. `asked` lists the paths requested, and
 * `answerWith(path => [status, headers] | undefined)` overrides replies.
 */
export async function startMapboxStandIn() {
  const vectorTile = valleyTiler(TOP_ZOOM);
  const picture = plainPicture();
  const asked = [];
  let override = () => {};

  const json = (status, body) => [
    status,
    { 'Content-Type': 'application/json' },
    JSON.stringify(body),
  ];

  function reply({ pathname, searchParams }) {
    if (searchParams.get('access_token') !== TOKEN) return json(401, { message: 'Not Authorized' });
    if (pathname === '/v4/mapbox.satellite.json') return json(200, { attribution });
    if (pathname === '/v4/mapbox.mapbox-streets-v8.json')
      return json(200, { attribution, vector_layers: VALLEY_LAYERS.map((id) => ({ id })) });
    if (/^\/v4\/mapbox\.satellite(\/\d+){3}@2x\.jpg70$/.test(pathname))
      return [200, { 'Content-Type': 'image/png' }, picture];

    const [, ...address] =
      /^\/v4\/mapbox\.mapbox-streets-v8\/(\d+)\/(\d+)\/(\d+)\.mvt$/.exec(pathname) ?? [];
    const tile = address.length ? vectorTile(...address.map(Number)) : [];
    if (!tile.length) return json(404, { message: 'Tile not found' });
    return [
      200,
      { 'Content-Type': 'application/x-protobuf', 'Content-Encoding': 'gzip' },
      gzipSync(tile),
    ];
  }

  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    asked.push(url.pathname);
    const [status, headers, body] = (await override(url.pathname)) ?? reply(url);
    response.writeHead(status, { ...FOR_BROWSERS, ...headers }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    token: TOKEN,
    asked,
    answerWith: (answer) => void (override = answer),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
