import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { createWebClient } from '../src/adapters/web/webClient';

export const TEST_USER_AGENT = 'ElsesaidBot/1.0 (test)';

/**
 * A loopback server for one test, with a web client that may reach it. Each value of `routes`, by path, is a
 * request handler or an HTML-typed body; a test may change `routes` later.
 */
export async function startTestWebServer(routes = {}, clientOptions = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ path: request.url, headers: request.headers });
    const route = routes[request.url];
    if (typeof route === 'function') return route(request, response);
    response.writeHead(route === undefined ? 404 : 200, { 'content-type': 'text/html' }).end(route);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());

  const origin = `http://127.0.0.1:${server.address().port}`;
  const webClient = createWebClient({
    userAgent: TEST_USER_AGENT,
    allowedOrigins: [origin],
    hostIntervalMs: 0,
    ...clientOptions,
  });
  return { origin, routes, requests, webClient };
}

export const respondWith = (status, headers, body) => (_, response) => response.writeHead(status, headers).end(body);
