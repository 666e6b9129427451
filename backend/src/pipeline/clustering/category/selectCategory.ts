import { CATEGORIES, type Category } from '@elsesaid/domain';
import { extractStems } from '../extractStems';
import type { OutletReport } from '../outletReport';
import categoryWeights from './category.weights.json';
import { findSectionCategory } from './findSectionCategory';

const FEED_SECTION_WEIGHT = 2;
const URL_SECTION_WEIGHT = 2;
const DESCRIPTION_WEIGHT = 0.4;
/** `world` is also the section for general news, so another category needs more than a trace of evidence. */
const WORLD_BIAS = 0.5;

/** Each stem's weights, in the order of `CATEGORIES`. */
const WEIGHTS_BY_STEM = new Map<string, number[]>(Object.entries(categoryWeights));

type CategorySource = Pick<OutletReport, 'title' | 'description' | 'url' | 'feedCategory'>;

function scoreReport({ title, description, url, feedCategory }: CategorySource): number[] {
  const listWeights = (text: string) => [...new Set(extractStems(text))].map((stem) => WEIGHTS_BY_STEM.get(stem));
  const titleWeights = listWeights(title);
  const descriptionWeights = listWeights(description ?? '');
  const urlCategory = findSectionCategory(url);
  return CATEGORIES.map((category, index) => {
    const sumWeights = (stemWeights: (number[] | undefined)[]) =>
      stemWeights.reduce((sum, weights) => sum + (weights?.[index] ?? 0), 0);
    return (
      sumWeights(titleWeights) +
      sumWeights(descriptionWeights) * DESCRIPTION_WEIGHT +
      (category === 'world' ? WORLD_BIAS : 0) +
      (category === feedCategory ? FEED_SECTION_WEIGHT : 0) +
      (category === urlCategory ? URL_SECTION_WEIGHT : 0)
    );
  });
}

/** Returns the category with the most evidence over all of `reports`. */
export function selectCategory(reports: CategorySource[]): Category {
  const reportScores = reports.map(scoreReport);
  const totals = CATEGORIES.map((_, index) => reportScores.reduce((sum, scores) => sum + scores[index]!, 0));
  return CATEGORIES[totals.indexOf(Math.max(...totals))]!;
}
