import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves the web export in `directory` on the loopback interface. Port 0 picks a free port. */
export async function startStaticServer(directory, port = 0) {
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
