import type { Story } from '@elsesaid/domain';
import { formatCount } from '../format/formatCount';
import { getSiteUrl } from '../platform/openLink';
import { getServices } from '../platform/services';
import { showToast } from '../store/toastStore';

function shareStory({ id, headline, sourceCount }: Story): void {
  const link = getSiteUrl(`/story/${id}`);
  getServices()
    .device.share(`${headline}\nCompare ${formatCount(sourceCount, 'source')} on Elsesaid: ${link}`)
    .catch(() => showToast({ message: 'Couldn’t share this story' }));
}

export function useShareStory(): (story: Story) => void {
  return shareStory;
}
