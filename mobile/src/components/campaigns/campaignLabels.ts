import type { Campaign, ResponseOutcome } from '@elsesaid/domain';
import { formatCount } from '../../format/formatCount';
import type { ActivityEntry } from '../../store/mergeActivity';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../ui/Icon';

interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const STATUS_BADGES: Record<ActivityEntry['status'], Appearance & { label: string }> = {
  drafted: { label: 'Draft', tone: 'neutral', icon: 'create-outline' },
  abandoned: { label: 'Discarded', tone: 'neutral', icon: 'trash-outline' },
  sending: { label: 'Sent', tone: 'success', icon: 'checkmark' },
  sent: { label: 'Sent', tone: 'success', icon: 'checkmark' },
  uncounted: { label: 'Not counted', tone: 'warning', icon: 'alert-circle-outline' },
};

export const STATUS_NOTES: Partial<Record<ActivityEntry['status'], string>> = {
  sending: 'Saved on this phone. We’ll count you in as soon as it reaches us.',
  uncounted: 'Your answer reached us more than 72 hours after the campaign closed.',
};

/** `predicate` follows the name of the campaign's target. */
export const OUTCOME_APPEARANCES: Record<ResponseOutcome, Appearance & { predicate: string }> = {
  corrected: { tone: 'success', icon: 'checkmark-circle', predicate: 'made a correction' },
  clarified: { tone: 'accent', icon: 'information-circle', predicate: 'gave a clarification' },
  rejected: { tone: 'danger', icon: 'close-circle', predicate: 'rejected the request' },
  acknowledged: { tone: 'neutral', icon: 'mail-open', predicate: 'acknowledged the request' },
};

export function formatParticipantCount({ participantCount }: Campaign, isOpen: boolean): string {
  if (!isOpen) return formatCount(participantCount, 'took part', 'took part');
  return participantCount === 0 ? 'Be the first' : formatCount(participantCount, 'taking part', 'taking part');
}
