import { MINUTE_MS, SECOND_MS } from '@elsesaid/domain';
import { DocumentReference } from 'firebase-admin/firestore';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestServices } from '../../test/createTestServices';
import { storeStory } from '../../test/fixtures';
import { publishWidgetFeed } from '../services/widget/widgetFeed';
import { createWidgetApp } from './widgetFunctions';

async function startWidgetApp(stories = [{}]) {
  const services = createTestServices();
  await Promise.all(stories.map((story) => storeStory(services, story)));
  await publishWidgetFeed(services);
  const app = createWidgetApp(() => services);
  const requestFeed = () => app.request('/widget-feed');
  return { services, requestFeed, readItems: async () => (await (await requestFeed()).json()).items };
}

function spyOnReads() {
  const readSpy = vi.spyOn(DocumentReference.prototype, 'get');
  onTestFinished(() => readSpy.mockRestore());
  return readSpy;
}

describe('GET /widget-feed', () => {
  it('lists the five highest-ranked listed stories', async () => {
    const stories = [1, 2, 3, 4, 5, 6, 7].map((rank) => ({
      id: `story${rank}`,
      rankScore: rank,
      isListed: rank !== 6,
    }));
    const { readItems } = await startWidgetApp(stories);

    expect((await readItems()).map(({ storyId }) => storyId)).toEqual([
      'story7',
      'story5',
      'story4',
      'story3',
      'story2',
    ]);
  });

  it('holds only the id, headline and source count', async () => {
    const { readItems } = await startWidgetApp([{ headline: 'Rates held', sourceCount: 4 }]);
    expect(await readItems()).toEqual([{ storyId: 'story1', headline: 'Rates held', sourceCount: 4 }]);
  });

  it('is empty before the first publication', async () => {
    const services = createTestServices();
    const response = await createWidgetApp(() => services).request('/widget-feed');
    expect(await response.json()).toEqual({ items: [] });
  });

  it.each(['a', '漢', '"', '👩‍🔬'])('stays under 2 KB with the longest ids and headlines of %s', async (character) => {
    const stories = [1, 2, 3, 4, 5].map((digit) => ({
      id: String(digit).repeat(128),
      headline: character.repeat(500),
    }));
    const { requestFeed } = await startWidgetApp(stories);

    const body = await (await requestFeed()).text();
    expect(Buffer.byteLength(body)).toBeLessThan(2000);
    expect(JSON.parse(body).items[0].headline.replaceAll(character, '')).toBe('…');
  });

  it('may be cached only until the instance reads again', async () => {
    const { services, requestFeed } = await startWidgetApp();
    await requestFeed();
    services.advanceTime(45 * SECOND_MS);

    expect((await requestFeed()).headers.get('Cache-Control')).toBe('public, max-age=15');
  });

  it('reads one document for all requests of a minute', async () => {
    const { services, requestFeed } = await startWidgetApp();
    const readSpy = spyOnReads();

    await Promise.all(Array.from({ length: 50 }, requestFeed));
    services.advanceTime(MINUTE_MS - 1);
    await requestFeed();
    expect(readSpy).toHaveBeenCalledTimes(1);
  });

  it('drops a hidden story within a minute of the next publication', async () => {
    const { services, readItems } = await startWidgetApp();
    await readItems();
    await storeStory(services, { status: 'hidden', isListed: false });
    await publishWidgetFeed(services);
    services.advanceTime(MINUTE_MS);

    expect(await readItems()).toEqual([]);
  });

  it('answers a failed read with an error, and recovers a minute later', async () => {
    const { services, requestFeed } = await startWidgetApp();
    spyOnReads().mockRejectedValueOnce(new Error('Firestore is unavailable'));

    expect((await requestFeed()).status).toBe(500);
    services.advanceTime(MINUTE_MS);
    expect((await requestFeed()).status).toBe(200);
  });
});
