import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { readFile } from 'node:fs/promises';
import type { GetServices } from '../serverServices';
import { createConsoleApi } from './console/createConsoleApi';
import { getConsoleUrl } from './console/getConsoleUrl';
import { defineHttpFunction } from './httpApp';

// scripts/bundleFunctions.ts builds admin/ into this directory of the functions directory, where functions run.
const BUILD_DIRECTORY = 'console';
const MAX_INSTANCE_COUNT = 5;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  imgSrc: ["'self'"],
  connectSrc: ["'self'"],
  baseUri: ["'self'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

function createConsoleApp(getServices: GetServices) {
  return new Hono()
    .use(secureHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }))
    .get(
      '/assets/*',
      compress(),
      async (context, next) => {
        await next();
        // An asset's name holds the hash of its content.
        if (context.res.ok) context.header('Cache-Control', 'public, max-age=31536000, immutable');
      },
      serveStatic({ root: BUILD_DIRECTORY }),
      (context) => context.notFound(),
    )
    .route('/', createConsoleApi(getServices))
    .get('*', async (context) => {
      const page = await readFile(`${BUILD_DIRECTORY}/index.html`, 'utf8');
      // Asset URLs, API URLs and client routes all resolve against this element.
      const baseElement = `<base href="${getConsoleUrl(getServices()).pathname}" />`;
      return context.html(page.replace('<head>', `<head>${baseElement}`));
    });
}

export function createConsoleFunctions(getServices: GetServices) {
  // A story edit rebuilds a missing cluster index, which needs the memory of a clustering run and over 60 seconds.
  const options = { maxInstances: MAX_INSTANCE_COUNT, memory: '1GiB', timeoutSeconds: 300 } as const;
  return { console: defineHttpFunction(createConsoleApp(getServices), options) };
}
