import {
  type AuditAction,
  framingCorrectionSchema,
  idSchema,
  reportResolutionSchema,
  type StoryDetail,
  storyCorrectionSchema,
} from '@elsesaid/domain';
import { z } from 'zod';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { correctFraming, retryAnalysis, withdrawFact, withdrawQuote } from '../../services/analysis/reviewAnalysis';
import { describeChanges } from '../../services/auditLog/describeChanges';
import { listStories, readStoryDetail } from '../../services/review/readStories';
import { resolveReports } from '../../services/review/reviewQueue';
import {
  correctStory,
  hideStory,
  mergeStories,
  moveArticleOut,
  restoreStory,
} from '../../services/stories/editStories';
import { searchStories } from '../../services/stories/searchStories';
import { publishWidgetFeed } from '../../services/widget/widgetFeed';
import { parseInput } from '../parseInput';
import { createEditorRoutes, type EditorContext, parseBody, parseId, respondWithChange } from './editorRequest';

const MAX_SEARCH_QUERY_LENGTH = 200;
const MAX_QUOTE_LENGTH = 2000;

const listQuerySchema = z.object({
  q: z.string().trim().max(MAX_SEARCH_QUERY_LENGTH).default(''),
  view: z.enum(['top', 'hidden']).default('top'),
});
const mergeInputSchema = z.object({ targetId: idSchema });
const quoteInputSchema = z.object({ quote: z.string().min(1).max(MAX_QUOTE_LENGTH) });

interface StoryChange {
  action: AuditAction;
  /** Returns the audit entry's details, from the story as it was before the change. */
  describe?: (detail: StoryDetail) => (string | undefined)[];
  apply: (services: ServerServices, storyId: string) => Promise<void>;
}

async function changeStory(context: EditorContext, { action, describe, apply }: StoryChange): Promise<Response> {
  const storyId = parseId(context, 'storyId');
  const detail = await readStoryDetail(context.var.services, storyId);
  if (detail.story.id !== storyId) throw new RefusalError('failed-precondition', 'This story was merged into another.');
  const subject = { id: storyId, label: detail.story.headline };
  const details = describe?.(detail).filter((line) => line !== undefined) ?? [];
  const response = await respondWithChange(context, { action, subject, details }, (services) =>
    apply(services, storyId),
  );
  // A hidden or corrected headline leaves the widgets without waiting for their schedule.
  await publishWidgetFeed(context.var.services);
  return response;
}

export const storyRoutes = createEditorRoutes()
  .get('/', async (context) => {
    const { services } = context.var;
    const { q, view } = parseInput(listQuerySchema, context.req.query());
    return context.json(await (q ? searchStories(services, q, { includesHidden: true }) : listStories(services, view)));
  })
  .get('/:storyId', async (context) =>
    context.json(await readStoryDetail(context.var.services, parseId(context, 'storyId'))),
  )
  .post('/:storyId/correct', async (context) => {
    const correction = await parseBody(context, storyCorrectionSchema);
    return changeStory(context, {
      action: 'story.correct',
      describe: ({ story }) => describeChanges(story, correction, { headline: 'Headline', category: 'Category' }),
      apply: (services, storyId) => correctStory(services, storyId, correction),
    });
  })
  .post('/:storyId/hide', (context) => changeStory(context, { action: 'story.hide', apply: hideStory }))
  .post('/:storyId/restore', (context) => changeStory(context, { action: 'story.restore', apply: restoreStory }))
  .post('/:storyId/retry', (context) => changeStory(context, { action: 'story.retryAnalysis', apply: retryAnalysis }))
  .post('/:storyId/merge', async (context) => {
    const { targetId } = await parseBody(context, mergeInputSchema);
    const { story: target } = await readStoryDetail(context.var.services, targetId);
    return changeStory(context, {
      action: 'story.merge',
      describe: () => [`Into: ${target.headline}`],
      apply: (services, storyId) => mergeStories(services, storyId, targetId),
    });
  })
  .post('/:storyId/articles/:articleId/move-out', (context) => {
    const articleId = parseId(context, 'articleId');
    return changeStory(context, {
      action: 'story.moveArticleOut',
      describe: ({ articles }) =>
        articles.filter(({ id }) => id === articleId).map(({ outlet, title }) => `${outlet}: ${title}`),
      apply: (services, storyId) => moveArticleOut(services, storyId, articleId),
    });
  })
  .post('/:storyId/facts/:factId/withdraw', (context) => {
    const factId = parseId(context, 'factId');
    return changeStory(context, {
      action: 'story.withdrawFact',
      describe: ({ analysis }) => [analysis?.missingFacts.find(({ id }) => id === factId)?.fact],
      apply: (services, storyId) => withdrawFact(services, storyId, factId),
    });
  })
  .post('/:storyId/quotes/withdraw', async (context) => {
    const { quote } = await parseBody(context, quoteInputSchema);
    return changeStory(context, {
      action: 'story.withdrawQuote',
      describe: () => [quote],
      apply: (services, storyId) => withdrawQuote(services, storyId, quote),
    });
  })
  .post('/:storyId/frames/:outletId/correct', async (context) => {
    const outletId = parseId(context, 'outletId');
    const correction = await parseBody(context, framingCorrectionSchema);
    return changeStory(context, {
      action: 'story.correctFraming',
      describe: ({ analysis }) =>
        (analysis?.frames ?? [])
          .filter((frame) => frame.outletId === outletId)
          .map(({ outlet, framing }) => `${outlet}: ${framing} → ${correction.framing}`),
      apply: (services, storyId) => correctFraming(services, storyId, outletId, correction),
    });
  })
  .post('/:storyId/reports/resolve', async (context) => {
    const { reportIds } = await parseBody(context, reportResolutionSchema);
    return changeStory(context, {
      action: 'story.resolveReports',
      describe: () => [`Reports: ${reportIds.length}`],
      apply: (services) => resolveReports(services, reportIds),
    });
  });
