import { SECOND_MS } from '@elsesaid/domain';
import type { WebClient } from '../../adapters/web/webClient';
import { FetchError } from '../../pipeline/feeds/fetchError';
import { type FeedItem, parseFeed } from '../../pipeline/feeds/parseFeed';
import type { CacheValidators } from './feedDocuments';

const MAX_FEED_BYTES = 10 * 1024 * 1024;
const FEED_TIMEOUT_MS = 15 * SECOND_MS;
const FEED_MEDIA_TYPES =
  'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8';

/** Returns no items when the feed has not changed since `validators`; rejects with a `FetchError`. */
export async function fetchFeed(
  webClient: WebClient,
  feedUrl: string,
  validators: CacheValidators,
): Promise<{ items: FeedItem[]; validators: CacheValidators }> {
  const { url, status, headers, text } = await webClient.fetchText(feedUrl, {
    maxBytes: MAX_FEED_BYTES,
    timeoutMs: FEED_TIMEOUT_MS,
    headers: {
      accept: FEED_MEDIA_TYPES,
      'if-none-match': validators.etag ?? undefined,
      'if-modified-since': validators.lastModified ?? undefined,
    },
  });
  if (status === 304) return { items: [], validators };
  if (status !== 200) throw new FetchError('httpStatus', `HTTP status ${status}: url=${url}`, headers['retry-after']);
  return {
    items: parseFeed(text, url),
    validators: { etag: headers.etag ?? null, lastModified: headers['last-modified'] ?? null },
  };
}
