import { HOUR_MS, splitSearchWords } from '@elsesaid/domain';
import { z } from 'zod';
import { readJsonLines } from '../../../backend/scripts/readJsonLines';
import { computeShortHash } from '../../../backend/src/pipeline/feeds/computeShortHash';
import { MAX_ITEM_AGE_MS } from '../../../backend/src/pipeline/feeds/itemChanges';
import type { NewsSite } from './newsSite';

const STORY_SPREAD_MS = 12 * HOUR_MS;
const MAX_STORY_DURATION_MS = 24 * HOUR_MS;

const articleRowSchema = z.object({
  outlet: z.string().min(1),
  title: z.string(),
  url: z.string(),
  publishedAt: z.string().transform(Date.parse).pipe(z.number()).nullish(),
  description: z.string().nullish(),
  body: z.string().nullish(),
});
type ArticleRow = z.infer<typeof articleRowSchema>;
type DatedRow = ArticleRow & { publishedAt: number };

const rowSchema = z.union([z.object({ articles: z.array(articleRowSchema) }), articleRowSchema]);

/** Moves `rows` together so that the newest, and any undated one, is published at `endTime`. */
function moveRows(rows: ArticleRow[], endTime: number): DatedRow[] {
  const newestTime = rows.reduce((time, { publishedAt }) => Math.max(time, publishedAt ?? 0), 0);
  return rows.map((row) => ({ ...row, publishedAt: endTime - newestTime + (row.publishedAt ?? newestTime) }));
}

function readRecentRows(path: string, now: number): DatedRow[] {
  const rows = readJsonLines(path, rowSchema);
  const stories = rows.filter((row) => 'articles' in row);
  // The stories of a data set may lie years apart, so each is moved by itself.
  const storyRows = stories.flatMap(({ articles }, index) => {
    const endTime = now - Math.round((index / stories.length) * STORY_SPREAD_MS);
    const startTime = endTime - MAX_STORY_DURATION_MS;
    return moveRows(articles, endTime).map((row) => ({ ...row, publishedAt: Math.max(row.publishedAt, startTime) }));
  });
  const articleRows = moveRows(
    rows.filter((row) => 'title' in row),
    now,
  );
  return [...storyRows, ...articleRows.filter(({ publishedAt }) => now - publishedAt < MAX_ITEM_AGE_MS)];
}

/** Builds one site per outlet from a file in the input format of `analyze-stories` or `cluster-articles`. */
export function createReplaySites(path: string, now: number): NewsSite[] {
  const sites = new Map<string, NewsSite>();
  for (const { outlet, title, url, publishedAt, description, body } of readRecentRows(path, now)) {
    const slug = splitSearchWords(outlet).join('-');
    const id = /^[a-z0-9-]{1,60}$/.test(slug) ? slug : computeShortHash(outlet);
    const site = sites.get(id) ?? { id, name: outlet, pages: [] };
    sites.set(id, site);
    // The original path stays, because it tells the section and whether the article is opinion.
    const originalSegments = URL.canParse(url) ? new URL(url).pathname.split('/').filter(Boolean) : [];
    site.pages.push({
      path: [...originalSegments, computeShortHash(url, title)].join('/'),
      category: null,
      title,
      description: description ?? undefined,
      paragraphs: body?.split(/\n+/),
      publishedAt,
    });
  }
  return [...sites.values()];
}
