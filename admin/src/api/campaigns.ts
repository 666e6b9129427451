import type { Campaign, CampaignInput, CampaignResponse, ResponseInput } from '@elsesaid/domain';
import { getJson, postJson } from './client';

type CampaignVersion = Pick<Campaign, 'id' | 'revision'>;

const getCampaignPath = (campaignId: string) => `api/campaigns/${encodeURIComponent(campaignId)}`;

export const fetchCampaignPage = (state: string | null, cursor: string | null) =>
  getJson<{ campaigns: Campaign[]; nextCursor: string | null }>('api/campaigns', { state, cursor });
export const fetchCampaign = (campaignId: string) =>
  getJson<{ campaign: Campaign; responses: CampaignResponse[] }>(getCampaignPath(campaignId));

export const createCampaign = (input: CampaignInput) => postJson<Campaign>('api/campaigns', input);
export const updateCampaign = ({ id, revision, input }: CampaignVersion & { input: CampaignInput }) =>
  postJson<Campaign>(`${getCampaignPath(id)}/update`, { revision, input });
export const publishCampaign = ({ id, revision }: CampaignVersion) =>
  postJson<Campaign>(`${getCampaignPath(id)}/publish`, { revision });
export const closeCampaign = ({ id, revision }: CampaignVersion) =>
  postJson<Campaign>(`${getCampaignPath(id)}/close`, { revision });
export const deleteCampaign = ({ id, revision }: CampaignVersion) =>
  postJson(`${getCampaignPath(id)}/delete`, { revision });

export const publishResponse = (input: ResponseInput) => postJson<CampaignResponse>('api/campaigns/responses', input);
export const withdrawResponse = ({ id, campaignId }: CampaignResponse) =>
  postJson(`${getCampaignPath(campaignId)}/responses/${id}/withdraw`);
