import { LIBRARY_LIMITS } from '@elsesaid/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { fetchLibrary, sendLibraryChange } from '../../api/library';
import { loadUserStores, resetUserStores } from '../createUserStore';
import { dismissToast, useToastStore } from '../toastStore';
import { setActiveUserId } from '../userStorage';
import { EMPTY_LIBRARY } from './libraryChanges';
import { useLibraryStore } from './libraryStore';
import { changeLibrary, flushLibrary, syncLibrary } from './librarySync';

jest.mock('../../api/library', () => ({ fetchLibrary: jest.fn(), sendLibraryChange: jest.fn() }));

const createFollow = (topicId) => ({ userId: 'ada', topicId, createdAt: 1 });
const follow = (id) => changeLibrary({ collection: 'follows', id, document: createFollow(id) });
const unfollow = (id) => changeLibrary({ collection: 'follows', id, document: null });
const getVisibleIds = () => Object.keys(useLibraryStore.getState().visible.follows).sort();
const createTopicIds = (count) => Array.from({ length: count }, (_, index) => `other${index}`);

async function launchApp(userId = 'ada') {
  setActiveUserId(null);
  resetUserStores();
  await flushLibrary();
  setActiveUserId(userId);
  await loadUserStores();
}

/** Starts the app against a server that holds `topicIds`. A `lossy` connection delivers requests but no responses. */
async function startServer(topicIds = []) {
  const server = { topicIds: new Set(topicIds), connection: 'online', limitRefusalCount: 0 };
  sendLibraryChange.mockReset().mockImplementation(async (_userId, { id, document }) => {
    if (server.connection === 'offline') throw new Error('Offline');
    if (document && !server.topicIds.has(id) && server.topicIds.size >= LIBRARY_LIMITS.follows) {
      server.limitRefusalCount += 1;
      return 'limitReached';
    }
    if (document) server.topicIds.add(id);
    else server.topicIds.delete(id);
    if (server.connection === 'lossy') throw new Error('Timeout');
    return 'applied';
  });
  fetchLibrary.mockImplementation(async () => {
    if (server.connection !== 'online') throw new Error('Offline');
    return { savedStories: {}, follows: Object.fromEntries([...server.topicIds].map((id) => [id, createFollow(id)])) };
  });
  dismissToast();
  await AsyncStorage.clear();
  await launchApp();
  await syncLibrary('ada');
  return server;
}

describe('the library queue', () => {
  it('keeps an offline change across a restart', async () => {
    const server = await startServer();
    server.connection = 'offline';
    follow('energy');
    await launchApp();
    expect(getVisibleIds()).toEqual(['energy']);
  });

  it('sends offline changes in order', async () => {
    const server = await startServer(['space']);
    server.connection = 'offline';
    follow('energy');
    unfollow('space');
    follow('climate');
    server.connection = 'online';
    await flushLibrary();
    expect(sendLibraryChange.mock.calls.map(([, { id }]) => id)).toEqual(['energy', 'space', 'climate']);
  });

  it('does not make an empty flush wait for a stalled fetch', async () => {
    await startServer();
    let resolveFetch;
    fetchLibrary.mockReturnValueOnce(new Promise((resolve) => (resolveFetch = resolve)));
    const sync = syncLibrary('ada');
    await expect(flushLibrary()).resolves.toBeUndefined();
    resolveFetch(EMPTY_LIBRARY);
    await sync;
  });

  it('rolls back a refused change with a message', async () => {
    await startServer();
    sendLibraryChange.mockResolvedValueOnce('refused');
    follow('energy');
    await flushLibrary();
    expect(getVisibleIds()).toEqual([]);
    expect(useToastStore.getState().toast.message).toContain('we undid it');
  });

  it('rolls back a follow when another device has reached the limit', async () => {
    const server = await startServer();
    server.topicIds = new Set(createTopicIds(50));
    follow('energy');
    await flushLibrary();
    expect(getVisibleIds()).toEqual([]);
    expect(useToastStore.getState().toast.message).toContain('Limit reached');
  });

  it('keeps the library after a failed refresh', async () => {
    const server = await startServer(['energy']);
    server.connection = 'offline';
    await expect(syncLibrary('ada')).rejects.toThrow('Offline');
    expect(getVisibleIds()).toEqual(['energy']);
  });

  it('keeps a change that is made during a refresh', async () => {
    const server = await startServer();
    fetchLibrary.mockImplementationOnce(async () => {
      server.connection = 'offline';
      follow('energy');
      return { savedStories: {}, follows: {} };
    });
    await syncLibrary('ada');
    expect(getVisibleIds()).toEqual(['energy']);
  });

  it('discards a response that arrives after another user has signed in', async () => {
    await startServer();
    fetchLibrary.mockImplementationOnce(async () => {
      setActiveUserId('bob');
      return { savedStories: {}, follows: { energy: createFollow('energy') } };
    });
    await syncLibrary('ada');
    expect(getVisibleIds()).toEqual([]);
  });

  it('drops a corrupt stored document and keeps the others', async () => {
    await startServer(['energy', 'space']);
    const key = (await AsyncStorage.getAllKeys()).find((name) => name.endsWith('/energy'));
    await AsyncStorage.setItem(key, '{"collection":');
    await launchApp();
    expect(getVisibleIds()).toEqual(['space']);
  });

  it('drops a corrupt pending change and keeps the others', async () => {
    const server = await startServer();
    server.connection = 'offline';
    follow('energy');
    const key = (await AsyncStorage.getAllKeys()).find((name) => name.endsWith('/pendingChanges'));
    await AsyncStorage.setItem(key, JSON.stringify([{ id: 7 }, ...JSON.parse(await AsyncStorage.getItem(key))]));
    await launchApp();
    expect(getVisibleIds()).toEqual(['energy']);
  });
});

describe('the library queue under any sequence of taps, outages and restarts', () => {
  const TOPIC_IDS = ['a', 'b', 'c', 'd'];
  const stepsArbitrary = fc.array(
    fc.oneof(
      { weight: 4, arbitrary: fc.record({ toggledId: fc.constantFrom(...TOPIC_IDS) }) },
      { weight: 1, arbitrary: fc.record({ connection: fc.constantFrom('online', 'offline', 'lossy') }) },
      { weight: 2, arbitrary: fc.record({ event: fc.constantFrom('restart', 'sync', 'yield') }) },
    ),
    { maxLength: 40, size: 'max' },
  );

  /** Checks `assertOutcome` after each generated sequence, with room for two more follows. */
  function checkProperty(assertOutcome) {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const expectedIds = new Set(createTopicIds(LIBRARY_LIMITS.follows - 2));
      const server = await startServer([...expectedIds]);
      for (const { toggledId, connection, event } of steps) {
        if (connection) server.connection = connection;
        else if (event === 'restart') await launchApp();
        else if (event === 'sync') await syncLibrary('ada').catch(() => undefined);
        else if (event === 'yield') await Promise.resolve();
        else if (expectedIds.delete(toggledId)) unfollow(toggledId);
        else if (follow(toggledId)) expectedIds.add(toggledId);
      }
      await assertOutcome({ server, expectedIds: [...expectedIds].sort() });
      setActiveUserId(null);
    });
    return fc.assert(property, { seed: 20270111, numRuns: 100 });
  }

  it('shows what the user chose', () =>
    checkProperty(({ expectedIds }) => expect(getVisibleIds()).toEqual(expectedIds)));

  it('leaves the server with what the user chose', () =>
    checkProperty(async ({ server, expectedIds }) => {
      server.connection = 'online';
      await flushLibrary();
      expect([[...server.topicIds].sort(), server.limitRefusalCount]).toEqual([expectedIds, 0]);
    }));

  it('holds at most two changes per document', () =>
    checkProperty(() => {
      const { pendingChanges } = useLibraryStore.getState();
      const counts = TOPIC_IDS.map((topicId) => pendingChanges.filter(({ id }) => id === topicId).length);
      expect(Math.max(...counts)).toBeLessThanOrEqual(2);
    }));
});
