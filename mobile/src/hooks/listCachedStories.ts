import type { Story } from '@elsesaid/domain';
import type { InfiniteData } from '@tanstack/react-query';
import type { FeedPage } from '../api/mergeFeedResults';
import type { StoryLookup } from '../api/stories';
import { getSavedStories } from '../store/library/savedStories';
import { readSnapshot } from '../store/library/snapshotStorage';
import { queryClient } from '../store/queryClient';

function listQueryData<Data>(name: string): Data[] {
  return queryClient.getQueriesData<Data>({ queryKey: [name] }).flatMap(([, data]) => data ?? []);
}

/** The newest copy of each story that the device holds: saved, opened, or on a Feed page. */
export async function listCachedStories(userId: string): Promise<Story[]> {
  const snapshots = await Promise.all(Object.keys(getSavedStories()).map((storyId) => readSnapshot(userId, storyId)));
  const laterPages = listQueryData<InfiniteData<FeedPage>>('laterFeedPages').flatMap(({ pages }) => pages);
  const copies = [
    ...snapshots.flatMap((snapshot) => snapshot?.story ?? []),
    ...listQueryData<StoryLookup>('story').flatMap((lookup) => (lookup.status === 'found' ? lookup.story : [])),
    ...[...laterPages, ...listQueryData<FeedPage>('feed')].flatMap(({ stories }) => stories),
  ].sort((first, second) => first.updatedAt - second.updatedAt);
  return [...new Map(copies.map((story) => [story.id, story])).values()];
}
