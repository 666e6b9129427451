import type { Story } from '@elsesaid/domain';
import type { ServerServices } from '../../serverServices';
import { getStories } from '../collections';
import { followMerges } from './followMerges';

/** Returns the story that `storyId` stands for after merges, hidden or not; null when the id is unknown. */
export function resolveStory({ firestore }: Pick<ServerServices, 'firestore'>, storyId: string): Promise<Story | null> {
  return followMerges(getStories(firestore), storyId);
}
