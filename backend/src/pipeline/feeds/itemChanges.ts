import { HOUR_MS } from '@elsesaid/domain';
import { computeUrlKey } from './articleUrl';
import { computeShortHash } from './computeShortHash';
import type { FeedItem } from './parseFeed';

export const MAX_ITEM_AGE_MS = 48 * HOUR_MS;
const MAX_KNOWN_ITEM_COUNT = 600;

/** What a feed last listed for one article. */
export interface KnownItem {
  articleId: string;
  titleHash: string;
}

export interface ChangedItem extends FeedItem, KnownItem {
  /** True when the same feed listed this article before, under another title. */
  isRetitled: boolean;
}

/** Returns the recent items that are new to the feed or retitled. An article's identity is its URL, never its GUID. */
export function findChangedItems(items: FeedItem[], knownItems: KnownItem[], now: number): ChangedItem[] {
  const knownTitleHashes = new Map(knownItems.map(({ articleId, titleHash }) => [articleId, titleHash]));
  const seenArticleIds = new Set<string>();
  return items.flatMap((item) => {
    if (item.publishedAt !== null && now - item.publishedAt > MAX_ITEM_AGE_MS) return [];
    const articleId = computeShortHash(computeUrlKey(item.url));
    if (seenArticleIds.has(articleId)) return [];
    seenArticleIds.add(articleId);
    const titleHash = computeShortHash(item.title);
    if (knownTitleHashes.get(articleId) === titleHash) return [];
    return { ...item, articleId, titleHash, isRetitled: knownTitleHashes.has(articleId) };
  });
}

/** Adds `changedItems` to `knownItems`, most recent first, and drops the oldest beyond the limit. */
export function mergeKnownItems(knownItems: KnownItem[], changedItems: ChangedItem[]): KnownItem[] {
  const changedIds = new Set(changedItems.map(({ articleId }) => articleId));
  return [
    ...changedItems.map(({ articleId, titleHash }) => ({ articleId, titleHash })),
    ...knownItems.filter(({ articleId }) => !changedIds.has(articleId)),
  ].slice(0, MAX_KNOWN_ITEM_COUNT);
}
