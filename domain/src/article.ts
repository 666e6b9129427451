import { z } from 'zod';
import { categorySchema, httpUrlSchema, idSchema, timestampSchema } from './common';

/** How much of an article the server has read. */
export const readDepthSchema = z.enum(['headline', 'excerpt', 'full']);
export type ReadDepth = z.infer<typeof readDepthSchema>;

const earlierTitleSchema = z.object({ title: z.string(), replacedAt: timestampSchema });

/** `articles/{articleId}` */
export const articleSchema = z.object({
  id: idSchema,
  /** The story that the article joined, which may since have been merged; null until it is clustered. */
  storyId: idSchema.nullable(),
  outletId: idSchema,
  /** The outlet's name. */
  outlet: z.string(),
  title: z.string(),
  /** Oldest first. */
  earlierTitles: z.array(earlierTitleSchema),
  url: httpUrlSchema,
  publishedAt: timestampSchema,
  firstSeenAt: timestampSchema,
  description: z.string().nullable(),
  imageUrl: httpUrlSchema.nullable(),
  /** The section of the feed that listed the article; null for a general feed. */
  feedCategory: categorySchema.nullable(),
  /** True from when the article is stored or its title changes until a clustering run has processed it. */
  isPending: z.boolean(),
});
export type Article = z.infer<typeof articleSchema>;
