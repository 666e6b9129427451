import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const MAX_REPORT_NOTE_LENGTH = 1000;

export const PROBLEM_KINDS = ['summary', 'quote', 'framing', 'missingFact', 'figure', 'grouping', 'other'] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

export const PROBLEM_KIND_LABELS: Record<ProblemKind, string> = {
  summary: 'The summary is wrong',
  quote: 'A quote is wrong',
  framing: 'A framing label is unfair',
  missingFact: 'An outlet did report this fact',
  figure: 'A figure is wrong',
  grouping: 'These are different events',
  other: 'Something else',
};

/** Input of the `reportProblem` callable. */
export const problemReportInputSchema = z.object({
  storyId: idSchema,
  kind: z.enum(PROBLEM_KINDS),
  note: z.string().trim().max(MAX_REPORT_NOTE_LENGTH, 'Keep your note under 1,000 characters'),
});
export type ProblemReportInput = z.infer<typeof problemReportInputSchema>;

/** `reports/{reportId}`; it does not name the reader. */
export const problemReportSchema = problemReportInputSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  sourceCount: z.number().int(),
  isResolved: z.boolean(),
});
export type ProblemReport = z.infer<typeof problemReportSchema>;
