import type { Activity, ActivityState, Message } from '@elsesaid/domain';
import type { Answer, Draft } from './activityStore';

/** What the user has done about one campaign, as the screens show it. */
export interface ActivityEntry {
  campaignId: string;
  /** `sending` is a Yes that has not reached the server, and `uncounted` is a Yes that the server refused. */
  status: ActivityState | 'sending' | 'uncounted';
  message: Message | null;
  updatedAt: number;
}

interface ActivitySources {
  activity: Activity | undefined;
  answer: Answer | undefined;
  draft: Draft | undefined;
}

export function hasSentMessage(entry: ActivityEntry | null): boolean {
  return entry !== null && entry.status !== 'drafted' && entry.status !== 'abandoned';
}

function convertActivity({ campaignId, state, subject, body, updatedAt }: Activity): ActivityEntry {
  return { campaignId, status: state, message: body === '' ? null : { subject, body }, updatedAt };
}

function convertAnswer({ input: { campaignId, state, message }, updatedAt, isRefused }: Answer): ActivityEntry {
  const sentStatus = isRefused ? 'uncounted' : 'sending';
  return { campaignId, status: state === 'sent' ? sentStatus : state, message, updatedAt };
}

/** A sent message is final; otherwise the device's state is newer than the server's. */
export function mergeActivity(campaignId: string, { activity, answer, draft }: ActivitySources): ActivityEntry | null {
  if (activity?.state === 'sent') return convertActivity(activity);
  if (answer?.input.state === 'sent') return convertAnswer(answer);
  if (draft) return { campaignId, status: 'drafted', ...draft };
  if (answer) return convertAnswer(answer);
  return activity ? convertActivity(activity) : null;
}
