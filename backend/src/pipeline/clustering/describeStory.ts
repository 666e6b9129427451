import { COVERAGE_BUCKET_COUNT, DAY_MS, HOUR_MS, MAX_CARD_OUTLET_COUNT, type Story } from '@elsesaid/domain';
import { selectCategory } from './category/selectCategory';
import { groupWireCopies } from './groupWireCopies';
import type { OutletReport } from './outletReport';
import { selectHeadline } from './selectHeadline';
import { getPublicationPeriod, isListed, type StoryRecord } from './storyRecord';

/** A story ranks level with one that is this much newer and has half as many independent reports. */
const RANK_HALF_LIFE_MS = 8 * HOUR_MS;
/** A duplicate ranks as if it were a day older. */
const DUPLICATE_RANK_PENALTY = DAY_MS / RANK_HALF_LIFE_MS;

/** The fields of a story that follow from its record; analysis and editors set the others. */
export type StoryDescription = Omit<Story, 'status' | 'correctedAt'>;

export const selectIndependentReports = ({ reports }: StoryRecord) =>
  groupWireCopies(reports).map(([original]) => original);

/** The logarithm of breadth times decay, so that stored scores stay comparable as time passes. */
export function computeRankScore(independentReports: OutletReport[]): number {
  const timeSum = independentReports.reduce((sum, { publishedAt }) => sum + publishedAt, 0);
  return Math.log2(independentReports.length) + timeSum / independentReports.length / RANK_HALF_LIFE_MS;
}

function countCoverage(publicationTimes: number[], startTime: number, endTime: number): number[] {
  const bucketIndexes = publicationTimes.map((time) =>
    Math.min(
      COVERAGE_BUCKET_COUNT - 1,
      Math.floor((COVERAGE_BUCKET_COUNT * (time - startTime)) / (endTime - startTime || 1)),
    ),
  );
  return Array.from(
    { length: COVERAGE_BUCKET_COUNT },
    (_, index) => bucketIndexes.filter((value) => value === index).length,
  );
}

/** `record` must not be merged. */
export function describeStory(record: StoryRecord, topicIds: string[]): StoryDescription {
  const { reports } = record;
  const independentReports = selectIndependentReports(record);
  const { firstPublishedAt, lastPublishedAt } = getPublicationPeriod(record);
  return {
    id: record.id,
    headline: record.editedHeadline ?? selectHeadline(independentReports.map(({ title }) => title)),
    category: record.editedCategory ?? selectCategory(reports),
    sourceCount: reports.length,
    independentReportCount: independentReports.length,
    firstSeenAt: record.firstSeenAt,
    updatedAt: lastPublishedAt,
    isListed: isListed(record),
    rankScore: computeRankScore(independentReports) - (record.isDuplicate ? DUPLICATE_RANK_PENALTY : 0),
    mergedIntoId: null,
    imageUrl: record.imageUrl,
    topicIds,
    cardOutlets: reports
      .slice(0, MAX_CARD_OUTLET_COUNT)
      .map(({ outletId, outlet }) => ({ id: outletId, name: outlet })),
    firstPublishedAt,
    coverageCounts: countCoverage(record.publicationTimes, firstPublishedAt, lastPublishedAt),
  };
}
