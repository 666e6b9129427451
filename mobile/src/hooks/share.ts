import type { Campaign, Message, Story } from '@elsesaid/domain';
import { formatCount } from '../format/formatCount';
import { getSiteUrl } from '../platform/openLink';
import { getServices } from '../platform/services';
import { showToast } from '../store/toastStore';

function shareText(text: string): void {
  getServices()
    .device.share(text)
    .catch(() => showToast({ message: 'Couldn’t open the share sheet' }));
}

export function shareStory({ id, headline, sourceCount }: Story): void {
  shareText(`${headline}\nCompare ${formatCount(sourceCount, 'source')} on Elsesaid: ${getSiteUrl(`/story/${id}`)}`);
}

export function shareCampaign({ id, title }: Campaign): void {
  shareText(`${title}\n${getSiteUrl(`/campaign/${id}`)}`);
}

/** Asks no question afterwards, because the user may only have copied the text. */
export function shareMessage({ subject, body }: Message): void {
  shareText(`${subject}\n\n${body}`);
}
