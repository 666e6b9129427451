import type { Category } from '@elsesaid/domain';

export interface SampleOutlet {
  id: string;
  name: string;
}

export interface SampleArticle {
  outletId: string;
  /** The last segment of the article's URL; unique within its outlet. */
  slug: string;
  title: string;
  /** The title that the feed shows on its first fetch, which makes `title` an edit. */
  earlierTitle?: string;
  description: string;
  /** Absent when the outlet's page shows only a subscription teaser. */
  paragraphs?: string[];
  isOpinion?: boolean;
  ageMinutes: number;
}

export interface SampleEvent {
  category: Category;
  articles: SampleArticle[];
}
