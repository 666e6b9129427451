import { type Category, storySchema } from '@elsesaid/domain';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { getDatabase, readDocuments } from './client';
import { type FeedCursor, type FeedPage, mergeFeedResults } from './mergeFeedResults';

/** A story takes about 3 KB in Firestore's JSON before compression, and a page must stay under 30 KB. */
const FEED_PAGE_SIZE = 8;
/** Firestore's limit for `array-contains-any`. */
const MAX_TOPICS_PER_QUERY = 30;

export type FeedFilter =
  { kind: 'all' } | { kind: 'category'; category: Category } | { kind: 'following'; topicIds: string[] };

/** One list of constraints for each query that `filter` needs. */
function getFilterConstraints(filter: FeedFilter): QueryConstraint[][] {
  if (filter.kind === 'all') return [[]];
  if (filter.kind === 'category') return [[where('category', '==', filter.category)]];
  return Array.from({ length: Math.ceil(filter.topicIds.length / MAX_TOPICS_PER_QUERY) }, (_, index) => {
    const topicIds = filter.topicIds.slice(index * MAX_TOPICS_PER_QUERY, (index + 1) * MAX_TOPICS_PER_QUERY);
    return [where('topicIds', 'array-contains-any', topicIds)];
  });
}

export async function fetchFeedPage(filter: FeedFilter, cursor: FeedCursor | null): Promise<FeedPage> {
  const queries = getFilterConstraints(filter).map((constraints) =>
    query(
      collection(getDatabase(), 'stories'),
      where('isListed', '==', true),
      ...constraints,
      orderBy('rankScore', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(cursor ? [startAfter(cursor.rankScore, cursor.id)] : []),
      limit(FEED_PAGE_SIZE),
    ),
  );
  const results = await Promise.all(queries.map((storyQuery) => readDocuments(storyQuery, storySchema)));
  return mergeFeedResults(results, FEED_PAGE_SIZE);
}
