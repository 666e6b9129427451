import { type Story, storySchema } from '@elsesaid/domain';
import { z } from 'zod';
import { fetchFromApi } from './client';

const searchResultSchema = z.object({ stories: z.array(storySchema) });

export async function searchStories(words: string[]): Promise<Story[]> {
  const { stories } = await fetchFromApi(
    `/stories/search?q=${encodeURIComponent(words.join(' '))}`,
    searchResultSchema,
  );
  return stories;
}
