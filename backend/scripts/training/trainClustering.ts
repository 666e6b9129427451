// Fits the weight files of story clustering:
//   npx tsx backend/scripts/training/trainClustering.ts UCI_FILE HUFFPOST_FILE
import { writeFileSync } from 'node:fs';
import { extractStems } from '../../src/pipeline/clustering/extractStems';
import { type ArticleRow, readArticleRows } from '../clustering/readArticleRows';
import { fitCategoryWeights } from './fitCategoryWeights';

/** Limits what one widely covered story contributes. */
const MAX_ARTICLES_PER_STORY = 3;
const MIN_STORY_COUNT = 4;

/**
 * Model-estimated shares of stories for subjects that are far more common today than in the training sets. A subject
 * that passes for rare pulls all its events into one story.
 */
const RUNNING_SUBJECTS = [
  { storyShare: 0.1, words: 'AI' },
  {
    storyShare: 0.025,
    words: `amazon anthropic apple bank china climate europe gaza google india inflation iran israel launch market meta
      microsoft model musk nvidia openai putin russia scientists stocks tariffs tech uk ukraine war`,
  },
];

function groupByStory(articles: ArticleRow[]): ArticleRow[][] {
  const stories = new Map<string, ArticleRow[]>(articles.map(({ storyLabel, id }) => [storyLabel ?? id, []]));
  for (const article of articles) stories.get(article.storyLabel ?? article.id)!.push(article);
  return [...stories.values()];
}

function countStemStories(stories: ArticleRow[][]) {
  const counts = new Map<string, number>();
  for (const articles of stories) {
    const texts = articles
      .slice(0, MAX_ARTICLES_PER_STORY)
      .map(({ title, description }) => `${title} ${description ?? ''}`);
    for (const stem of new Set(texts.flatMap(extractStems))) counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  for (const { storyShare, words } of RUNNING_SUBJECTS) {
    const minimumCount = Math.round(storyShare * stories.length);
    for (const stem of extractStems(words)) counts.set(stem, Math.max(counts.get(stem) ?? 0, minimumCount));
  }
  const commonStems = [...counts].filter(([, count]) => count >= MIN_STORY_COUNT);
  return { storyCount: stories.length, storyCountByStem: Object.fromEntries(commonStems) };
}

function writeWeights(path: string, weights: object): void {
  writeFileSync(new URL(`../../src/pipeline/clustering/${path}`, import.meta.url), `${JSON.stringify(weights)}\n`);
}

const inputPaths = process.argv.slice(2);
if (inputPaths.length === 0) throw new Error('Usage: trainClustering.ts UCI_FILE HUFFPOST_FILE');
const stories = groupByStory(inputPaths.flatMap(readArticleRows));
writeWeights('stemFrequencies.weights.json', countStemStories(stories));
writeWeights('category/category.weights.json', fitCategoryWeights(stories));
