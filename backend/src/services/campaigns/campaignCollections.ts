import { type Activity, type Campaign, type CampaignResponse, MAX_RESPONSES_PER_CAMPAIGN } from '@elsesaid/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { RefusalError } from '../../errors';
import { getCollection } from '../getCollection';

export const getCampaigns = (firestore: Firestore) => getCollection<Campaign>(firestore, 'campaigns');
export const getResponses = (firestore: Firestore) => getCollection<CampaignResponse>(firestore, 'responses');
export const getActivities = (firestore: Firestore, userId: string) =>
  getCollection<Activity>(firestore, `users/${userId}/activities`);

/** Newest first. */
export function queryCampaignResponses(firestore: Firestore, campaignId: string) {
  return getResponses(firestore)
    .where('campaignId', '==', campaignId)
    .orderBy('publishedAt', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(MAX_RESPONSES_PER_CAMPAIGN);
}

/** Returns the campaign in `snapshot`, or throws a `not-found` refusal. */
export function requireCampaign(snapshot: DocumentSnapshot<Campaign>): Campaign {
  const campaign = snapshot.data();
  if (!campaign) throw new RefusalError('not-found', `Campaign does not exist: campaignId=${snapshot.id}`);
  return campaign;
}
