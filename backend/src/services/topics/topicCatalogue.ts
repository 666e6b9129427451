import { CATEGORIES, type Category } from '@elsesaid/domain';
import { BUSINESS_TOPICS } from './catalogue/businessTopics';
import type { CatalogueEntry } from './catalogue/catalogueEntry';
import { HEALTH_TOPICS } from './catalogue/healthTopics';
import { POLITICS_TOPICS } from './catalogue/politicsTopics';
import { SCIENCE_TOPICS } from './catalogue/scienceTopics';
import { TECHNOLOGY_TOPICS } from './catalogue/technologyTopics';
import { WORLD_TOPICS } from './catalogue/worldTopics';

const ENTRIES_BY_CATEGORY: Record<Category, CatalogueEntry[]> = {
  world: WORLD_TOPICS,
  politics: POLITICS_TOPICS,
  science: SCIENCE_TOPICS,
  technology: TECHNOLOGY_TOPICS,
  business: BUSINESS_TOPICS,
  health: HEALTH_TOPICS,
};

export const TOPIC_CATALOGUE = CATEGORIES.flatMap((category) =>
  ENTRIES_BY_CATEGORY[category].map((entry) => ({ ...entry, category })),
);
