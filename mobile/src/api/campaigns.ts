import { type Campaign, type CampaignResponse, campaignResponseSchema, campaignSchema } from '@elsesaid/domain';
import { collection, documentId, limit, orderBy, query, startAfter, where } from 'firebase/firestore/lite';
import { hasErrorCode } from './apiError';
import { getDatabase, readDocument, readDocuments } from './client';

export const CAMPAIGN_PAGE_SIZE = 20;
export const RESPONSE_PAGE_SIZE = 20;
const MAX_STORY_CAMPAIGN_COUNT = 10;

export type CampaignFilter = 'active' | 'closed';
export type CampaignCursor = Pick<Campaign, 'closesAt' | 'id'>;
export type ResponseCursor = Pick<CampaignResponse, 'publishedAt' | 'createdAt'>;

const getCampaigns = () => collection(getDatabase(), 'campaigns');
const wherePublished = () => where('state', 'in', ['active', 'closed']);

/** Lists the nearest closing time first. A campaign past its deadline is closed, whatever its stored state. */
export function fetchCampaignPage(filter: CampaignFilter, cursor: CampaignCursor | null): Promise<Campaign[]> {
  const direction = filter === 'active' ? 'asc' : 'desc';
  const conditions =
    filter === 'active'
      ? [where('state', '==', 'active'), where('closesAt', '>', Date.now())]
      : [wherePublished(), where('closesAt', '<=', Date.now())];
  const pageQuery = query(
    getCampaigns(),
    ...conditions,
    orderBy('closesAt', direction),
    orderBy(documentId(), direction),
    ...(cursor ? [startAfter(cursor.closesAt, cursor.id)] : []),
    limit(CAMPAIGN_PAGE_SIZE),
  );
  return readDocuments(pageQuery, campaignSchema);
}

export function fetchStoryCampaigns(storyId: string): Promise<Campaign[]> {
  const storyQuery = query(
    getCampaigns(),
    where('storyId', '==', storyId),
    wherePublished(),
    orderBy('closesAt', 'desc'),
    limit(MAX_STORY_CAMPAIGN_COUNT),
  );
  return readDocuments(storyQuery, campaignSchema);
}

/** Resolves to null for an id that is unknown or names an editor's draft. */
export async function fetchCampaign(campaignId: string): Promise<Campaign | null> {
  try {
    return await readDocument(`campaigns/${campaignId}`, campaignSchema);
  } catch (error) {
    if (hasErrorCode(error, 'permission-denied')) return null;
    throw error;
  }
}

/** Lists the newest first; a null `campaignId` lists the responses to every campaign. */
export function fetchResponsePage(campaignId: string | null, cursor: ResponseCursor | null) {
  const pageQuery = query(
    collection(getDatabase(), 'responses'),
    ...(campaignId ? [where('campaignId', '==', campaignId)] : []),
    orderBy('publishedAt', 'desc'),
    orderBy('createdAt', 'desc'),
    ...(cursor ? [startAfter(cursor.publishedAt, cursor.createdAt)] : []),
    limit(RESPONSE_PAGE_SIZE),
  );
  return readDocuments(pageQuery, campaignResponseSchema);
}
