import { getCookie } from 'hono/cookie';
import { csrf } from 'hono/csrf';
import type { GetServices } from '../../serverServices';
import { listAuditEntries } from '../../services/auditLog/auditLog';
import { authenticateEditor } from '../../services/editors/editorSessions';
import { readOverview } from '../../services/overview/readOverview';
import { readReviewQueue } from '../../services/review/reviewQueue';
import { createHttpApp } from '../httpApp';
import { campaignRoutes } from './campaignRoutes';
import { catalogueRoutes } from './catalogueRoutes';
import { createEditorRoutes, parseCursor } from './editorRequest';
import { getConsoleUrl } from './getConsoleUrl';
import { createSessionRoutes, SESSION_COOKIE_NAME } from './sessionRoutes';
import { storyRoutes } from './storyRoutes';

/** `/session/*` is public; everything under `/api` needs the editor role. */
export function createConsoleApi(getServices: GetServices) {
  const editorRoutes = createEditorRoutes()
    .use(async (context, next) => {
      const services = getServices();
      context.set('services', services);
      context.set('editor', await authenticateEditor(services, getCookie(context, SESSION_COOKIE_NAME) ?? ''));
      await next();
    })
    .get('/editor', (context) => context.json(context.var.editor))
    .get('/overview', async (context) => context.json(await readOverview(context.var.services)))
    .get('/review', async (context) => context.json(await readReviewQueue(context.var.services)))
    .get('/audit-log', async (context) =>
      context.json(await listAuditEntries(context.var.services, parseCursor(context))),
    )
    .route('/stories', storyRoutes)
    .route('/campaigns', campaignRoutes)
    .route('/', catalogueRoutes)
    .all('*', (context) => context.json({ code: 'not-found', message: 'Unknown route' }, 404));

  return createHttpApp()
    .use(csrf({ origin: (origin) => origin === getConsoleUrl(getServices()).origin }))
    .use((context, next) => {
      context.header('Cache-Control', 'private, no-store');
      return next();
    })
    .route('/session', createSessionRoutes(getServices))
    .route('/api', editorRoutes);
}
