import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { execa } from 'execa';
import { Hono } from 'hono';
import { join } from 'node:path';
import { DEV_DIRECTORY, getWorkDirectory } from '../../dev/stack/paths';
import { getExpoEnvironment } from '../../dev/stack/runExpo';
import { getStackPorts } from '../../dev/stack/stackAddress';
import { address } from '../support/testStack';

/** Exports the dev entry for the browser, serves it until the process exits, and returns its URL. */
export async function serveApp() {
  const outputDirectory = join(getWorkDirectory(address.portBase), 'web');
  await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
    env: getExpoEnvironment(address),
    preferLocal: true,
  });
  const port = getStackPorts(address.portBase).expo;
  serve({ fetch: new Hono().use(serveStatic({ root: outputDirectory })).fetch, hostname: address.host, port }).unref();
  return `http://${address.host}:${port}`;
}
