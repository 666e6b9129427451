import { buildMailtoUrl, type Campaign, type Message } from '@elsesaid/domain';
import { getServices } from '../platform/services';
import { startHandoff } from '../store/activityStore';
import { showToast } from '../store/toastStore';

const APP_SWITCH_MS = 600;

type MailAppResult = 'opened' | 'noMailApp' | 'tooLong';

function handOff(
  { id, title, method }: Campaign,
  message: Message | null,
  openApp: () => Promise<void>,
): Promise<boolean> {
  return startHandoff({ campaignId: id, campaignTitle: title, method, message }, openApp);
}

/** Resolves after the other app has covered this one, so that a double tap on Send cannot land on Yes or No. */
async function switchToApp(url: string): Promise<void> {
  await getServices().device.openUrl(url);
  await new Promise((resolve) => setTimeout(resolve, APP_SWITCH_MS));
}

export async function openMailApp(campaign: Campaign, message: Message): Promise<MailAppResult> {
  const url = buildMailtoUrl(campaign.recipient ?? '', message);
  if (url === null) return 'tooLong';
  return (await handOff(campaign, message, () => switchToApp(url))) ? 'opened' : 'noMailApp';
}

/** `message` is null when the user prepared no text. */
export async function openOfficialForm(campaign: Campaign, message: Message | null): Promise<void> {
  const isOpened = await handOff(campaign, message, () => switchToApp(campaign.formUrl ?? ''));
  if (!isOpened) showToast({ message: 'Couldn’t open the form' });
}

/** Asks "Did you send it?" about a message that the user copied out of the app. */
export async function confirmManualSend(campaign: Campaign, message: Message): Promise<void> {
  await handOff(campaign, message, async () => undefined);
}
