import { splitSearchWords } from '@elsesaid/domain';
import { labelFraming } from '../analysis/framing/labelFraming';

/** Returns the neutral title that shares the most words with the others; `titles` must not be empty. */
export function selectHeadline(titles: string[]): string {
  const wordSets = titles.map((title) => new Set(splitSearchWords(title).filter((word) => word.length > 3)));
  const wordCounts = new Map<string, number>();
  for (const word of wordSets.flatMap((words) => [...words])) wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  const computeCentrality = (words: Set<string>) =>
    [...words].reduce((sum, word) => sum + wordCounts.get(word)! - 1, 0) / Math.sqrt(words.size + 1);
  const rankedTitles = titles
    .map((title, index) => ({ title, centrality: computeCentrality(wordSets[index]!) }))
    .sort((a, b) => b.centrality - a.centrality)
    .map(({ title }) => title);
  return rankedTitles.find((title) => labelFraming(title).framing === 'neutral') ?? rankedTitles[0]!;
}
