import type { Feed } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { NEW_FEED_HEALTH } from '../../pipeline/feeds/feedHealth';
import type { KnownItem } from '../../pipeline/feeds/itemChanges';
import { getCollection } from '../getCollection';

/** The validators of the last response, for the next conditional request. */
export interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

export interface FeedDocument extends Feed {
  validators: CacheValidators;
  /** Lets a poll skip the articles that it has stored without reading them. */
  knownItems: KnownItem[];
}

export const NO_VALIDATORS: CacheValidators = { etag: null, lastModified: null };

export const getFeeds = (firestore: Firestore) => getCollection<FeedDocument>(firestore, 'feeds');

export function createFeedDocument(settings: Omit<Feed, 'health'>): FeedDocument {
  return { ...settings, health: NEW_FEED_HEALTH, validators: NO_VALIDATORS, knownItems: [] };
}
