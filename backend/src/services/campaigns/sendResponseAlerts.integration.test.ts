import { describe, expect, it, vi } from 'vitest';
import { createResponseInput, storeActiveCampaign } from '../../../test/campaignFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { createUserFixture } from '../../../test/fixtures';
import { PUSH_PAGE_SIZE } from '../alerts/sendPushToUsers';
import { publishResponse, withdrawResponse } from './editResponses';
import { sendResponseAlerts } from './sendResponseAlerts';

async function setUpResponse(participants) {
  const sendPush = vi.fn().mockResolvedValue({ deadTokens: [], retryableTokens: [] });
  const services = createTestServices({ pushSender: { sendPush } });
  const { id: campaignId } = await storeActiveCampaign(services);
  const batch = services.firestore.batch();
  for (const { id, state = 'sent', notifyFollowed = true } of participants) {
    const user = createUserFixture({ id, notifyFollowed, pushToken: id, pushPlatform: 'ios' });
    batch.set(services.firestore.doc(`users/${id}`), user);
    batch.set(services.firestore.doc(`users/${id}/activities/${campaignId}`), { userId: id, campaignId, state });
  }
  await batch.commit();
  const response = await publishResponse(services, createResponseInput(campaignId));
  async function runQueuedTasks() {
    for (const { payload } of services.enqueuedTasks) await sendResponseAlerts(services, payload);
  }
  const getSentTokens = () => sendPush.mock.calls.flatMap(([devices]) => devices.map(({ token }) => token));
  return { services, response, sendPush, runQueuedTasks, getSentTokens };
}

describe('sendResponseAlerts', () => {
  it('names the sender and links to the campaign', async () => {
    const { response, sendPush, runQueuedTasks } = await setUpResponse([{ id: 'ada' }]);
    await runQueuedTasks();
    expect(sendPush.mock.calls[0][1]).toMatchObject({
      title: 'Harbour Post responded',
      url: `elsesaid://campaign/${response.campaignId}`,
    });
  });

  it('alerts only users who sent a message and allow alerts', async () => {
    const participants = [{ id: 'ada' }, { id: 'ben', state: 'drafted' }, { id: 'cy', notifyFollowed: false }];
    const { runQueuedTasks, getSentTokens } = await setUpResponse(participants);
    await runQueuedTasks();
    expect(getSentTokens()).toEqual(['ada']);
  });

  it('alerts each participant of two pages once when every task is delivered twice', async () => {
    const userIds = Array.from({ length: PUSH_PAGE_SIZE + 1 }, (_, index) => `user${index}`);
    const { runQueuedTasks, getSentTokens } = await setUpResponse(userIds.map((id) => ({ id })));
    await runQueuedTasks();
    await runQueuedTasks();
    expect(getSentTokens().toSorted()).toEqual(userIds.toSorted());
  });

  it('sends nothing for a withdrawn response', async () => {
    const { services, response, runQueuedTasks, getSentTokens } = await setUpResponse([{ id: 'ada' }]);
    await withdrawResponse(services, response.id);
    await runQueuedTasks();
    expect(getSentTokens()).toEqual([]);
  });
});
