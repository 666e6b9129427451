import { buildMailtoUrl, type Campaign, type Message } from '@elsesaid/domain';
import { getServices } from '../platform/services';
import { startHandoff } from '../store/activityStore';
import { showToast } from '../store/toastStore';

type MailAppResult = 'opened' | 'noMailApp' | 'tooLong';

function handOff(
  { id, title, method }: Campaign,
  message: Message | null,
  openApp: () => Promise<void>,
): Promise<boolean> {
  return startHandoff({ campaignId: id, campaignTitle: title, method, message }, openApp);
}

export async function openMailApp(campaign: Campaign, message: Message): Promise<MailAppResult> {
  const url = buildMailtoUrl(campaign.recipient ?? '', message);
  if (url === null) return 'tooLong';
  return (await handOff(campaign, message, () => getServices().device.openUrl(url))) ? 'opened' : 'noMailApp';
}

/** `message` is null when the user prepared no text. */
export async function openOfficialForm(campaign: Campaign, message: Message | null): Promise<void> {
  const isOpened = await handOff(campaign, message, () => getServices().device.openUrl(campaign.formUrl ?? ''));
  if (!isOpened) showToast({ message: 'Couldn’t open the form' });
}

/** Asks "Did you send it?" about a message that the user copied out of the app. */
export async function confirmManualSend(campaign: Campaign, message: Message): Promise<void> {
  await handOff(campaign, message, async () => undefined);
}
