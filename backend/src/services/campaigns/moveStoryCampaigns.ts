import type { ServerServices } from '../../serverServices';
import { getCampaigns } from './campaignCollections';

/** Makes the campaigns of a merged story show on the story that absorbed it. Idempotent. */
export async function moveStoryCampaigns(
  { firestore }: Pick<ServerServices, 'firestore'>,
  mergedStoryId: string,
  targetStoryId: string,
): Promise<void> {
  const { docs } = await getCampaigns(firestore).where('storyId', '==', mergedStoryId).select().get();
  await Promise.all(docs.map(({ ref }) => ref.update({ storyId: targetStoryId })));
}
