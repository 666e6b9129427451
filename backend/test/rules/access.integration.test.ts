import { describe, expect, it } from 'vitest';
import { createStoryFixture, createUserFixture } from '../fixtures';
import { createRulesEnvironment, isAllowed } from './rulesEnvironment';

const { clients, storeDocuments } = await createRulesEnvironment();

async function listAllowedClients(runOperation) {
  const results = await Promise.all(Object.values(clients).map((client) => isAllowed(runOperation(client))));
  return Object.keys(clients).filter((_, index) => results[index]);
}

const SIGNED_IN = ['owner', 'otherUser'];
const SERVER_ONLY_COLLECTIONS = [
  'accountDeletions',
  'analyses',
  'articles',
  'articleTexts',
  'auditLog',
  'clusterIndex',
  'clusterIndexSegments',
  'feeds',
  'hostSchedules',
  'jobRuns',
  'purchases',
  'rateLimits',
  'reports',
  'robotsFiles',
  'signInCodes',
  'storyAlerts',
  'storyRecords',
  'users/ada/alertLogs',
  'widgetFeed',
];
const DOCUMENTS = [
  { path: 'users/ada', data: createUserFixture({ tier: 'pro' }), readers: ['owner'] },
  { path: 'users/ada/savedStories/listed', readers: ['owner'] },
  { path: 'users/ada/follows/privacy', readers: ['owner'] },
  { path: 'users/ada/counters/follows', readers: ['owner'] },
  { path: 'users/ada/activities/active', readers: ['owner'] },
  { path: 'stories/listed', data: createStoryFixture(), readers: SIGNED_IN },
  { path: 'stories/hidden', data: createStoryFixture({ status: 'hidden', isListed: false }), readers: [] },
  { path: 'storyOutlets/listed', readers: SIGNED_IN },
  { path: 'storyOutlets/hidden', readers: [] },
  { path: 'topics/privacy', readers: SIGNED_IN },
  { path: 'outlets/northwire', readers: SIGNED_IN },
  { path: 'responses/first', readers: SIGNED_IN },
  { path: 'campaigns/active', data: { state: 'active' }, readers: SIGNED_IN },
  { path: 'campaigns/closed', data: { state: 'closed' }, readers: SIGNED_IN },
  { path: 'campaigns/draft', data: { state: 'draft' }, readers: [] },
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({ path: `${name}/listed`, readers: [] })),
];

function storeWithParents(path) {
  const paths = [path, 'users/ada', path.replace('storyOutlets', 'stories')];
  const documents = DOCUMENTS.filter((document) => paths.includes(document.path));
  return storeDocuments(
    Object.fromEntries(documents.map((document) => [document.path, document.data ?? { count: 1 }])),
  );
}

describe.each(DOCUMENTS)('$path', ({ path, readers }) => {
  it(`is readable by ${readers.join(' and ') || 'no client'}`, async () => {
    await storeWithParents(path);
    expect(await listAllowedClients((client) => client.doc(path).get())).toEqual(readers);
  });

  it('takes no arbitrary write from any client', async () => {
    await storeWithParents(path);
    const allowedClients = await Promise.all([
      listAllowedClients((client) => client.doc(path).update({ count: 2 })),
      listAllowedClients((client) => client.doc(`${path}-new`).set({ count: 1 })),
      listAllowedClients((client) => client.doc(path).delete()),
    ]);
    expect(allowedClients.flat()).toEqual([]);
  });
});

describe('queries', () => {
  const queryListedStories = (client) => client.collection('stories').where('isListed', '==', true);

  it.each([
    {
      name: 'a page of listed stories',
      createQuery: (client) => queryListedStories(client).limit(20),
      expected: SIGNED_IN,
    },
    { name: 'listed stories without a limit', createQuery: queryListedStories, expected: [] },
    {
      name: 'stories including hidden ones',
      createQuery: (client) => client.collection('stories').limit(20),
      expected: [],
    },
    {
      name: 'active campaigns',
      createQuery: (client) => client.collection('campaigns').where('state', '==', 'active'),
      expected: SIGNED_IN,
    },
    { name: 'campaigns including drafts', createQuery: (client) => client.collection('campaigns'), expected: [] },
    { name: 'all users', createQuery: (client) => client.collection('users'), expected: [] },
    { name: 'every user’s activities', createQuery: (client) => client.collectionGroup('activities'), expected: [] },
  ])('$name', async ({ createQuery, expected }) => {
    expect(await listAllowedClients((client) => createQuery(client).get())).toEqual(expected);
  });
});

describe('updating users/ada', () => {
  it.each([
    { changes: { pushToken: 'token', pushPlatform: 'ios' }, expected: [] },
    { changes: { notifyFollowed: true }, expected: ['owner'] },
    { changes: { lastReviewPromptAt: 1 }, expected: ['owner'] },
    { changes: { notifyFollowed: 'yes' }, expected: [] },
    { changes: { tier: 'pro' }, expected: [] },
    { changes: { proExpiresAt: 4102444800000 }, expected: [] },
    { changes: { email: 'bob@example.test' }, expected: [] },
    { changes: { purchaseAccountToken: 'borrowed' }, expected: [] },
    { changes: { isEditor: true }, expected: [] },
  ])('with $changes is allowed for $expected', async ({ changes, expected }) => {
    await storeDocuments({ 'users/ada': createUserFixture() });
    expect(await listAllowedClients((client) => client.doc('users/ada').update(changes))).toEqual(expected);
  });

  it('cannot recreate a deleted user', async () => {
    expect(await listAllowedClients((client) => client.doc('users/ada').set(createUserFixture()))).toEqual([]);
  });
});
