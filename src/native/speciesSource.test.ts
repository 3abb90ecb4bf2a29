import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createSpeciesSource } from './speciesSource';

let server: Server;

async function startStubServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createSpeciesSource(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, 'fr');
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('sends the query as one parameter, limited to vascular plants', async () => {
  let parameters = {};
  const source = await startStubServer((request, response) => {
    parameters = Object.fromEntries(new URL(request.url, 'http://stub').searchParams);
    response.end('{"results":[]}');
  });

  await source.suggest('chêne & locale=en');

  expect(parameters).toEqual({
    q: 'chêne & locale=en',
    taxon_id: '211194',
    per_page: '8',
    locale: 'fr',
  });
});

it('translates taxa with and without a common name', async () => {
  const results = [
    { id: 56133, name: 'Quercus robur', preferred_common_name: 'Chêne pédonculé' },
    { id: 7, name: 'Quercus × rosacea' },
  ];
  const source = await startStubServer((_, response) => response.end(JSON.stringify({ results })));

  expect(await source.suggest('quercus')).toEqual([
    { taxonId: 56133, scientificName: 'Quercus robur', commonName: 'Chêne pédonculé' },
    { taxonId: 7, scientificName: 'Quercus × rosacea', commonName: null },
  ]);
});

it.each<[string, RequestListener]>([
  ['a rate limit', (_, response) => response.writeHead(429).end()],
  ['a captive portal page', (_, response) => response.end('<html>Sign in</html>')],
  ['a dropped connection', (request) => request.socket.destroy()],
])('suggests nothing after %s', async (_, handleRequest) => {
  const source = await startStubServer(handleRequest);

  expect(await source.suggest('oak')).toEqual([]);
});
