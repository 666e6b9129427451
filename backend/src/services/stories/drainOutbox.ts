import { mergeAnalysisRecords } from '../analysis/mergeAnalysisRecords';
import { moveStoryCampaigns } from '../campaigns/moveStoryCampaigns';
import { getHeadReference, type OutboxItem, type VersionedHead } from './clusterIndex/indexStorage';
import type { StoryServices } from './commitStoryChanges';
import { resolveStory } from './resolveStory';

async function handleOutboxItem(services: StoryServices, { storyId, event }: OutboxItem): Promise<void> {
  if (event === 'merged') {
    const targetStory = await resolveStory(services, storyId);
    if (!targetStory) return;
    await moveStoryCampaigns(services, storyId, targetStory.id);
    await mergeAnalysisRecords(services, storyId, targetStory.id);
    return;
  }
  await services.taskQueue.enqueue('fetchArticleText', { storyId });
  await services.taskQueue.enqueue('sendStoryAlerts', { storyId, afterUserId: null });
}

/** Does the outbox's work before it empties the outbox, so that a crash can repeat work but cannot lose it. */
export async function drainOutbox(services: StoryServices, head: VersionedHead): Promise<VersionedHead> {
  if (head.outbox.length === 0) return head;
  await Promise.all(head.outbox.map((item) => handleOutboxItem(services, item)));
  const { writeTime } = await getHeadReference(services.firestore).update(
    { outbox: [] },
    { lastUpdateTime: head.updateTime },
  );
  return { ...head, outbox: [], updateTime: writeTime };
}
