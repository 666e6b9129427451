import { DAY_MS, isCampaignOpen } from '@elsesaid/domain';
import { expect, it } from 'vitest';
import { closeExpiredCampaigns } from '../../../backend/src/services/campaigns/closeExpiredCampaigns';
import { createTestServices } from '../../../backend/test/createTestServices';
import { listDocuments } from '../../../backend/test/storeClusteredStory';
import { SAMPLE_CAMPAIGNS } from './sampleCampaigns';
import { seedSampleCampaigns } from './seedSampleCampaigns';

// Participants are slow to create and play no part here.
const SAMPLES = SAMPLE_CAMPAIGNS.map((sample) => ({ ...sample, participantCount: 0 }));

async function listOpenCampaignIds(services) {
  const campaigns = await listDocuments(services, 'campaigns');
  return campaigns.filter((campaign) => isCampaignOpen(campaign, services.getCurrentTime())).map(({ id }) => id);
}

it('has the same campaigns open when it runs on data from a year ago', async () => {
  const services = createTestServices();
  await seedSampleCampaigns(services, SAMPLES);
  const expected = await listOpenCampaignIds(services);
  services.advanceTime(365 * DAY_MS);
  await closeExpiredCampaigns(services);
  await seedSampleCampaigns(services, SAMPLES);
  expect(await listOpenCampaignIds(services)).toEqual(expected);
});
