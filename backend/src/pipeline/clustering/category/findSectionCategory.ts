import { CATEGORIES, type Category } from '@elsesaid/domain';
import { listPathSegments } from '../extractStems';
import { splitWordList } from '../vocabulary';

const SECTION_NAMES: Record<Category, string> = {
  world: `world world-news worldnews international global foreign africa americas asia asia-pacific australia-news
    europe india india-news latin-america middle-east middleeast uk-news us-news`,
  politics: 'politics political policy congress election elections white-house whitehouse uk-politics us-politics',
  science: `science sciences science-news science-environment sci-tech environment climate climate-change space
    astronomy archaeology physics animals`,
  technology: `technology tech tech-news technology-news gadgets computing software mobile phones apps ai
    artificial-intelligence cybersecurity gaming games`,
  business: `business business-news economy economics finance markets money companies investing personal-finance
    industry`,
  health: 'health health-news healthcare health-care medicine medical wellness well',
};

const CATEGORY_BY_SECTION_NAME = new Map(
  CATEGORIES.flatMap((category) => splitWordList(SECTION_NAMES[category]).map((name) => [name, category] as const)),
);

/** Returns the category of the most specific section in the path of `url`. */
export function findSectionCategory(url: string): Category | undefined {
  return listPathSegments(url)
    .map((segment) => CATEGORY_BY_SECTION_NAME.get(segment.toLowerCase()))
    .findLast((category) => category !== undefined);
}
