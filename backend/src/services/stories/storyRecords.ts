import type { Firestore } from 'firebase-admin/firestore';
import type { StoryRecord } from '../../pipeline/clustering/storyRecord';
import { getCollection } from '../getCollection';

/** `storyRecords/{storyId}`: server-only. A story of one article has none, because the article says it all. */
export interface StoredStoryRecord extends StoryRecord {
  /** The publication time of the newest article. */
  updatedAt: number;
  searchWords: string[];
  /** The prefixes of `searchWords` that a query can select on. */
  searchKeys: string[];
}

export const getStoryRecords = (firestore: Firestore) => getCollection<StoredStoryRecord>(firestore, 'storyRecords');
