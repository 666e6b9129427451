import type { Story } from '@elsesaid/domain';

export type FeedCursor = Pick<Story, 'rankScore' | 'id'>;

export interface FeedPage {
  stories: Story[];
  /** Null on the last page. */
  nextCursor: FeedCursor | null;
}

/** Firestore's order for the Feed's queries: `rankScore` descending, then id descending. */
function compareByRank(first: Story, second: Story): number {
  return second.rankScore - first.rankScore || (first.id < second.id ? 1 : -1);
}

/** Merges the results of queries that share one cursor and the limit `pageSize` into one page. */
export function mergeFeedResults(results: Story[][], pageSize: number): FeedPage {
  const storiesById = new Map(results.flat().map((story) => [story.id, story]));
  const stories = [...storiesById.values()].sort(compareByRank).slice(0, pageSize);
  const lastStory = stories[pageSize - 1];
  return { stories, nextCursor: lastStory ? { rankScore: lastStory.rankScore, id: lastStory.id } : null };
}
