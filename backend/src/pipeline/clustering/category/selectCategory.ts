import { CATEGORIES, type Category } from '@elsesaid/domain';
import type { OutletReport } from '../outletReport';

export function selectCategory(reports: OutletReport[]): Category {
  const countVotes = (category: Category) =>
    reports.filter(({ feedCategory, url }) => feedCategory === category || url.includes(`/${category}/`)).length;
  return CATEGORIES.reduce((best, category) => (countVotes(category) > countVotes(best) ? category : best));
}
