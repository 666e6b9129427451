import { DAY_MS } from '@elsesaid/domain';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Cluster } from '../../../pipeline/clustering/cluster';
import { CLUSTER_RETENTION_MS } from '../../../pipeline/clustering/clusterer';
import type { ServerServices } from '../../../serverServices';
import { getCollection } from '../../getCollection';

/** Measured before compression, so that no segment can exceed Firestore's 1 MiB. */
const MAX_SEGMENT_BYTES = 1_000_000;

/** The index is a log: a later entry replaces an earlier one, and null marks a merged story. */
export type IndexEntry = [storyId: string, cluster: Cluster | null];

export interface OutboxItem {
  storyId: string;
  event: 'changed' | 'merged';
}

/** `clusterIndex/head`: every change to stories rewrites it under a precondition, which admits one writer at a time. */
export interface IndexHead {
  clusterVersion: number;
  revision: number;
  /** Oldest first. */
  segments: { id: string; sealedAt: number }[];
  /** The end of the log, which follows the segments. */
  entries: Buffer;
  /** The work that follows from committed changes and is not known to be done. */
  outbox: OutboxItem[];
}

/** The head as it was read or written, with the time that a precondition on it needs. */
export type VersionedHead = IndexHead & { updateTime: Timestamp };

export const getHeadReference = (firestore: Firestore) =>
  getCollection<IndexHead>(firestore, 'clusterIndex').doc('head');

/** `clusterIndexSegments/{segmentId}`: immutable. */
export const getSegments = (firestore: Firestore) =>
  getCollection<{ entries: Buffer; expiresAt: Timestamp }>(firestore, 'clusterIndexSegments');

export const decodeEntries = (bytes: Buffer): IndexEntry[] => JSON.parse(gunzipSync(bytes).toString());
const encodeEntries = (entries: IndexEntry[]) => gzipSync(JSON.stringify(entries));

/** A segment sealed before the retention period holds only expired clusters. */
export const selectLiveSegments = (segments: IndexHead['segments'], currentTime: number) =>
  segments.filter(({ sealedAt }) => sealedAt >= currentTime - CLUSTER_RETENTION_MS);

/**
 * Stores as many full segments as `entries` fill, and returns the head fields that describe all of `entries`. A segment
 * takes effect only once a head lists it; until then it is an orphan that expires.
 */
export async function storeFullSegments(
  { firestore, getCurrentTime }: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  entries: IndexEntry[],
): Promise<Pick<IndexHead, 'segments' | 'entries'>> {
  const sealedAt = getCurrentTime();
  const expiresAt = Timestamp.fromMillis(sealedAt + CLUSTER_RETENTION_MS + DAY_MS);
  const segments: IndexHead['segments'] = [];
  let openEntries: IndexEntry[] = [];
  let openByteCount = 0;
  for (const entry of entries) {
    const entryByteCount = Buffer.byteLength(JSON.stringify(entry)) + 1;
    if (openByteCount + entryByteCount > MAX_SEGMENT_BYTES) {
      const { id } = await getSegments(firestore).add({ entries: encodeEntries(openEntries), expiresAt });
      segments.push({ id, sealedAt });
      openEntries = [];
      openByteCount = 0;
    }
    openEntries.push(entry);
    openByteCount += entryByteCount;
  }
  return { segments, entries: encodeEntries(openEntries) };
}
