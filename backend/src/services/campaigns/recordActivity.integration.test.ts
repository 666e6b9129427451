import { HOUR_MS } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { createCampaignInput, MESSAGE, readCampaign, storeActiveCampaign } from '../../../test/campaignFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { storeUser } from '../../../test/fixtures';
import { closeCampaign, createCampaign } from './editCampaigns';
import { recordActivity } from './recordActivity';
import { removeUserActivities } from './removeUserActivities';

async function setUpCampaign() {
  const services = createTestServices();
  const campaign = await storeActiveCampaign(services);
  await storeUser(services);
  return {
    services,
    campaign,
    recordState: (state, userId = 'ada') =>
      recordActivity(services, userId, {
        campaignId: campaign.id,
        state,
        message: state === 'abandoned' ? null : MESSAGE,
      }),
    readParticipantCount: async () => (await readCampaign(services, campaign.id)).participantCount,
  };
}

describe('recordActivity', () => {
  it.each([
    { states: ['drafted'], expected: 0 },
    { states: ['drafted', 'abandoned'], expected: 0 },
    { states: ['abandoned', 'sent'], expected: 1 },
    { states: ['sent', 'sent'], expected: 1 },
    { states: ['sent', 'abandoned', 'sent'], expected: 1 },
  ])('counts $expected after $states', async ({ states, expected }) => {
    const { recordState, readParticipantCount } = await setUpCampaign();
    for (const state of states) await recordState(state);
    expect(await readParticipantCount()).toBe(expected);
  });

  it('keeps a sent activity when a delayed draft arrives', async () => {
    const { recordState } = await setUpCampaign();
    const sentActivity = await recordState('sent');
    expect(await recordState('drafted')).toEqual(sentActivity);
  });

  it('erases the text of a discarded draft', async () => {
    const { services, campaign, recordState } = await setUpCampaign();
    await recordState('drafted');
    await recordState('abandoned');
    const snapshot = await services.firestore.doc(`users/ada/activities/${campaign.id}`).get();
    expect(snapshot.data()).toMatchObject({ state: 'abandoned', subject: '', body: '' });
  });

  it('counts a double tap once', async () => {
    const { recordState, readParticipantCount } = await setUpCampaign();
    await Promise.all([recordState('sent'), recordState('sent')]);
    expect(await readParticipantCount()).toBe(1);
  });

  it('counts 200 concurrent users', async () => {
    const { services, recordState, readParticipantCount } = await setUpCampaign();
    const userIds = Array.from({ length: 200 }, (_, index) => `user${index}`);
    await Promise.all(userIds.map((id) => storeUser(services, { id })));
    await Promise.all(userIds.map((userId) => recordState('sent', userId)));
    expect(await readParticipantCount()).toBe(200);
  });

  it('accepts a Yes until 72 hours after an editor closes the campaign', async () => {
    const { services, campaign, recordState } = await setUpCampaign();
    await closeCampaign(services, campaign);
    services.advanceTime(72 * HOUR_MS - 1);
    expect(await recordState('sent')).toMatchObject({ state: 'sent' });
  });

  it('refuses a Yes 72 hours after the deadline, although no job has closed the campaign', async () => {
    const { services, campaign, recordState } = await setUpCampaign();
    services.advanceTime(campaign.closesAt - services.getCurrentTime() + 72 * HOUR_MS);
    await expect(recordState('sent')).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it('refuses a campaign that is still a draft', async () => {
    const { services } = await setUpCampaign();
    const draft = await createCampaign(services, createCampaignInput());
    const result = recordActivity(services, 'ada', { campaignId: draft.id, state: 'sent', message: MESSAGE });
    await expect(result).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses a user whose document is deleted', async () => {
    const { services, recordState } = await setUpCampaign();
    await services.firestore.doc('users/ada').delete();
    await expect(recordState('sent')).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('removeUserActivities', () => {
  it('subtracts a sent activity once when it runs twice', async () => {
    const { services, recordState, readParticipantCount } = await setUpCampaign();
    await storeUser(services, { id: 'ben' });
    await Promise.all([recordState('sent'), recordState('sent', 'ben')]);
    await Promise.all([removeUserActivities(services, 'ada'), removeUserActivities(services, 'ada')]);
    expect(await readParticipantCount()).toBe(1);
  });

  it('deletes a draft without changing the count', async () => {
    const { services, recordState, readParticipantCount } = await setUpCampaign();
    await recordState('drafted');
    await removeUserActivities(services, 'ada');
    expect((await services.firestore.collection('users/ada/activities').get()).size).toBe(0);
    expect(await readParticipantCount()).toBe(0);
  });
});
