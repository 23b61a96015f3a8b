import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type FakeServer = { url: string; close(): void };

type Handler = (
  request: { scenario: string; path: string; query: URLSearchParams },
  response: ServerResponse,
) => void;

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Listens on loopback. The first path segment is the scenario, so a base address selects one. */
export async function startFakeServer(handleRequest: Handler, port: number): Promise<FakeServer> {
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const [, scenario = '', ...segments] = url.pathname.split('/');
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
    handleRequest({ scenario, path: `/${segments.join('/')}`, query: url.searchParams }, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
