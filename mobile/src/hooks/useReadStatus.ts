import type { Story } from '@elsesaid/domain';
import { formatCount } from '../format/formatCount';
import { useReadStoriesStore } from '../store/readStoriesStore';

/** Null for a story that the user has not opened on this device. */
export function useReadStatus({ id, sourceCount }: Pick<Story, 'id' | 'sourceCount'>) {
  const readSourceCount = useReadStoriesStore((readStories) => readStories[id]?.sourceCount);
  if (readSourceCount === undefined) return null;
  const hasNewSources = sourceCount > readSourceCount;
  return { hasNewSources, label: hasNewSources ? formatCount(sourceCount - readSourceCount, 'new source') : 'Read' };
}
