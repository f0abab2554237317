import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

export type Fault =
  'none' | 'lost request' | 'lost reply' | 'status 500' | 'status 401' | 'hang';

/** A loopback proxy for JSON POSTs to `targetUrl` that applies `getNextFault()` to each request. */
export async function startFaultProxy(
  targetUrl: string,
  getNextFault: () => Fault,
) {
  async function handleRequest(request, response) {
    const fault = getNextFault();
    if (fault === 'lost request') {
      response.destroy();
    } else if (fault === 'status 500') {
      response.writeHead(500).end();
    } else if (fault === 'status 401') {
      response.writeHead(401).end();
    } else {
      const upstream = await fetch(targetUrl + request.url, {
        method: 'POST',
        headers: {
          authorization: request.headers.authorization,
          'content-type': 'application/json',
        },
        body: await text(request),
      });
      const body = await upstream.text();
      if (fault === 'lost reply') {
        response.destroy();
      } else if (fault === 'none') {
        response.writeHead(upstream.status).end(body);
      }
    }
  }

  const server = createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
