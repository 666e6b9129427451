import { describe, expect, it } from 'vitest';
import {
  createCampaignInput,
  createResponseInput,
  readCampaign,
  storeActiveCampaign,
} from '../../../test/campaignFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { createCampaign } from './editCampaigns';
import { publishResponse, withdrawResponse } from './editResponses';
import { getCampaignWithResponses } from './readCampaigns';

const EARLIER_RESPONSE = { publishedAt: '2027-01-08', outcome: 'acknowledged' };

describe('publishResponse', () => {
  it('stores a repeated submission once', async () => {
    const services = createTestServices();
    const { id } = await storeActiveCampaign(services);
    await publishResponse(services, createResponseInput(id));
    await publishResponse(services, createResponseInput(id));
    expect(await getCampaignWithResponses(services, id)).toMatchObject({
      campaign: { responseCount: 1 },
      responses: [{ outcome: 'corrected' }],
    });
  });

  it('gives the campaign the outcome with the newest date', async () => {
    const services = createTestServices();
    const { id } = await storeActiveCampaign(services);
    await publishResponse(services, createResponseInput(id));
    await publishResponse(services, createResponseInput(id, EARLIER_RESPONSE));
    expect(await readCampaign(services, id)).toMatchObject({ responseCount: 2, outcome: 'corrected' });
  });

  it('queues the alerts', async () => {
    const services = createTestServices();
    const response = await publishResponse(services, createResponseInput((await storeActiveCampaign(services)).id));
    expect(services.enqueuedTasks).toMatchObject([
      { name: 'sendResponseAlerts', payload: { responseId: response.id } },
    ]);
  });

  it('refuses a campaign that is still a draft', async () => {
    const services = createTestServices();
    const { id } = await createCampaign(services, createCampaignInput());
    await expect(publishResponse(services, createResponseInput(id))).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });
});

describe('withdrawResponse', () => {
  it('restores the previous outcome', async () => {
    const services = createTestServices();
    const { id } = await storeActiveCampaign(services);
    await publishResponse(services, createResponseInput(id, EARLIER_RESPONSE));
    const response = await publishResponse(services, createResponseInput(id));
    await withdrawResponse(services, response.id);
    expect(await readCampaign(services, id)).toMatchObject({ responseCount: 1, outcome: 'acknowledged' });
  });
});
