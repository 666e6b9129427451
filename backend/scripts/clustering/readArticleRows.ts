import { z } from 'zod';
import type { OutletReport } from '../../src/pipeline/clustering/outletReport';
import { readJsonLines } from '../readJsonLines';

const articleRowSchema = z.object({
  id: z.string().min(1),
  outlet: z.string(),
  title: z.string(),
  url: z.string(),
  publishedAt: z.iso.datetime({ offset: true }),
  description: z.string().nullish(),
  storyLabel: z.string().optional(),
  category: z.string().optional(),
});

/** Only training reads the labels. */
export type ArticleRow = OutletReport & { storyLabel?: string; category?: string };

export function readArticleRows(path: string): ArticleRow[] {
  return readJsonLines(path, articleRowSchema).map((row) => ({
    ...row,
    outletId: row.outlet,
    publishedAt: Date.parse(row.publishedAt),
    description: row.description ?? null,
    earlierTitles: [],
    feedCategory: null,
  }));
}
