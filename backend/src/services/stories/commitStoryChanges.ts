import { MIN_ANALYSIS_SOURCE_COUNT } from '@elsesaid/domain';
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { hasErrorCode } from '../../errors';
import type { TopicMatcher } from '../../pipeline/clustering/createTopicMatcher';
import type { ServerServices } from '../../serverServices';
import {
  decodeEntries,
  getHeadReference,
  type IndexEntry,
  type OutboxItem,
  selectLiveSegments,
  storeFullSegments,
  type VersionedHead,
} from './clusterIndex/indexStorage';
import { type StoryChange, writeStoryDocuments } from './writeStoryDocuments';

const MAX_ATTEMPT_COUNT = 5;
const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.ABORTED];

export type StoryServices = Pick<ServerServices, 'firestore' | 'taskQueue' | 'getCurrentTime'>;

export interface StoryCommit {
  /** The head that was read before everything else that the changes depend on. */
  head: VersionedHead;
  /** May already hold writes to articles. */
  batch: WriteBatch;
  storyChanges: StoryChange[];
  indexEntries: IndexEntry[];
  matchTopics: TopicMatcher;
}

function listOutboxItems({ record, editorFields }: StoryChange): OutboxItem[] {
  if (record.mergedIntoId !== null) return record.isPublished ? [{ storyId: record.id, event: 'merged' }] : [];
  // An editor can take an analysed story below the minimum, and its analysis must then be withdrawn.
  const isDue = record.reports.length >= MIN_ANALYSIS_SOURCE_COUNT || editorFields !== undefined;
  return isDue && !record.isHidden ? [{ storyId: record.id, event: 'changed' }] : [];
}

/** Stores the changes, the index and the outbox atomically; fails with a conflict when `head` is out of date. */
export async function commitStoryChanges(
  services: StoryServices,
  { head, batch, storyChanges, indexEntries, matchTopics }: StoryCommit,
): Promise<VersionedHead> {
  const { firestore, getCurrentTime } = services;
  for (const change of storyChanges) writeStoryDocuments(firestore, batch, change, matchTopics);

  const log = await storeFullSegments(services, [...new Map([...decodeEntries(head.entries), ...indexEntries])]);
  const headFields = {
    revision: head.revision + 1,
    segments: [...selectLiveSegments(head.segments, getCurrentTime()), ...log.segments],
    entries: log.entries,
    outbox: [...head.outbox, ...storyChanges.flatMap(listOutboxItems)],
  };
  batch.update(getHeadReference(firestore), headFields, { lastUpdateTime: head.updateTime });
  const writeResults = await batch.commit();
  return { ...head, ...headFields, updateTime: writeResults.at(-1)!.writeTime };
}

/** Runs `runAttempt` again when another writer changed a document that it had read. */
export async function retryOnConflict<Result>(runAttempt: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await runAttempt();
    } catch (error) {
      const isConflict = CONFLICT_CODES.some((code) => hasErrorCode(error, code));
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
