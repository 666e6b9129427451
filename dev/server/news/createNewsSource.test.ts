import { HOUR_MS } from '@elsesaid/domain';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { extractArticleText } from '../../../backend/src/pipeline/articleText/extractArticleText';
import { parseFeed } from '../../../backend/src/pipeline/feeds/parseFeed';
import { SAMPLE_EVENTS } from '../../sampleNews';
import { createNewsSource } from './createNewsSource';

const BASE_URL = 'http://news.example';
const SAMPLE_ARTICLES = SAMPLE_EVENTS.flatMap(({ articles }) => articles);

async function readItems({ app, outlets }, headers = {}) {
  const feedUrls = outlets.flatMap(({ feeds }) => feeds.map(({ url }) => url));
  const readFeed = async (url) => parseFeed(await (await app.request(url, { headers })).text(), url);
  return (await Promise.all(feedUrls.map(readFeed))).flat();
}

const readPage = async ({ app }, item) => extractArticleText(await (await app.request(item.url)).text(), item);

describe('sample news', () => {
  const source = createNewsSource({ baseUrl: BASE_URL });
  const LATER_FETCH = { 'if-none-match': '"earlier"' };

  it.each([
    {
      name: 'earlier titles on a first fetch',
      headers: {},
      getTitle: (article) => article.earlierTitle ?? article.title,
    },
    { name: 'current titles on a later fetch', headers: LATER_FETCH, getTitle: (article) => article.title },
  ])('lists $name', async ({ headers, getTitle }) => {
    const items = await readItems(source, headers);
    expect(items.map(({ title }) => title).sort()).toEqual(SAMPLE_ARTICLES.map(getTitle).sort());
  });

  it('answers 304 for an unchanged feed', async () => {
    const { url } = source.outlets[0].feeds[0];
    const etag = (await source.app.request(url, { headers: LATER_FETCH })).headers.get('etag');
    expect((await source.app.request(url, { headers: { 'if-none-match': etag } })).status).toBe(304);
  });

  it('serves a teaser, which is not read, for an article without paragraphs', async () => {
    const { slug } = SAMPLE_ARTICLES.find(({ paragraphs }) => !paragraphs);
    const item = (await readItems(source)).find(({ url }) => url.endsWith(`/${slug}`));
    expect(await readPage(source, item)).toBeNull();
  });
});

describe('replay', () => {
  const ARTICLE = { outlet: 'Harbour Post', title: 'Docks close', url: 'https://post.example/world/docks' };

  function createReplaySource(rows) {
    const directory = mkdtempSync(join(tmpdir(), 'elsesaid-replay-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const replayPath = join(directory, 'rows.jsonl');
    writeFileSync(replayPath, rows.map((row) => JSON.stringify(row)).join('\n'));
    return createNewsSource({ baseUrl: BASE_URL, replayPath });
  }

  it('moves the last 48 hours of a list of articles to now', async () => {
    const times = ['2020-01-01T12:00:00Z', '2020-03-01T09:00:00Z', '2020-03-01T12:00:00Z'];
    const source = createReplaySource(times.map((publishedAt) => ({ ...ARTICLE, title: publishedAt, publishedAt })));
    const ageHours = (await readItems(source)).map(({ publishedAt }) =>
      Math.round((Date.now() - publishedAt) / HOUR_MS),
    );
    expect(ageHours).toEqual([0, 3]);
  });

  it("serves the body of a story's article as its page", async () => {
    const body = 'The docks close at <noon> today.\n\nFerries & tugs stay in port.';
    const source = createReplaySource([{ storyId: 'docks', articles: [{ ...ARTICLE, body }] }]);
    const [item] = await readItems(source);
    expect((await readPage(source, item)).body).toBe(body);
  });

  it('names the line of an invalid row', () => {
    expect(() => createReplaySource([ARTICLE, { title: 1 }])).toThrow('rows.jsonl:2');
  });
});
