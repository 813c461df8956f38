import { once } from 'node:events';
import { createServer } from 'node:http';
import serveHandler from 'serve-handler';
import which from 'which';

export const CHROMIUM_OPTIONS = { executablePath: which.sync('chromium') };

/** Serves `directory` on a free loopback port. */
export async function servePreview(directory = 'dev/dist') {
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: directory }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
