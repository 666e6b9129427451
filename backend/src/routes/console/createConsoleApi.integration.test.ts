import { describe, expect, it } from 'vitest';
import { createCampaignInput, createResponseInput } from '../../../test/campaignFixtures';
import { createConsoleClient, EDITOR_EMAIL } from '../../../test/createConsoleClient';
import { storeClusteredStory } from '../../../test/storeClusteredStory';
import { readWidgetFeed } from '../../services/widget/widgetFeed';

const OUTLET = { id: null, name: 'Harbour Post', domains: ['post.com'], isFullTextAllowed: false, isPaused: false };
const TOPIC = { id: null, name: 'Ports', category: 'business', aliases: ['port', 'docks'] };

async function sendToEveryRoute({ app }, { method, headers, body, id = 'some-id' }) {
  const paths = app.routes
    .filter((route) => route.method === method && route.path.startsWith('/api/'))
    .map(({ path }) => path.replace(/:\w+/g, id));
  const responses = await Promise.all(paths.map((path) => app.request(path, { method, headers, body })));
  return [...new Set(responses.map(({ status }) => status))].sort();
}

describe('guards', () => {
  it.each(['GET', 'POST'])('returns 401 for every %s route without a session', async (method) => {
    const headers = { 'Content-Type': 'application/json' };
    expect(await sendToEveryRoute(await createConsoleClient(), { method, headers })).toEqual([401]);
  });

  it.each([
    { name: 'a body that is not JSON', body: '{', expected: [400, 404] },
    { name: 'a body of the wrong type', body: '[1]', expected: [400, 404] },
    { name: 'an id with a slash', body: '{}', id: 'a%2Fb', expected: [400] },
    { name: 'an oversized body', body: JSON.stringify({ text: 'a'.repeat(200_000) }), expected: [413] },
  ])('refuses $name on every POST route', async ({ body, id, expected }) => {
    const client = await createConsoleClient();
    expect(await sendToEveryRoute(client, { method: 'POST', headers: client.headers, body, id })).toEqual(expected);
  });

  it('refuses a form that another origin submits', async () => {
    const client = await createConsoleClient();
    const headers = { ...client.headers, 'Content-Type': 'text/plain', Origin: 'https://other.example' };
    expect(await sendToEveryRoute(client, { method: 'POST', headers, body: '{}' })).toEqual([403]);
  });

  it.each(['/stories?view=all', `/stories?q=${'a'.repeat(201)}`, '/campaigns?state=open', '/audit-log?cursor=a/b'])(
    'refuses a malformed query (%#)',
    async (path) => {
      const { getJson } = await createConsoleClient();
      expect(await getJson(path)).toMatchObject({ code: 'invalid-argument' });
    },
  );
});

describe('audit log', () => {
  it('records the editor, the story and the earlier headline', async () => {
    const { services, sendPost, readAuditLog } = await createConsoleClient();
    const story = await storeClusteredStory(services);
    await sendPost(`/stories/${story.id}/correct`, { headline: 'Docks reopen' });
    expect(await readAuditLog()).toMatchObject([
      {
        editor: { email: EDITOR_EMAIL },
        action: 'story.correct',
        subject: { id: story.id },
        details: [`Headline: ${story.headline} → Docks reopen`],
        isConfirmed: true,
      },
    ]);
  });

  it('records each step in the life of a campaign', async () => {
    const { sendPost, readAuditLog } = await createConsoleClient();
    const { id } = await (await sendPost('/campaigns', createCampaignInput())).json();
    await sendPost(`/campaigns/${id}/update`, { revision: 1, input: createCampaignInput({ title: 'New title' }) });
    await sendPost(`/campaigns/${id}/publish`, { revision: 2 });
    const response = await (await sendPost('/campaigns/responses', createResponseInput(id))).json();
    await sendPost(`/campaigns/${id}/responses/${response.id}/withdraw`);
    await sendPost(`/campaigns/${id}/close`, { revision: 3 });
    expect((await readAuditLog()).map(({ action }) => action)).toEqual(
      ['create', 'update', 'publish', 'publishResponse', 'withdrawResponse', 'close'].map((step) => `campaign.${step}`),
    );
  });

  it('records only the switch that changed on an outlet', async () => {
    const { sendPost, readAuditLog } = await createConsoleClient();
    const outlet = await (await sendPost('/outlets', OUTLET)).json();
    await sendPost('/outlets', { ...outlet, isFullTextAllowed: true });
    expect((await readAuditLog())[1]).toMatchObject({ action: 'outlet.update', details: ['Full text: no → yes'] });
  });
});

describe('stories', () => {
  it('moves a hidden story from the top list to the hidden list', async () => {
    const { services, sendPost, getJson } = await createConsoleClient();
    const { id } = await storeClusteredStory(services);
    await sendPost(`/stories/${id}/hide`);
    expect([await getJson('/stories'), await getJson('/stories?view=hidden')]).toMatchObject([[], [{ id }]]);
  });

  it('updates the widget feed with a corrected headline', async () => {
    const { services, sendPost } = await createConsoleClient();
    const { id } = await storeClusteredStory(services);
    await sendPost(`/stories/${id}/correct`, { headline: 'Docks reopen' });
    expect((await readWidgetFeed(services)).items).toMatchObject([{ headline: 'Docks reopen' }]);
  });

  it('moves an article out of its story', async () => {
    const { services, sendPost, getJson } = await createConsoleClient();
    const { id } = await storeClusteredStory(services);
    await sendPost(`/stories/${id}/articles/leak2/move-out`);
    expect((await getJson(`/stories/${id}`)).articles.map((article) => article.id)).toEqual([
      'leak0',
      'leak1',
      'leak3',
    ]);
  });
});

describe('outlets', () => {
  it('keeps the fields that an update leaves out', async () => {
    const { sendPost, getJson } = await createConsoleClient();
    const { id } = await (await sendPost('/outlets', OUTLET)).json();
    await sendPost('/outlets', { id, isPaused: true });
    await sendPost('/outlets', { id, isFullTextAllowed: true });
    expect((await getJson('/outlets')).outlets).toEqual([{ ...OUTLET, id, isPaused: true, isFullTextAllowed: true }]);
  });
});

describe('topics', () => {
  it('keeps the id of a renamed topic', async () => {
    const { sendPost, getJson } = await createConsoleClient();
    await sendPost('/topics', TOPIC);
    const [{ id }] = await getJson('/topics');
    await sendPost('/topics', { ...TOPIC, id, name: 'Harbours' });
    expect(await getJson('/topics')).toMatchObject([{ id, name: 'Harbours' }]);
  });

  it('refuses the name of another topic', async () => {
    const { sendPost } = await createConsoleClient();
    await sendPost('/topics', TOPIC);
    expect((await sendPost('/topics', { ...TOPIC, name: ' PORTS ' })).status).toBe(409);
  });
});
