import { MIN_LISTED_SOURCE_COUNT, type Story } from '@elsesaid/domain';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { TopicMatcher } from '../../pipeline/clustering/createTopicMatcher';
import { describeStory } from '../../pipeline/clustering/describeStory';
import { getPublicationPeriod, type StoryRecord } from '../../pipeline/clustering/storyRecord';
import { getStories, getStoryOutlets } from '../collections';
import { listSearchTerms } from './searchTerms';
import { getStoryRecords } from './storyRecords';

export interface StoryChange {
  record: StoryRecord;
  /** Only an editor's change sets these; clustering leaves the stored values. */
  editorFields?: Partial<Pick<Story, 'status' | 'correctedAt'>>;
}

const NO_SEARCH_TERMS = listSearchTerms([]);

/** Adds the writes of one story's record and, once it has enough sources, of its public documents to `batch`. */
export function writeStoryDocuments(
  firestore: Firestore,
  batch: WriteBatch,
  { record, editorFields }: StoryChange,
  matchTopics: TopicMatcher,
): void {
  const recordReference = getStoryRecords(firestore).doc(record.id);
  const storyReference = getStories(firestore).doc(record.id);

  if (record.mergedIntoId !== null) {
    batch.set(recordReference, { ...record, ...NO_SEARCH_TERMS, updatedAt: 0 });
    if (record.isPublished)
      batch.update(storyReference, { mergedIntoId: record.mergedIntoId, isListed: false, ...editorFields });
    return;
  }

  const updatedAt = getPublicationPeriod(record).lastPublishedAt;
  if (!record.isPublished && record.reports.length < MIN_LISTED_SOURCE_COUNT) {
    batch.set(recordReference, { ...record, ...NO_SEARCH_TERMS, updatedAt });
    return;
  }

  const topics = matchTopics(record.reports);
  const description = describeStory(
    record,
    topics.map(({ id }) => id),
  );
  const outlets = record.reports.map(({ outletId, outlet, url, publishedAt }) => ({
    id: outletId,
    name: outlet,
    articleUrl: url,
    publishedAt,
  }));
  const searchTerms = listSearchTerms([description.headline, ...[...topics, ...outlets].map(({ name }) => name)]);
  batch.set(recordReference, { ...record, ...searchTerms, updatedAt, isPublished: true });
  batch.set(getStoryOutlets(firestore).doc(record.id), { outlets });
  if (record.isPublished) batch.update(storyReference, { ...description, ...editorFields });
  else batch.set(storyReference, { ...description, status: 'clustering', correctedAt: null });
}
