import { splitSearchWords, topicSchema } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { TOPIC_CATALOGUE } from './topicCatalogue';

describe('TOPIC_CATALOGUE', () => {
  it('holds at least 80 topics', () => {
    expect(TOPIC_CATALOGUE.length).toBeGreaterThanOrEqual(80);
  });

  it('holds only topics that the topic schema accepts', () => {
    const invalidTopics = TOPIC_CATALOGUE.filter(
      (topic) => !topicSchema.safeParse({ ...topic, recentStoryCount: 0, countedAt: 0 }).success,
    );

    expect(invalidTopics).toEqual([]);
  });

  it('uses each id once', () => {
    expect(new Set(TOPIC_CATALOGUE.map(({ id }) => id)).size).toBe(TOPIC_CATALOGUE.length);
  });

  it('gives every topic an alias, and every alias a word', () => {
    const unmatchableTopics = TOPIC_CATALOGUE.filter(
      ({ aliases }) => aliases.length === 0 || aliases.some((alias) => splitSearchWords(alias).length === 0),
    );

    expect(unmatchableTopics).toEqual([]);
  });
});
