import { type Article, type Category, MIN_LISTED_SOURCE_COUNT } from '@elsesaid/domain';
import { createOutletReport, type OutletReport, selectEarliestReports } from './outletReport';

/** The server's full account of a story, from which the public documents are derived. */
export interface StoryRecord {
  id: string;
  mergedIntoId: string | null;
  /** Empty once the story is merged. */
  articleIds: string[];
  /** Parallel to `articleIds`. */
  publicationTimes: number[];
  /** One per outlet, earliest first. */
  reports: OutletReport[];
  firstSeenAt: number;
  imageUrl: string | null;
  /** True once `stories/{id}` exists. */
  isPublished: boolean;
  /** True once an editor has changed the story. */
  isEdited: boolean;
  editedHeadline: string | null;
  editedCategory: Category | null;
  isHidden: boolean;
  /** True when a story that ranks higher covers the same event. */
  isDuplicate: boolean;
}

/** The fields of a record that depend on its articles alone; `articles` must not be empty. */
export function summarizeArticles(articles: Article[]) {
  return {
    articleIds: articles.map(({ id }) => id),
    publicationTimes: articles.map(({ publishedAt }) => publishedAt),
    reports: selectEarliestReports(articles.map(createOutletReport)),
    firstSeenAt: Math.min(...articles.map(({ firstSeenAt }) => firstSeenAt)),
    imageUrl: articles.find(({ imageUrl }) => imageUrl !== null)?.imageUrl ?? null,
  };
}

/** The record of the story that `article` starts. */
export function createStoryRecord(article: Article): StoryRecord {
  return {
    id: article.id,
    mergedIntoId: null,
    ...summarizeArticles([article]),
    isPublished: false,
    isEdited: false,
    editedHeadline: null,
    editedCategory: null,
    isHidden: false,
    isDuplicate: false,
  };
}

/** Returns both records as they are after `source` has been merged into `target`. */
export function mergeStoryRecords(
  target: StoryRecord,
  source: StoryRecord,
): { target: StoryRecord; source: StoryRecord } {
  return {
    target: {
      ...target,
      articleIds: [...target.articleIds, ...source.articleIds],
      publicationTimes: [...target.publicationTimes, ...source.publicationTimes],
      reports: selectEarliestReports([...target.reports, ...source.reports]),
      firstSeenAt: Math.min(target.firstSeenAt, source.firstSeenAt),
      imageUrl: target.imageUrl ?? source.imageUrl,
      isDuplicate: target.isDuplicate && source.isDuplicate,
    },
    source: { ...source, mergedIntoId: target.id, articleIds: [], publicationTimes: [], reports: [] },
  };
}

/** Takes over the current title of `article`, if it represents its outlet. */
export function refreshReport(record: StoryRecord, article: Article): StoryRecord {
  if (!record.reports.some(({ id }) => id === article.id)) return record;
  const reports = record.reports.map((report) => (report.id === article.id ? createOutletReport(article) : report));
  return { ...record, reports: selectEarliestReports(reports) };
}

export const isListed = ({ reports, isHidden }: StoryRecord) => reports.length >= MIN_LISTED_SOURCE_COUNT && !isHidden;

export function getPublicationPeriod({ publicationTimes }: StoryRecord) {
  return { firstPublishedAt: Math.min(...publicationTimes), lastPublishedAt: Math.max(...publicationTimes) };
}
