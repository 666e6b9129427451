import type { Campaign, CampaignResponse, CampaignState } from '@elsesaid/domain';
import type { ServerServices } from '../../serverServices';
import { getCampaigns, queryCampaignResponses, requireCampaign } from './campaignCollections';

const CAMPAIGN_PAGE_SIZE = 25;

type ReadServices = Pick<ServerServices, 'firestore'>;

/** Returns the campaign in any state, with its responses; a caller that serves the public must hide a draft. */
export async function getCampaignWithResponses(
  { firestore }: ReadServices,
  campaignId: string,
): Promise<{ campaign: Campaign; responses: CampaignResponse[] }> {
  const [snapshot, { docs }] = await Promise.all([
    getCampaigns(firestore).doc(campaignId).get(),
    queryCampaignResponses(firestore, campaignId).get(),
  ]);
  return { campaign: requireCampaign(snapshot), responses: docs.map((response) => response.data()) };
}

/** Lists the newest first. `cursor` is the `nextCursor` of the previous page; a null `state` lists every state. */
export async function listCampaigns(
  { firestore }: ReadServices,
  { state, cursor }: { state: CampaignState | null; cursor: string | null },
): Promise<{ campaigns: Campaign[]; nextCursor: string | null }> {
  let query = getCampaigns(firestore)
    .orderBy('createdAt', 'desc')
    .limit(CAMPAIGN_PAGE_SIZE + 1);
  if (state !== null) query = query.where('state', '==', state);
  if (cursor !== null) {
    const cursorSnapshot = await getCampaigns(firestore).doc(cursor).get();
    requireCampaign(cursorSnapshot);
    query = query.startAt(cursorSnapshot);
  }
  const { docs } = await query.get();
  return {
    campaigns: docs.slice(0, CAMPAIGN_PAGE_SIZE).map((snapshot) => snapshot.data()),
    nextCursor: docs[CAMPAIGN_PAGE_SIZE]?.id ?? null,
  };
}
