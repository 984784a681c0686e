import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves the web export in `exportDirectory` on loopback. Unknown paths get index.html. */
export async function startStaticServer(exportDirectory) {
  const server = createServer(sirv(exportDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
