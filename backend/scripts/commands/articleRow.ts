import type { ReadDepth } from '@elsesaid/domain';
import { z } from 'zod';
import type { SourceArticle } from '../../src/pipeline/analysis/analyzer';
import { countWords } from '../../src/pipeline/analysis/text/parseSentences';

/** An input file has no page to inspect for a paywall, so a body this long is taken to be whole. */
const MIN_FULL_WORD_COUNT = 150;

export const articleRowSchema = z.object({
  outlet: z.string().min(1),
  title: z.string(),
  url: z.string(),
  publishedAt: z.iso.datetime({ offset: true }).nullish(),
  description: z.string().nullish(),
  body: z.string().nullish(),
});
type ArticleRow = z.infer<typeof articleRowSchema>;

export const storyRowSchema = z.object({ storyId: z.string(), articles: z.array(articleRowSchema).min(1) });

function getReadDepth({ body, description }: ArticleRow): ReadDepth {
  if (countWords(body ?? '') >= MIN_FULL_WORD_COUNT) return 'full';
  return body || description ? 'excerpt' : 'headline';
}

/** The outlet's name serves as its id, and an undated article gets the time 0. */
export function toSourceArticle(row: ArticleRow, index: number): SourceArticle {
  const { outlet, title, url } = row;
  const publishedAt = row.publishedAt ? Date.parse(row.publishedAt) : 0;
  return {
    id: `article${index}`,
    outletId: outlet,
    outlet,
    title,
    url,
    publishedAt,
    description: row.description ?? null,
    body: row.body ?? null,
    readDepth: getReadDepth(row),
    readAt: publishedAt,
  };
}
