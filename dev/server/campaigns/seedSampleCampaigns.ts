import { type Campaign, DAY_MS } from '@elsesaid/domain';
import type { ServerServices } from '../../../backend/src/serverServices';
import { getCampaigns } from '../../../backend/src/services/campaigns/campaignCollections';
import { computeClosingTime } from '../../../backend/src/services/campaigns/computeClosingTime';
import { closeCampaign, createCampaign, publishCampaign } from '../../../backend/src/services/campaigns/editCampaigns';
import { publishResponse } from '../../../backend/src/services/campaigns/editResponses';
import { recordActivity } from '../../../backend/src/services/campaigns/recordActivity';
import { findOrCreateUser } from '../../../backend/src/services/users/findOrCreateUser';
import { buildSampleInput, getSampleDate } from './buildSampleInput';
import { SAMPLE_CAMPAIGNS, type SampleCampaign } from './sampleCampaigns';

function shiftClock(services: ServerServices, dayOffset: number): ServerServices {
  return { ...services, getCurrentTime: () => services.getCurrentTime() + dayOffset * DAY_MS };
}

// Users are created one at a time, because concurrent creations contend for the same query lock.
async function addParticipants(services: ServerServices, campaign: Campaign, participantCount: number): Promise<void> {
  const message = { subject: campaign.subjectTemplate, body: campaign.bodyTemplate };
  for (let index = 1; index <= participantCount; index++) {
    const user = await findOrCreateUser(services, `participant${index}@example.test`);
    await recordActivity(services, user.id, { campaignId: campaign.id, state: 'sent', message });
  }
}

/** Gives a sample that is meant to be open a new deadline once its own has passed, which no editor could do. */
async function renewDeadline(services: ServerServices, campaign: Campaign, sample: SampleCampaign): Promise<void> {
  const now = services.getCurrentTime();
  if (sample.closeDay !== undefined || now < computeClosingTime(campaign)) return;
  const deadline = getSampleDate(now, sample.deadlineDay);
  await getCampaigns(services.firestore)
    .doc(campaign.id)
    .update({
      deadline,
      closesAt: computeClosingTime({ ...campaign, deadline }),
      state: campaign.state === 'draft' ? 'draft' : 'active',
    });
}

async function seedCampaign(services: ServerServices, sample: SampleCampaign): Promise<void> {
  const { id, publishDay, closeDay, participantCount = 0, responses = [] } = sample;
  const storedCampaign = (await getCampaigns(services.firestore).doc(id).get()).data();
  if (storedCampaign) return renewDeadline(services, storedCampaign, sample);

  const servicesAtStart = shiftClock(services, publishDay ?? 0);
  const draft = await createCampaign(servicesAtStart, await buildSampleInput(services, sample), id);
  if (publishDay === undefined) return;
  const campaign = await publishCampaign(servicesAtStart, draft);
  await addParticipants(servicesAtStart, campaign, participantCount);
  for (const { publishDay: responseDay, ...response } of responses) {
    const publishedAt = getSampleDate(services.getCurrentTime(), responseDay);
    await publishResponse(services, { ...response, campaignId: id, publishedAt });
  }
  if (closeDay !== undefined) await closeCampaign(shiftClock(services, closeDay), campaign);
}

/** Stores each sample campaign that is absent, through the services that editors and participants use. */
export async function seedSampleCampaigns(services: ServerServices, samples = SAMPLE_CAMPAIGNS): Promise<void> {
  for (const sample of samples) await seedCampaign(services, sample);
}
