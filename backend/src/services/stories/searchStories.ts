import { splitSearchWords, type Story } from '@elsesaid/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerServices } from '../../serverServices';
import { getStories } from '../collections';
import { readDocuments } from './readDocuments';
import { createSearchKey } from './searchTerms';
import { getStoryRecords } from './storyRecords';

const MAX_RESULT_COUNT = 30;
const MAX_PAGE_COUNT = 8;

/**
 * Returns the newest stories in whose headline, topics or outlets each word of `query` starts a word. It looks through
 * at most `MAX_PAGE_COUNT * MAX_RESULT_COUNT` stories that match the longest word.
 */
export async function searchStories(
  { firestore }: Pick<ServerServices, 'firestore'>,
  query: string,
  { includesHidden }: { includesHidden: boolean },
): Promise<Story[]> {
  const queryWords = splitSearchWords(query);
  const [longestWord] = queryWords.toSorted((a, b) => b.length - a.length);
  if (!longestWord) return [];

  const candidateQuery = getStoryRecords(firestore)
    .where('searchKeys', 'array-contains', createSearchKey(longestWord))
    .orderBy('updatedAt', 'desc')
    .select('searchWords', 'updatedAt')
    .limit(MAX_RESULT_COUNT);
  const isMatch = (snapshot: QueryDocumentSnapshot) => {
    const storyWords: string[] = snapshot.get('searchWords');
    return queryWords.every((queryWord) => storyWords.some((word) => word.startsWith(queryWord)));
  };

  const storyIds: string[] = [];
  let pageQuery = candidateQuery;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT && storyIds.length < MAX_RESULT_COUNT; pageIndex++) {
    const { docs } = await pageQuery.get();
    storyIds.push(...docs.filter(isMatch).map(({ id }) => id));
    if (docs.length < MAX_RESULT_COUNT) break;
    pageQuery = candidateQuery.startAfter(docs.at(-1));
  }
  const stories = await readDocuments(getStories(firestore), storyIds.slice(0, MAX_RESULT_COUNT));
  return stories.filter(({ isListed, status }) => isListed || (includesHidden && status === 'hidden'));
}
