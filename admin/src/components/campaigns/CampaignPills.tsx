import { type Campaign, isCampaignOpen, RESPONSE_OUTCOME_LABELS, type ResponseOutcome } from '@elsesaid/domain';
import { Pill, type Tone } from '../ui/Pill';

const OUTCOME_TONES: Record<ResponseOutcome, Tone> = {
  corrected: 'success',
  clarified: 'info',
  rejected: 'danger',
  acknowledged: 'neutral',
};

/** A campaign is closed from its deadline, before the job stores that state. */
export const isCampaignClosed = (campaign: Campaign) =>
  campaign.state !== 'draft' && !isCampaignOpen(campaign, Date.now());

export function CampaignStatePill({ campaign }: { campaign: Campaign }) {
  if (campaign.state === 'draft') return <Pill tone="warning">Draft</Pill>;
  return isCampaignClosed(campaign) ? <Pill>Closed</Pill> : <Pill tone="success">Active</Pill>;
}

export function OutcomePill({ outcome }: { outcome: ResponseOutcome }) {
  return <Pill tone={OUTCOME_TONES[outcome]}>{RESPONSE_OUTCOME_LABELS[outcome]}</Pill>;
}
