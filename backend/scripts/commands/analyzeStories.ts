import type { CitedSentence } from '@elsesaid/domain';
import type { z } from 'zod';
import { analyzeArticles } from '../../src/pipeline/analysis/analyzeArticles';
import { builtInAnalyzer } from '../../src/pipeline/analysis/builtInAnalyzer';
import type { PipelineCommand } from '../pipelineCommand';
import { readJsonLines } from '../readJsonLines';
import { storyRowSchema, toSourceArticle } from './articleRow';

const joinSentences = (sentences: CitedSentence[]) => sentences.map(({ text }) => text).join(' ');

async function analyzeStory({ storyId, articles }: z.infer<typeof storyRowSchema>): Promise<object> {
  // One undated article makes the order unknown, so all count as simultaneous.
  const isDated = articles.every(({ publishedAt }) => publishedAt);
  const rows = isDated ? articles : articles.map((article) => ({ ...article, publishedAt: null }));
  const result = await analyzeArticles(builtInAnalyzer, rows.map(toSourceArticle));
  if (!result.isValid)
    return { storyId, summary: '', fullStory: '', frames: [], missingFacts: [], error: result.reason };

  const { summary, fullStory } = result.content;
  return {
    storyId,
    ...result.content,
    summary: joinSentences(summary),
    fullStory: fullStory.map(joinSentences).join('\n\n'),
  };
}

export const runCommand: PipelineCommand = async (inputPath) => {
  const analyses = [];
  for (const story of readJsonLines(inputPath, storyRowSchema)) analyses.push(await analyzeStory(story));
  return analyses;
};
