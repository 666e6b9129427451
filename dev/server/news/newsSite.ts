import type { Category } from '@elsesaid/domain';

export interface NewsPage {
  /** The path under the site, without a leading slash; its last segment is unique within the site. */
  path: string;
  /** Null for an article of the general feed. */
  category: Category | null;
  title: string;
  earlierTitle?: string;
  description?: string;
  /** Absent when the page shows only a subscription teaser. */
  paragraphs?: string[];
  isOpinion?: boolean;
  publishedAt: number;
}

/** One outlet as the development server publishes it. */
export interface NewsSite {
  id: string;
  name: string;
  pages: NewsPage[];
}
