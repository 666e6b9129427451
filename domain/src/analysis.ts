import { z } from 'zod';
import { readDepthSchema } from './article';
import { httpUrlSchema, idSchema, textRangeSchema, timestampSchema } from './common';

export const MAX_SUMMARY_WORD_COUNT = 90;
export const MAX_MISSING_FACT_COUNT = 5;
export const MAX_SENTENCES_PER_ARTICLE = 3;

export const FRAMINGS = ['neutral', 'sympathetic', 'critical', 'alarmist', 'dismissive'] as const;
export const framingSchema = z.enum(FRAMINGS);
export type Framing = z.infer<typeof framingSchema>;

export const FRAMING_LABELS: Record<Framing, string> = {
  neutral: 'Neutral',
  sympathetic: 'Sympathetic',
  critical: 'Critical',
  alarmist: 'Alarmist',
  dismissive: 'Dismissive',
};

/** Verbatim text from one article. */
export const passageSchema = z.object({
  outletId: idSchema,
  articleUrl: httpUrlSchema,
  text: z.string().min(1),
  /** The words of `text` that carry the claim. */
  highlights: z.array(textRangeSchema),
});
export type Passage = z.infer<typeof passageSchema>;

export const citedSentenceSchema = z.object({
  text: z.string().min(1),
  /** One per outlet; a widely covered story keeps only the first few. */
  passages: z.array(passageSchema).min(1),
  /** Every outlet that reports the sentence, with or without a stored passage. */
  reportingOutletCount: z.number().int().positive(),
});
export type CitedSentence = z.infer<typeof citedSentenceSchema>;

export const outletFrameSchema = z.object({
  outletId: idSchema,
  /** The outlet's name. */
  outlet: z.string(),
  headline: z.string(),
  articleUrl: httpUrlSchema,
  publishedAt: timestampSchema,
  quote: z.string().nullable(),
  speaker: z.string().nullable(),
  framing: framingSchema,
  /** The words of `headline` that earn a label other than neutral. */
  framingHighlights: z.array(textRangeSchema),
  isOpinion: z.boolean(),
  readDepth: readDepthSchema,
});
export type OutletFrame = z.infer<typeof outletFrameSchema>;

/** How one outlet covers one fact, with the grounds for saying so. */
export const outletCoverageSchema = z.discriminatedUnion('status', [
  // `passage` is null beyond the first few outlets of a widely covered story.
  z.object({ status: z.literal('reported'), outletId: idSchema, passage: passageSchema.nullable() }),
  z.object({ status: z.literal('omitted'), outletId: idSchema, wordCount: z.number().int(), readAt: timestampSchema }),
  z.object({ status: z.literal('predatesFact'), outletId: idSchema, publishedAt: timestampSchema }),
  z.object({
    status: z.literal('unverified'),
    outletId: idSchema,
    reason: z.enum(['partialText', 'opinion', 'unsure']),
  }),
]);
export type OutletCoverage = z.infer<typeof outletCoverageSchema>;
export type CoverageStatus = OutletCoverage['status'];

export const missingFactSchema = z.object({
  /** Derived from the text of `fact`, so it is the same in a later analysis. */
  id: idSchema,
  fact: z.string().min(1),
  /** Outlet ids. */
  reportedBy: z.array(idSchema).min(1),
  omittedBy: z.array(idSchema).min(1),
  evidenceUrl: httpUrlSchema,
  /** One entry per analysed outlet. */
  coverage: z.array(outletCoverageSchema),
});
export type MissingFact = z.infer<typeof missingFactSchema>;

export const figureValueSchema = z.object({
  amount: z.number(),
  /** The amount as the reports write it, such as "$4.2 billion". */
  text: z.string(),
  passages: z.array(passageSchema).min(1),
  firstPublishedAt: timestampSchema,
  lastPublishedAt: timestampSchema,
});
export type FigureValue = z.infer<typeof figureValueSchema>;

export const figureDifferenceSchema = z.object({
  quantity: z.string().min(1),
  values: z.array(figureValueSchema).min(2),
});
export type FigureDifference = z.infer<typeof figureDifferenceSchema>;

export const analysisSchema = z.object({
  storyId: idSchema,
  summary: z.array(citedSentenceSchema),
  /** Paragraphs of sentences that continue from the summary. */
  fullStory: z.array(z.array(citedSentenceSchema).min(1)),
  frames: z.array(outletFrameSchema),
  missingFacts: z.array(missingFactSchema).max(MAX_MISSING_FACT_COUNT),
  figures: z.array(figureDifferenceSchema),
  sourceCount: z.number().int().positive(),
  generatedAt: timestampSchema,
  model: z.string(),
});
export type Analysis = z.infer<typeof analysisSchema>;
