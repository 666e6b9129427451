import { comparisonSchema } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { createTestServices, TEST_START_TIME } from '../../test/createTestServices';
import { storeUser } from '../../test/fixtures';
import { createPendingArticles, RATE_TITLES, storeClusteredStory } from '../../test/storeClusteredStory';
import { hideStory, mergeStories } from '../services/stories/editStories';
import { createStoryApp } from './storyFunctions';

const SUBSCRIPTION = { tier: 'pro', proExpiresAt: TEST_START_TIME + 1 };

async function createClient(userFields = SUBSCRIPTION) {
  const services = createTestServices({
    auth: { verifyIdToken: async (uid) => (uid ? { uid } : Promise.reject(new Error('Empty token'))) },
  });
  const [story] = await Promise.all([storeClusteredStory(services), storeUser(services, userFields)]);
  const app = createStoryApp(() => services);
  const sendGet = (path, userId = 'ada') =>
    app.request(path, { headers: userId ? { Authorization: `Bearer ${userId}` } : {} });
  return { services, story, app, sendGet, analysisPath: `/stories/${story.id}/analysis` };
}

describe('GET /stories/:storyId/analysis', () => {
  it.each([
    { name: 'tier is pro and proExpiresAt is in the future', user: SUBSCRIPTION, expected: 200 },
    { name: 'proExpiresAt is now', user: { tier: 'pro', proExpiresAt: TEST_START_TIME }, expected: 402 },
    { name: 'proExpiresAt is null', user: { tier: 'pro', proExpiresAt: null }, expected: 402 },
    { name: 'tier is free', user: { ...SUBSCRIPTION, tier: 'free' }, expected: 402 },
  ])('returns $expected when $name', async ({ user, expected }) => {
    const { sendGet, analysisPath } = await createClient(user);
    expect((await sendGet(analysisPath)).status).toBe(expected);
  });

  it('returns one headline per outlet', async () => {
    const { sendGet, analysisPath } = await createClient();
    expect(comparisonSchema.parse(await (await sendGet(analysisPath)).json()).headlines).toHaveLength(4);
  });

  it('forbids caching', async () => {
    const { sendGet, analysisPath } = await createClient();
    expect((await sendGet(analysisPath)).headers.get('Cache-Control')).toBe('private, no-store');
  });

  it.each([null, 'deleted'])('returns 401 for the user %s', async (userId) => {
    const { sendGet, analysisPath } = await createClient();
    expect((await sendGet(analysisPath, userId)).status).toBe(401);
  });

  it('returns 404 for a hidden story', async () => {
    const { services, story, sendGet, analysisPath } = await createClient();
    await hideStory(services, story.id);
    expect((await sendGet(analysisPath)).status).toBe(404);
  });

  it('follows a merge', async () => {
    const { services, story, sendGet, analysisPath } = await createClient();
    const target = await storeClusteredStory(services, createPendingArticles('rate', RATE_TITLES));
    await mergeStories(services, story.id, target.id);
    expect(await (await sendGet(analysisPath)).json()).toMatchObject({ storyId: target.id });
  });

  it('allows the Authorization header in a CORS preflight', async () => {
    const { app, analysisPath } = await createClient();
    const response = await app.request(analysisPath, {
      method: 'OPTIONS',
      headers: { 'Access-Control-Request-Headers': 'authorization' },
    });
    expect(response.headers.get('Access-Control-Allow-Headers')).toBe('authorization');
  });
});

describe('GET /stories/search', () => {
  it('finds a story for a free user', async () => {
    const { story, sendGet } = await createClient({ tier: 'free' });
    expect(await (await sendGet('/stories/search?q=AMMONIA')).json()).toEqual({ stories: [story] });
  });

  it('returns 401 without a token', async () => {
    const { sendGet } = await createClient();
    expect((await sendGet('/stories/search?q=ammonia', null)).status).toBe(401);
  });
});
