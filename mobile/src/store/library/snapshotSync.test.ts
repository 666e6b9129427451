import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '../../api/apiError';
import { fetchComparison, fetchStory } from '../../api/stories';
import { loadUserStores, resetUserStores } from '../createUserStore';
import { setActiveUserId } from '../userStorage';
import { updateLibrary } from './libraryStore';
import { createSavedStory, getSavedStories } from './savedStories';
import { readSnapshot } from './snapshotStorage';
import { syncSnapshots } from './snapshotSync';

jest.mock('../../api/library', () => ({ sendLibraryChange: async () => 'applied', updateSavedStory: async () => {} }));
jest.mock('../../api/stories', () => ({
  fetchStory: jest.fn(),
  fetchStoryOutlets: async () => [],
  fetchComparison: jest.fn(),
}));
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const ONE_HOUR_MS = 3_600_000;

function createStory(id, overrides = {}) {
  const times = { firstSeenAt: Date.now(), updatedAt: Date.now(), firstPublishedAt: Date.now(), correctedAt: null };
  const counts = { sourceCount: 3, independentReportCount: 3, rankScore: 1, coverageCounts: [] };
  const listing = { category: 'world', status: 'analysed', isListed: true, mergedIntoId: null, topicIds: [] };
  return {
    id,
    headline: 'Docks close',
    imageUrl: null,
    cardOutlets: [],
    ...times,
    ...counts,
    ...listing,
    ...overrides,
  };
}

function createComparison(storyId, headline = 'Docks close') {
  const outlet = { outletId: 'northwire', outlet: 'Northwire', articleUrl: 'https://northwire.example/docks' };
  return { storyId, analysis: null, headlines: [{ ...outlet, headline, publishedAt: 1, edits: [] }] };
}

/** Later ids are newer saves. */
function setSavedStories(storyIds) {
  const entries = storyIds.map((id, index) => [id, createSavedStory('ada', createStory(id), index + 1)]);
  updateLibrary(() => ({ confirmed: { follows: {}, savedStories: Object.fromEntries(entries) } }));
}

beforeEach(async () => {
  setActiveUserId(null);
  resetUserStores();
  await AsyncStorage.clear();
  setActiveUserId('ada');
  await loadUserStores();
  fetchStory.mockReset().mockImplementation(async (id) => ({ status: 'found', story: createStory(id) }));
  fetchComparison.mockReset().mockImplementation(async (id) => createComparison(id));
  setSavedStories(['docks']);
});

describe('syncSnapshots', () => {
  it('stores the comparison for a subscriber', async () => {
    await syncSnapshots('ada', true);
    expect((await readSnapshot('ada', 'docks')).comparison).toEqual(createComparison('docks'));
  });

  it('requests no comparison for a free user', async () => {
    await syncSnapshots('ada', false);
    expect(fetchComparison).not.toHaveBeenCalled();
  });

  it('erases the comparison when Pro access ends offline', async () => {
    await syncSnapshots('ada', true);
    fetchStory.mockRejectedValue(new ApiError('offline', 'Offline'));
    await syncSnapshots('ada', false);
    expect(await readSnapshot('ada', 'docks')).toMatchObject({ story: { id: 'docks' }, comparison: null });
  });

  it('does not fetch a fresh snapshot again', async () => {
    await syncSnapshots('ada', true);
    await syncSnapshots('ada', true);
    expect(fetchStory).toHaveBeenCalledTimes(1);
  });

  it('keeps a stale snapshot when its refresh fails', async () => {
    await syncSnapshots('ada', true);
    jest.advanceTimersByTime(ONE_HOUR_MS);
    fetchComparison.mockRejectedValue(new ApiError('internal', 'Outage'));
    await syncSnapshots('ada', true);
    expect((await readSnapshot('ada', 'docks')).comparison).not.toBeNull();
  });

  it('stores the free part of a story whose comparison cannot be fetched', async () => {
    fetchComparison.mockRejectedValue(new ApiError('internal', 'Outage'));
    await syncSnapshots('ada', true);
    expect(await readSnapshot('ada', 'docks')).toMatchObject({ story: { id: 'docks' }, comparison: null });
  });

  it('updates the source count in the list', async () => {
    fetchStory.mockResolvedValue({ status: 'found', story: createStory('docks', { sourceCount: 7 }) });
    await syncSnapshots('ada', false);
    expect(getSavedStories().docks.sourceCount).toBe(7);
  });

  it('moves a save to the surviving story with its date', async () => {
    fetchStory.mockResolvedValue({ status: 'found', story: createStory('survivor') });
    await syncSnapshots('ada', false);
    expect(Object.values(getSavedStories())).toMatchObject([{ storyId: 'survivor', savedAt: 1 }]);
  });

  it('erases the content of a withdrawn story', async () => {
    await syncSnapshots('ada', true);
    jest.advanceTimersByTime(ONE_HOUR_MS);
    fetchStory.mockResolvedValue({ status: 'withdrawn' });
    await syncSnapshots('ada', true);
    expect(await readSnapshot('ada', 'docks')).toMatchObject({ story: null, comparison: null });
  });

  it('erases the snapshot of a removed story', async () => {
    await syncSnapshots('ada', true);
    setSavedStories([]);
    await syncSnapshots('ada', true);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('docks'))).toEqual([]);
  });

  it('fetches a corrupt snapshot again', async () => {
    await syncSnapshots('ada', false);
    await AsyncStorage.setItem('user:ada:library/v1/snapshots/docks', '{');
    expect(await readSnapshot('ada', 'docks')).toBeNull();
    await syncSnapshots('ada', false);
    expect(await readSnapshot('ada', 'docks')).not.toBeNull();
  });

  it('keeps comparisons only for the newest saves when storage runs short', async () => {
    const storyIds = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
    setSavedStories(storyIds);
    fetchComparison.mockImplementation(async (id) => createComparison(id, 'x'.repeat(500_000)));
    await syncSnapshots('ada', true);
    const snapshots = await Promise.all(storyIds.map((id) => readSnapshot('ada', id)));
    expect(snapshots.flatMap(({ comparison }) => comparison?.storyId ?? [])).toEqual(['c', 'd', 'e', 'f', 'g']);
  });
});
