import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from './createTestServices';

export function createUserFixture(overrides = {}) {
  return {
    id: 'ada',
    email: 'ada@example.test',
    createdAt: TEST_START_TIME,
    tier: 'free',
    proExpiresAt: null,
    proWillRenew: false,
    purchaseAccountToken: randomUUID(),
    pushToken: null,
    pushPlatform: null,
    notifyFollowed: false,
    lastReviewPromptAt: null,
    ...overrides,
  };
}

export function createStoryFixture(overrides = {}) {
  return {
    id: 'story1',
    headline: 'Chemical leak forces evacuation of Port Aldern docks',
    category: 'world',
    sourceCount: 3,
    independentReportCount: 3,
    firstSeenAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
    status: 'clustering',
    isListed: true,
    rankScore: 1,
    mergedIntoId: null,
    imageUrl: null,
    topicIds: [],
    cardOutlets: [{ id: 'northwire', name: 'Northwire' }],
    firstPublishedAt: TEST_START_TIME,
    coverageCounts: [1, 0, 0, 0, 1, 0, 0, 0, 0, 1],
    correctedAt: null,
    ...overrides,
  };
}

export async function storeUser({ firestore }, overrides = {}) {
  const user = createUserFixture(overrides);
  await firestore.doc(`users/${user.id}`).set(user);
  return user;
}

export async function storeStory({ firestore }, overrides = {}) {
  const story = createStoryFixture(overrides);
  await firestore.doc(`stories/${story.id}`).set(story);
  return story;
}
