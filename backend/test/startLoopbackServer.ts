import { serve } from '@hono/node-server';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Serves `handleRequest(request): Response` on a free loopback port until the test ends, and returns its URL. */
export async function startLoopbackServer(handleRequest) {
  const server = serve({ fetch: handleRequest, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false });
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${server.address().port}`;
}
