import { hasProAccess, idSchema, problemReportInputSchema } from '@elsesaid/domain';
import { cors } from 'hono/cors';
import { z } from 'zod';
import { RefusalError } from '../errors';
import type { GetServices } from '../serverServices';
import { readComparison } from '../services/analysis/readComparison';
import { getUsers } from '../services/collections';
import { reportProblem } from '../services/reports/reportProblem';
import { searchStories } from '../services/stories/searchStories';
import { defineUserCallable } from './defineCallable';
import { authenticateRequest, createHttpApp, defineHttpFunction } from './httpApp';
import { parseInput } from './parseInput';

const MAX_SEARCH_QUERY_LENGTH = 200;
const searchQuerySchema = z.string().max(MAX_SEARCH_QUERY_LENGTH);

export function createStoryApp(getServices: GetServices) {
  const app = createHttpApp();
  app.use(cors());
  app.use((context, next) => {
    context.header('Cache-Control', 'private, no-store');
    return next();
  });

  app.get('/stories/search', async (context) => {
    const services = getServices();
    await authenticateRequest(services.auth, context);
    const query = parseInput(searchQuerySchema, context.req.query('q'));
    return context.json({ stories: await searchStories(services, query, { includesHidden: false }) });
  });

  app.get('/stories/:storyId/analysis', async (context) => {
    const services = getServices();
    const { uid } = await authenticateRequest(services.auth, context);
    const storyId = parseInput(idSchema, context.req.param('storyId'));
    const [userSnapshot, comparison] = await Promise.all([
      getUsers(services.firestore).doc(uid).get(),
      readComparison(services, storyId),
    ]);

    const user = userSnapshot.data();
    if (!user) throw new RefusalError('unauthenticated', 'The account no longer exists');
    if (!hasProAccess(user, services.getCurrentTime())) {
      return context.json({ code: 'payment-required', message: 'An active subscription is required' }, 402);
    }
    if (!comparison) throw new RefusalError('not-found', `Unknown or hidden story: storyId=${storyId}`);
    return context.json(comparison);
  });

  return app;
}

export function createStoryFunctions(getServices: GetServices) {
  return {
    // A callable cannot answer 402.
    api: defineHttpFunction(createStoryApp(getServices)),
    reportProblem: defineUserCallable(problemReportInputSchema, (input, userId) =>
      reportProblem(getServices(), userId, input),
    ),
  };
}
