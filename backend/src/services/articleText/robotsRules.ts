import { DAY_MS, SECOND_MS } from '@elsesaid/domain';
import { Timestamp } from 'firebase-admin/firestore';
import parseRobots from 'robots-parser';
import { hasErrorCode } from '../../errors';
import { computeShortHash } from '../../pipeline/feeds/computeShortHash';
import { FetchError } from '../../pipeline/feeds/fetchError';
import type { ServerServices } from '../../serverServices';
import { getCollection } from '../getCollection';

// RFC 9309 sets the cache lifetime and the size that a crawler must accept.
const ROBOTS_TTL_MS = DAY_MS;
const MAX_ROBOTS_BYTES = 500 * 1024;
const ROBOTS_TIMEOUT_MS = 5 * SECOND_MS;

type RobotsServices = Pick<ServerServices, 'firestore' | 'webClient' | 'getCurrentTime'>;

async function loadRobotsText({ firestore, webClient, getCurrentTime }: RobotsServices, url: string): Promise<string> {
  const robotsFiles = getCollection<{ text: string; expiresAt: Timestamp }>(firestore, 'robotsFiles');
  const reference = robotsFiles.doc(computeShortHash(url));
  const storedFile = (await reference.get()).data();
  if (storedFile && storedFile.expiresAt.toMillis() > getCurrentTime()) return storedFile.text;

  const { status, headers, text } = await webClient
    .fetchText(url, { maxBytes: MAX_ROBOTS_BYTES, timeoutMs: ROBOTS_TIMEOUT_MS })
    .catch((error: unknown) => {
      // The caller would take this code for a fault of the article's own link.
      throw hasErrorCode(error, 'privateAddress') ? new FetchError('unreachable', String(error)) : error;
    });
  // RFC 9309: a missing file allows everything, and a server error allows nothing.
  if (status === 429 || status >= 500) {
    throw new FetchError('httpStatus', `HTTP status ${status}: url=${url}`, headers['retry-after']);
  }
  await reference.set({ text, expiresAt: Timestamp.fromMillis(getCurrentTime() + ROBOTS_TTL_MS) });
  return text;
}

/** Returns what robots.txt says about `url`; rejects with a `FetchError` when the file is unreachable. */
export async function loadRobotsRules(services: RobotsServices, url: string) {
  const robotsUrl = new URL('/robots.txt', url).href;
  const robots = parseRobots(robotsUrl, await loadRobotsText(services, robotsUrl));
  const { userAgent } = services.webClient;
  return {
    isAllowed: robots.isAllowed(url, userAgent) === true,
    crawlDelayMs: (robots.getCrawlDelay(userAgent) ?? 0) * SECOND_MS,
  };
}
