import { describe, expect, it } from 'vitest';
import { createFerryArticles } from '../../../test/sourceArticles';
import { analyzeArticles } from './analyzeArticles';

const analyzeWith = (analyze: () => Promise<unknown>) =>
  analyzeArticles({ model: 'test', analyze }, createFerryArticles());

describe('analyzeArticles', () => {
  it('returns the output and the reason when the output fails the schema', async () => {
    expect(await analyzeWith(async () => ({ summary: 'text' }))).toEqual({
      isValid: false,
      reason: expect.stringContaining('summary'),
      rejectedOutput: '{"summary":"text"}',
    });
  });

  it('refuses a draft whose whole summary is unsupported', async () => {
    const summary = [{ text: 'The ferry sank.', passages: [{ articleId: 'herald', text: 'The ferry sank.' }] }];
    const result = await analyzeWith(async () => ({
      summary,
      fullStory: [],
      frames: [],
      missingFacts: [],
      figures: [],
    }));
    expect(result).toMatchObject({ isValid: false, reason: 'No sentence of the summary is supported by the articles' });
  });

  it('rejects when the analyser has an outage', async () => {
    await expect(analyzeWith(() => Promise.reject(new Error('Connection refused')))).rejects.toThrow(
      'Connection refused',
    );
  });
});
