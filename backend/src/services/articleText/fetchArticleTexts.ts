import { type Article, DAY_MS, MINUTE_MS, type Outlet, SECOND_MS } from '@elsesaid/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { setTimeout as sleep } from 'node:timers/promises';
import type { WebResponse } from '../../adapters/web/webClient';
import { hasErrorCode } from '../../errors';
import { type ArticleText, extractArticleText } from '../../pipeline/articleText/extractArticleText';
import { isUrlInDomains } from '../../pipeline/feeds/articleUrl';
import { parseRetryAfterMs } from '../../pipeline/feeds/feedHealth';
import { FetchError } from '../../pipeline/feeds/fetchError';
import type { ServerServices } from '../../serverServices';
import { getArticleTexts, loadArticleReadings } from './articleTextDocuments';
import { reserveHostRequest, suspendHostRequests } from './hostSchedule';
import { loadRobotsRules } from './robotsRules';

const TEXT_TTL_MS = 7 * DAY_MS;
const MAX_PAGE_BYTES = 5 * 1024 * 1024;
const PAGE_TIMEOUT_MS = 10 * SECOND_MS;
const BATCH_DURATION_MS = 60 * SECOND_MS;
const MIN_HOST_SUSPENSION_MS = MINUTE_MS;
const TRANSIENT_ERROR_CODES = new Set(['timeout', 'unreachable', 'httpStatus']);

type TextServices = Pick<ServerServices, 'firestore' | 'webClient' | 'getCurrentTime'>;

async function fetchPage(services: TextServices, url: string, outlet: Outlet): Promise<WebResponse> {
  const response = await services.webClient.fetchText(url, {
    maxBytes: MAX_PAGE_BYTES,
    timeoutMs: PAGE_TIMEOUT_MS,
    headers: { accept: 'text/html' },
    isRedirectAllowed: async (target) =>
      isUrlInDomains(target, outlet.domains) && (await loadRobotsRules(services, target)).isAllowed,
  });
  const { status, headers } = response;
  if (status !== 429 && status < 500) return response;
  if (status === 429 || headers['retry-after']) {
    const now = services.getCurrentTime();
    const waitMs = Math.max(MIN_HOST_SUSPENSION_MS, parseRetryAfterMs(headers['retry-after'] ?? null, now));
    await suspendHostRequests(services, url, now + waitMs);
  }
  throw new FetchError('httpStatus', `HTTP status ${status}: url=${url}`);
}

/**
 * Returns null when the page may not or cannot be read, `'deferred'` when a later attempt may succeed, and
 * `'privateAddress'` when the link resolves or redirects to one.
 */
async function readPage(
  services: TextServices,
  { url, title }: Article,
  outlet: Outlet,
  deadline: number,
): Promise<ArticleText | null | 'deferred' | 'privateAddress'> {
  try {
    const { isAllowed, crawlDelayMs } = await loadRobotsRules(services, url);
    if (!isAllowed) return null;
    const intervalMs = Math.max(services.webClient.hostIntervalMs, crawlDelayMs);
    const waitMs = await reserveHostRequest(services, url, { intervalMs, deadline });
    if (waitMs === null) return 'deferred';
    await sleep(waitMs);
    const page = await fetchPage(services, url, outlet);
    if (page.status !== 200 || !page.headers['content-type']?.includes('html')) return null;
    return extractArticleText(page.text, { url: page.url, title });
  } catch (error) {
    if (hasErrorCode(error, 'privateAddress')) return 'privateAddress';
    if (error instanceof FetchError && !TRANSIENT_ERROR_CODES.has(error.code)) return null;
    logger.warn('Article page deferred', { url, reason: String(error) });
    return 'deferred';
  }
}

/** Returns the ids of the articles whose link leads to a private address. */
async function readOutletPages(services: TextServices, outlet: Outlet, articles: Article[], deadline: number) {
  const privateArticleIds: string[] = [];
  for (const article of articles) {
    if (services.getCurrentTime() > deadline) break;
    const text = await readPage(services, article, outlet, deadline);
    if (text === 'privateAddress') privateArticleIds.push(article.id);
    if (text === 'deferred' || text === 'privateAddress') continue;
    const readAt = services.getCurrentTime();
    await getArticleTexts(services.firestore)
      .doc(article.id)
      .set({ text, title: article.title, readAt, expiresAt: Timestamp.fromMillis(readAt + TEXT_TTL_MS) });
  }
  return privateArticleIds;
}

/**
 * Reads and stores the pages of `articles` that are unread or retitled. No request starts after `BATCH_DURATION_MS`;
 * a page that is left over or fails transiently stays unread, so a later call tries it again.
 */
export async function fetchArticleTexts(
  services: TextServices,
  articles: Article[],
): Promise<{ privateArticleIds: string[] }> {
  const deadline = services.getCurrentTime() + BATCH_DURATION_MS;
  const unreadArticles = new Map<Outlet, Article[]>();
  for (const { article, readableOutlet, textDocument } of await loadArticleReadings(services, articles)) {
    if (!readableOutlet || readableOutlet.isPaused || textDocument?.title === article.title) continue;
    unreadArticles.set(readableOutlet, [...(unreadArticles.get(readableOutlet) ?? []), article]);
  }
  const privateIdsByOutlet = await Promise.all(
    [...unreadArticles].map(([outlet, outletArticles]) => readOutletPages(services, outlet, outletArticles, deadline)),
  );
  return { privateArticleIds: privateIdsByOutlet.flat() };
}
