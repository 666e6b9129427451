import { framingSchema } from '@elsesaid/domain';
import { z } from 'zod';

const textSchema = z.string().min(1);

const draftPassageSchema = z.object({
  articleId: z.string(),
  /** Copied verbatim from the article. */
  text: textSchema,
});
export type DraftPassage = z.infer<typeof draftPassageSchema>;

/** A sentence and the passages that support it. One passage is enough, because the verifier finds the others. */
const draftClaimSchema = z.object({ text: textSchema, passages: z.array(draftPassageSchema) });
export type DraftClaim = z.infer<typeof draftClaimSchema>;

const draftFrameSchema = z.object({
  /** Only the frame of an outlet's earliest article is used. */
  articleId: z.string(),
  /** Verbatim, without its quotation marks. */
  quote: textSchema.nullable(),
  speaker: textSchema.nullable(),
  framing: framingSchema,
  /** The words of the title that earn a label other than neutral. */
  framingPhrases: z.array(textSchema),
  isOpinion: z.boolean(),
});
export type DraftFrame = z.infer<typeof draftFrameSchema>;

const draftMissingFactSchema = draftClaimSchema.extend({ omittingArticleIds: z.array(z.string()) });
export type DraftMissingFact = z.infer<typeof draftMissingFactSchema>;

const draftFigureSchema = z.object({
  /** What is counted, such as "People treated in hospital". */
  quantity: textSchema,
  /** Each `text` is the amount as its passages write it, such as "$4.2 billion". */
  values: z.array(draftClaimSchema),
});
export type DraftFigure = z.infer<typeof draftFigureSchema>;

/** What every analyser returns. Nothing in it is trusted until `verifyDraft` has checked it against the articles. */
export const analysisDraftSchema = z.object({
  summary: z.array(draftClaimSchema),
  /** Paragraphs that continue from the summary. */
  fullStory: z.array(z.array(draftClaimSchema)),
  frames: z.array(draftFrameSchema),
  /** Most important first. */
  missingFacts: z.array(draftMissingFactSchema),
  figures: z.array(draftFigureSchema),
});
export type AnalysisDraft = z.infer<typeof analysisDraftSchema>;
