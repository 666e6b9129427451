import { DAY_MS } from '@elsesaid/domain';
import { describe, expect, it, vi } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { createUserFixture, storeStory } from '../../../test/fixtures';
import { PUSH_PAGE_SIZE } from './sendPushToUsers';
import { sendStoryAlerts } from './sendStoryAlerts';

const SUCCESS = { deadTokens: [], retryableTokens: [] };

async function setUpFollowers(userIds, { topicIds = ['energy'], ...userFields } = {}) {
  const sendPush = vi.fn().mockResolvedValue(SUCCESS);
  const services = createTestServices({ pushSender: { sendPush } });
  const batch = services.firestore.batch();
  for (const id of userIds) {
    const user = { id, pushToken: `token-${id}`, pushPlatform: 'android', notifyFollowed: true, ...userFields };
    batch.set(services.firestore.doc(`users/${id}`), createUserFixture(user));
    for (const topicId of topicIds) {
      batch.set(services.firestore.doc(`users/${id}/follows/${topicId}`), { userId: id, topicId, createdAt: 0 });
    }
  }
  await batch.commit();
  const getSentTokens = () => sendPush.mock.calls.flatMap(([devices]) => devices.map(({ token }) => token));
  return { services, sendPush, getSentTokens };
}

async function publishStory(services, overrides = {}) {
  const story = await storeStory(services, {
    topicIds: ['energy', 'climate'],
    updatedAt: services.getCurrentTime(),
    ...overrides,
  });
  await sendStoryAlerts(services, { storyId: story.id, afterUserId: null });
  return story;
}

describe('sendStoryAlerts', () => {
  it('sends the headline and the link of the story', async () => {
    const { services, sendPush } = await setUpFollowers(['ada']);
    const story = await publishStory(services);
    expect(sendPush.mock.calls[0][1]).toMatchObject({ body: story.headline, url: 'elsesaid://story/story1' });
  });

  it('alerts a follower of two of its topics once', async () => {
    const { services, getSentTokens } = await setUpFollowers(['ada'], { topicIds: ['energy', 'climate'] });
    await publishStory(services);
    expect(getSentTokens()).toEqual(['token-ada']);
  });

  it.each([
    { name: 'follows another topic', follower: { topicIds: ['space'] } },
    { name: 'has alerts off', follower: { notifyFollowed: false } },
    { name: 'has no device', follower: { pushToken: null } },
  ])('skips a user who $name', async ({ follower }) => {
    const { services, getSentTokens } = await setUpFollowers(['ada'], follower);
    await publishStory(services);
    expect(getSentTokens()).toEqual([]);
  });

  it.each([
    { name: 'has 2 sources', story: { sourceCount: 2 } },
    { name: 'is hidden', story: { status: 'hidden', isListed: false } },
    { name: 'was merged', story: { mergedIntoId: 'other', isListed: false } },
    { name: 'is older than a day', story: { updatedAt: 0 } },
    { name: 'has no topic', story: { topicIds: [] } },
  ])('sends nothing for a story that $name', async ({ story }) => {
    const { services, getSentTokens } = await setUpFollowers(['ada']);
    await publishStory(services, story);
    expect(getSentTokens()).toEqual([]);
  });

  it('sends no second alert when the story gains sources', async () => {
    const { services, getSentTokens } = await setUpFollowers(['ada']);
    await publishStory(services);
    await publishStory(services, { sourceCount: 6 });
    expect(getSentTokens()).toEqual(['token-ada']);
  });

  it('sends one alert when the task is delivered twice at once', async () => {
    const { services, getSentTokens } = await setUpFollowers(['ada']);
    await Promise.all([publishStory(services), publishStory(services)]);
    expect(getSentTokens()).toEqual(['token-ada']);
  }, 30_000);

  it('sends no alert for a story that absorbed an alerted one through two merges', async () => {
    const { services, getSentTokens } = await setUpFollowers(['ada']);
    await publishStory(services, { id: 'first' });
    await storeStory(services, { id: 'first', mergedIntoId: 'second', isListed: false });
    await storeStory(services, { id: 'second', mergedIntoId: 'third', isListed: false });
    await publishStory(services, { id: 'third' });
    expect(getSentTokens()).toEqual(['token-ada']);
  });

  it('sends a user at most three alerts a day', async () => {
    const { services, sendPush } = await setUpFollowers(['ada']);
    for (const id of ['a', 'b', 'c', 'd']) await publishStory(services, { id });
    services.advanceTime(DAY_MS);
    await publishStory(services, { id: 'e' });
    expect(sendPush.mock.calls.map(([, message]) => message.id)).toEqual(['story-a', 'story-b', 'story-c', 'story-e']);
  });

  it('reaches followers beyond the first page through a second task', async () => {
    const userIds = Array.from({ length: PUSH_PAGE_SIZE + 5 }, (_, index) => `user${1000 + index}`);
    const { services, getSentTokens } = await setUpFollowers(userIds);
    await publishStory(services);
    for (const { payload } of services.enqueuedTasks) await sendStoryAlerts(services, payload);
    expect(getSentTokens()).toEqual(userIds.map((id) => `token-${id}`));
  }, 30_000);

  it('removes a dead token', async () => {
    const { services, sendPush } = await setUpFollowers(['ada']);
    sendPush.mockResolvedValue({ ...SUCCESS, deadTokens: ['token-ada'] });
    await publishStory(services);
    expect((await services.firestore.doc('users/ada').get()).get('pushToken')).toBeNull();
  });

  it('retries only the users whom an outage missed', async () => {
    const { services, sendPush, getSentTokens } = await setUpFollowers(['ada', 'bob']);
    sendPush.mockResolvedValueOnce({ ...SUCCESS, retryableTokens: ['token-bob'] });
    await expect(publishStory(services)).rejects.toThrow('retryableTokenCount=1');
    await publishStory(services);
    expect(getSentTokens()).toEqual(['token-ada', 'token-bob', 'token-bob']);
  });

  it('retries every user after the sender throws', async () => {
    const { services, sendPush, getSentTokens } = await setUpFollowers(['ada']);
    sendPush.mockRejectedValueOnce(new Error('Outage'));
    await expect(publishStory(services)).rejects.toThrow('Outage');
    await publishStory(services);
    expect(getSentTokens()).toEqual(['token-ada', 'token-ada']);
  });
});
