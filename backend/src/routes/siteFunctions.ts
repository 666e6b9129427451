import {
  renderContactPage,
  renderHomePage,
  renderMethodPage,
  renderNoticePage,
  renderPrivacyPage,
  renderTermsPage,
  STYLES,
} from '@elsesaid/landing';
import { secureHeaders } from 'hono/secure-headers';
import type { GetServices } from '../serverServices';
import { createHttpApp, defineHttpFunction } from './httpApp';
import { createDeletionRoutes } from './site/deletionRoutes';
import { getSite } from './site/getSite';
import { createSharingRoutes } from './site/sharingRoutes';

const MAX_INSTANCE_COUNT = 10;

const STATIC_PAGES = {
  '/': renderHomePage,
  '/contact': renderContactPage,
  '/method': renderMethodPage,
  '/privacy': renderPrivacyPage,
  '/terms': renderTermsPage,
};

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

export function createSiteApp(getServices: GetServices) {
  const app = createHttpApp();
  app.use(secureHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  app.get('/styles.css', (context) =>
    context.body(STYLES, 200, { 'Content-Type': 'text/css; charset=utf-8', 'Cache-Control': 'public, max-age=3600' }),
  );
  for (const [path, renderPage] of Object.entries(STATIC_PAGES)) {
    app.get(path, (context) => context.html(renderPage(getSite(getServices()))));
  }
  app.route('/delete-account', createDeletionRoutes(getServices));
  app.route('/', createSharingRoutes(getServices));
  app.notFound((context) =>
    context.html(renderNoticePage(getSite(getServices()), 'Page not found', 'Check that the link is complete.'), 404),
  );
  return app;
}

export function createSiteFunctions(getServices: GetServices) {
  return { site: defineHttpFunction(createSiteApp(getServices), { maxInstances: MAX_INSTANCE_COUNT }) };
}
