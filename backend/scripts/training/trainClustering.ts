// Fits the weight files of story clustering:
//   npx tsx backend/scripts/training/trainClustering.ts UCI_FILE HUFFPOST_FILE
import { writeFileSync } from 'node:fs';
import { extractStems } from '../../src/pipeline/clustering/extractStems';
import { type ArticleRow, readArticleRows } from '../clustering/readArticleRows';
import { fitCategoryWeights } from './fitCategoryWeights';

/** Limits what one widely covered story contributes. */
const MAX_ARTICLES_PER_STORY = 3;
const MIN_STORY_COUNT = 4;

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
