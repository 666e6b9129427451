import { z } from 'zod';
import { analysisDraftSchema } from './analysisDraft';
import type { Analyzer, SourceArticle } from './analyzer';
import { type AnalysisContent, verifyDraft } from './verifier/verifyDraft';

const MAX_REASON_LENGTH = 1000;
const MAX_REJECTED_OUTPUT_LENGTH = 20_000;

type AnalysisResult =
  { isValid: true; content: AnalysisContent } | { isValid: false; reason: string; rejectedOutput: string };

function rejectOutput(output: unknown, reason: string): AnalysisResult {
  const outputText = typeof output === 'string' ? output : JSON.stringify(output ?? null);
  return {
    isValid: false,
    reason: reason.slice(0, MAX_REASON_LENGTH),
    rejectedOutput: outputText.slice(0, MAX_REJECTED_OUTPUT_LENGTH),
  };
}

/** Runs `analyzer`, validates its output and verifies it against `articles`. Rejects when `analyzer` does. */
export async function analyzeArticles(analyzer: Analyzer, articles: SourceArticle[]): Promise<AnalysisResult> {
  const output = await analyzer.analyze(articles);
  const draft = analysisDraftSchema.safeParse(output);
  if (!draft.success) return rejectOutput(output, z.prettifyError(draft.error));

  const content = verifyDraft(draft.data, articles);
  if (content.summary.length === 0)
    return rejectOutput(output, 'No sentence of the summary is supported by the articles');
  return { isValid: true, content };
}
