import { CATEGORIES } from '@elsesaid/domain';
import { extractStems } from '../../src/pipeline/clustering/extractStems';
import type { ArticleRow } from '../clustering/readArticleRows';
import { CATEGORY_KEYWORDS } from './categoryKeywords';

const KEYWORD_WEIGHT = 2;
const EPOCH_COUNT = 3;
const LEARNING_RATE = 0.012;
const MIN_STORED_WEIGHT = 0.1;

interface Example {
  stems: string[];
  categoryIndex: number;
  importance: number;
}

/** Every story counts the same within its category, and every category counts the same. */
function listExamples(stories: ArticleRow[][]): Example[] {
  return CATEGORIES.flatMap((category, categoryIndex) => {
    const categoryStories = stories.filter(([article]) => article?.category === category);
    const storyImportance = Math.sqrt(stories.length / CATEGORIES.length / categoryStories.length);
    return categoryStories.flatMap((articles) =>
      articles.map(({ id, title, description }) => ({
        id,
        stems: [...new Set(extractStems(`${title} ${description ?? ''}`))],
        categoryIndex,
        importance: storyImportance / Math.sqrt(articles.length),
      })),
    );
    // The ids are hashes, so their order is a reproducible shuffle.
  }).sort((a, b) => (a.id.slice(1) < b.id.slice(1) ? -1 : 1));
}

function computeSoftmax(scores: number[]): number[] {
  const powers = scores.map((score) => Math.exp(score - Math.max(...scores)));
  const total = powers.reduce((sum, power) => sum + power);
  return powers.map((power) => power / total);
}

/** Softmax regression over stems by stochastic gradient descent, starting from the keywords. */
export function fitCategoryWeights(stories: ArticleRow[][]): Record<string, number[]> {
  const weightsByStem = new Map<string, number[]>();
  const getWeights = (stem: string) => {
    if (!weightsByStem.has(stem))
      weightsByStem.set(
        stem,
        CATEGORIES.map(() => 0),
      );
    return weightsByStem.get(stem)!;
  };
  CATEGORIES.forEach((category, index) => {
    for (const stem of extractStems(CATEGORY_KEYWORDS[category])) getWeights(stem)[index] = KEYWORD_WEIGHT;
  });

  // The bias absorbs the training sets' own mix of categories, and is not stored.
  const biases = CATEGORIES.map(() => 0);
  const examples = listExamples(stories);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { stems, categoryIndex, importance } of examples) {
      const rows = [biases, ...stems.map(getWeights)];
      const scores = CATEGORIES.map((_, index) => rows.reduce((sum, row) => sum + row[index]!, 0));
      computeSoftmax(scores).forEach((probability, index) => {
        const step = LEARNING_RATE * importance * (Number(index === categoryIndex) - probability);
        for (const row of rows) row[index]! += step;
      });
    }
  }

  const storedEntries = [...weightsByStem].filter(([, weights]) =>
    weights.some((weight) => Math.abs(weight) >= MIN_STORED_WEIGHT),
  );
  return Object.fromEntries(
    storedEntries.map(([stem, weights]) => [stem, weights.map((weight) => Number(weight.toFixed(1)))]),
  );
}
